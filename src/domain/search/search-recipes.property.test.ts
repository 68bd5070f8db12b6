import fc from 'fast-check';

import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';
import { compareText } from '@domain/text/compare-text';
import { getNormalizedWords, normalizeText } from '@domain/text/normalize-text';
import { buildBuiltInRecipe, buildIngredientLines, buildPersonalRecipe } from '@test/builders';
import { buildIndex } from '@test/search-fixtures';

import { updateRecipeIndex } from './recipe-index';
import { isEmptyQuery, type SearchQuery } from './search-query';
import { searchRecipes } from './search-recipes';

/** The lines that each chip must match, listed so that the reference needs no catalog. */
const LINES_BY_CHIP: Record<string, string[]> = {
  gin: ['Gin', 'London dry gin'],
  limes: ['Limes', 'lime juice'],
  whiskey: ['bourbon', 'smoked rye'],
  'club soda': ['soda water'],
  ginger: ['ginger beer'],
  ju: ['lime juice', 'yuzu juice'],
};

const NAME_WORDS = ['Gin', 'Ginger', 'Virgin', 'Piña', 'pina', "Bee's", 'Tea', 'Steam', '抹茶'];

function joinWords(words: readonly string[], minLength: number): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...words), { minLength, maxLength: 2 })
    .map((items) => items.join(' '));
}

const categoryArbitrary = fc.constantFrom('tea', 'party');

const recipeArbitrary = fc
  .record({
    name: joinWords(NAME_WORDS, 1),
    category: categoryArbitrary,
    alcoholic: fc.boolean(),
    ingredients: fc
      .array(fc.constantFrom('ice', ...Object.values(LINES_BY_CHIP).flat()), { minLength: 1 })
      .map((names) => buildIngredientLines(...names)),
    aliases: fc.option(fc.array(joinWords(NAME_WORDS, 1), { maxLength: 2 })),
  })
  .map(({ aliases, ...content }): Recipe =>
    aliases ? buildBuiltInRecipe({ ...content, aliases }) : buildPersonalRecipe(content),
  );

const queryArbitrary = fc
  .record<SearchQuery>({
    mode: fc.constantFrom('name', 'ingredient'),
    text: joinWords([...NAME_WORDS, 'i', 'e', 'ice', '('], 0),
    chips: fc.shuffledSubarray(Object.keys(LINES_BY_CHIP), { maxLength: 3 }),
    filters: fc.record({
      category: fc.option(categoryArbitrary, { freq: 2 }),
      alcoholic: fc.constantFrom(null, null, null, true, false),
      source: fc.constantFrom(null, null, null, 'builtin', 'personal'),
      tag: fc.constant(null),
    }),
  })
  .filter((query) => !isEmptyQuery(query));

function getNameRank(recipe: Recipe, { text }: SearchQuery): number {
  const name = normalizeText(recipe.name);
  const aliases = isPersonalRecipe(recipe) ? [] : recipe.aliases.map(normalizeText);
  const recipeWords = [name, ...aliases].flatMap(getNormalizedWords);
  const words = getNormalizedWords(text);
  return [
    name === words.join(' '),
    aliases.includes(words.join(' ')),
    name.startsWith(words.join(' ')),
    words.every((word) => recipeWords.some((recipeWord) => recipeWord.startsWith(word))),
    words.every((word) => recipeWords.some((recipeWord) => recipeWord.includes(word))),
  ].indexOf(true);
}

function getIngredientRank(recipe: Recipe, { chips, text }: SearchQuery): number {
  const names = recipe.ingredients.map((line) => line.name);
  const matchesByTerm = chips.map((chip) =>
    names.filter((name) => LINES_BY_CHIP[chip]?.includes(name)),
  );
  if (text !== '') {
    matchesByTerm.push(names.filter((name) => normalizeText(name).includes(normalizeText(text))));
  }
  if (matchesByTerm.length === 0) {
    return 0;
  }
  if (matchesByTerm.some((matches) => matches.length === 0)) {
    return -1;
  }
  return names.filter((name) => !matchesByTerm.flat().includes(name)).length;
}

function searchNaively(recipes: readonly Recipe[], query: SearchQuery): string[] {
  const { category, alcoholic, source } = query.filters;
  const getRank = query.mode === 'name' ? getNameRank : getIngredientRank;
  return recipes
    .filter((recipe) => [null, recipe.category].includes(category))
    .filter((recipe) => [null, recipe.alcoholic].includes(alcoholic))
    .filter((recipe) => [null, isPersonalRecipe(recipe) ? 'personal' : 'builtin'].includes(source))
    .filter((recipe) => getRank(recipe, query) >= 0)
    .sort(
      (a, b) =>
        getRank(a, query) - getRank(b, query) ||
        compareText(normalizeText(a.name), normalizeText(b.name)) ||
        compareText(a.id, b.id),
    )
    .map((recipe) => recipe.id);
}

test('agrees with a naive search after saves and deletions', () => {
  const recipesArbitrary = fc.array(recipeArbitrary, { maxLength: 15, size: 'max' });

  const property = fc.property(
    fc.tuple(recipesArbitrary, recipesArbitrary, recipesArbitrary),
    queryArbitrary,
    ([keptRecipes, deletedRecipes, savedRecipes], query) => {
      const deletedIds = deletedRecipes.map((recipe) => recipe.id);
      const initialIndex = buildIndex(...keptRecipes, ...deletedRecipes);
      const index = updateRecipeIndex(initialIndex, savedRecipes, deletedIds);

      const resultIds = searchRecipes(index, query).entries.map((entry) => entry.recipe.id);

      expect(resultIds).toEqual(searchNaively([...keptRecipes, ...savedRecipes], query));
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
