import {
  resolveIngredientId,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import { normalizeText } from '@domain/text/normalize-text';

import { createProblem, type Problem, type SourceEntry } from './problem';
import type { RecipeSource } from './read-recipe-sources';

interface NamedEntry extends SourceEntry {
  name: string;
  aliases: readonly string[];
}

interface Occurrence {
  entry: SourceEntry;
  field: string;
  key: string;
}

/** Checks that ids are unique, and that names and aliases are unique in one shared namespace. */
export function checkDuplicateIdentifiers(entries: readonly NamedEntry[]): Problem[] {
  const ids = entries.map((entry) => ({ entry, field: 'id', key: entry.id }));
  const names = entries.flatMap((entry) => [
    { entry, field: 'name', key: normalizeText(entry.name) },
    ...entry.aliases.map((alias, index) => ({
      entry,
      field: `aliases[${index}]`,
      key: normalizeText(alias),
    })),
  ]);
  return [...reportDuplicates(ids), ...reportDuplicates(names)];
}

export function checkDuplicateContent(
  recipes: readonly RecipeSource[],
  catalog: IngredientCatalog,
): Problem[] {
  function checkField(field: string, getKey: (recipe: RecipeSource) => string): Problem[] {
    return reportDuplicates(recipes.map((entry) => ({ entry, field, key: getKey(entry) })));
  }
  return [
    ...checkField('info', (recipe) => normalizeText(recipe.info)),
    ...checkField('servingTip', (recipe) => normalizeText(recipe.servingTip)),
    ...checkField('steps', (recipe) => normalizeText(recipe.steps.join(' '))),
    ...checkField('ingredients', (recipe) => getIngredientsKey(recipe, catalog)),
  ];
}

/** Returns a key that ignores line order, the choice of alias and the number of servings. */
function getIngredientsKey(recipe: RecipeSource, catalog: IngredientCatalog): string {
  return recipe.ingredients
    .map(
      ({ name, amount, unit }) =>
        `${resolveIngredientId(catalog, name)} ${(amount ?? 0) / recipe.servings} ${unit}`,
    )
    .sort()
    .join();
}

/** Reports every occurrence of a repeated key, because the fault can be in either file. */
function reportDuplicates(occurrences: readonly Occurrence[]): Problem[] {
  return occurrences.flatMap((occurrence) => {
    const duplicate = occurrences.find(
      (other) => other !== occurrence && other.key === occurrence.key,
    );
    if (duplicate === undefined) {
      return [];
    }
    const message = `duplicates ${duplicate.field} of ${duplicate.entry.id} in ${duplicate.entry.filePath}`;
    return [createProblem(occurrence.entry, { field: occurrence.field, message })];
  });
}
