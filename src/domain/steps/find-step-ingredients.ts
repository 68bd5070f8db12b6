import {
  getAncestorIds,
  resolveIngredientName,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import { getShortestForm, getSingularWords } from '@domain/ingredients/ingredient-words';
import type { IngredientLine } from '@domain/recipes/recipe';

const MAX_PHRASE_WORD_COUNT = 4;

const CLAUSE_SEPARATOR = /[,.;:!?()]/;
/** Matches "lime" and captures it and "juice" in "lime , lemon and orange juice". */
const WORD_WITH_SHARED_NOUN = /(\S+)(?=(?: , \S+)*(?: ,)? (?:and|or) \S+ (\S+))/g;
const CUT_PATTERN = '(?:wheel|wedge|slice|twist|peel|zest|rind|half|chunk|leaf|sprig)';
const FRUIT_CUT = new RegExp(`^${CUT_PATTERN}$`);
/** Matches the words before the fruit in "garnish with lime" and "a twist from the lime". */
const GARNISH_CONTEXT = new RegExp(`garnish|${CUT_PATTERN} (?:of|from)(?: the| an?)?$`);
const LIQUID = / (?:juice|syrup|cordial|liqueur|bitter|soda|water|tea|beer|ale|milk|puree)$/;

/** Words of ingredient names that mean something else on their own: "dry shake", "cut in half". */
const COMMON_WORDS = new Set(
  [
    'hot cold ice iced frozen dry sweet sour light dark heavy double single whole half fine soft',
    'white black red green blue pink brown golden plain rich ground crushed whipped sparkling',
    'cup up mix blend brew cocktail',
  ].flatMap((words) => words.split(' ')),
);

/** An ingredient name or a phrase of a step. */
interface Term {
  /** Normalized and singular, without descriptors such as "fresh". */
  text: string;
  id: string;
  isInCatalog: boolean;
  ancestorIds: string[];
  madeFromIds: string[];
}

interface LineTerm extends Term {
  line: IngredientLine;
}

function createTerm(name: string, catalog: IngredientCatalog): Term {
  const { words, ingredient, id } = resolveIngredientName(catalog, name);
  return {
    text: getShortestForm(words),
    id,
    isInCatalog: ingredient !== undefined,
    ancestorIds: getAncestorIds(catalog, id),
    madeFromIds: ingredient?.madeFromIds ?? [],
  };
}

/** Returns the lines that `phrase` names, by the first rule that matches any. */
function matchLines(phrase: Term, lines: readonly LineTerm[], isGarnish: boolean): LineTerm[] {
  const isDistinctive = !COMMON_WORDS.has(phrase.text) && Number.isNaN(Number(phrase.text));
  const canMeanJuice =
    !isGarnish && !lines.some(({ id, line }) => id === phrase.id && !line.isOptional);
  const rules: ((line: LineTerm) => boolean)[] = [
    // "shake the rum and lime" for Lime juice, although a lime garnish is listed too
    ({ text }) => canMeanJuice && text === `${phrase.text} juice`,
    // "club soda" for Soda water
    ({ id, text }) => id === phrase.id || text === phrase.text,
    // "whiskey" for Bourbon, "syrup" for Honey syrup
    ({ text, ancestorIds }) =>
      ancestorIds.includes(phrase.id) || (isDistinctive && text.endsWith(` ${phrase.text}`)),
    // "berries" for Raspberries
    ({ text }) => phrase.text === 'berry' && text.endsWith(phrase.text),
    // "bourbon" for Whiskey
    ({ id }) => phrase.ancestorIds.includes(id),
    // "crushed ice" for Ice
    ({ id }) => phrase.madeFromIds.length === 1 && phrase.madeFromIds.includes(id),
    // "vanilla" for Vanilla extract, "orange twist" for Orange peel but not for Orange juice
    ({ text }) =>
      isDistinctive && text.startsWith(`${phrase.text} `) && !(isGarnish && LIQUID.test(text)),
  ];
  return rules.map((rule) => lines.filter(rule)).find((matches) => matches.length > 0) ?? [];
}

/**
 * Matches the longest ingredient name at `index` of the clause `words`. A catalog name counts even
 * when no line has it, so that "ice cream" is never read as "ice".
 */
function matchPhrase(
  words: readonly string[],
  index: number,
  lines: readonly LineTerm[],
  catalog: IngredientCatalog,
): { endIndex: number; matches: LineTerm[] } {
  const maxEndIndex = Math.min(words.length, index + MAX_PHRASE_WORD_COUNT);
  for (let endIndex = maxEndIndex; endIndex > index; endIndex -= 1) {
    const phrase = createTerm(words.slice(index, endIndex).join(' '), catalog);
    const isCut = words.slice(endIndex - 1, endIndex + 1).some((word) => FRUIT_CUT.test(word));
    const isGarnish = isCut || GARNISH_CONTEXT.test(words.slice(0, index).join(' '));
    const matches = matchLines(phrase, lines, isGarnish);
    if (matches.length > 0 || phrase.isInCatalog) {
      return { endIndex, matches };
    }
  }
  return { endIndex: index + 1, matches: [] };
}

/** `word` stands alone when a required line has exactly that name, as in "milk and malt powder". */
function sharesNoun(word: string, noun: string, lines: readonly LineTerm[]): boolean {
  const isOwnLine = lines.some(({ text, line }) => text === word && !line.isOptional);
  return lines.some(
    ({ text }) => text === `${word} ${noun}` || (!isOwnLine && text.endsWith(` ${word} ${noun}`)),
  );
}

/** Returns the words of each clause, with "lime and lemon juices" as "lime juice and lemon juice". */
function splitClauses(stepText: string, lines: readonly LineTerm[]): string[][] {
  return stepText
    .split(CLAUSE_SEPARATOR)
    .map((clause) => getSingularWords(clause).join(' '))
    .join(' , ')
    .replace(WORD_WITH_SHARED_NOUN, (_, word: string, noun: string) =>
      sharesNoun(word, noun, lines) ? `${word} ${noun}` : word,
    )
    .split(' , ')
    .map((clause) => clause.split(' '));
}

/** Returns the lines of `ingredients` that `stepText` mentions, in list order. */
export function findStepIngredients(
  stepText: string,
  ingredients: readonly IngredientLine[],
  catalog: IngredientCatalog,
): IngredientLine[] {
  const lines = ingredients.map((line) => ({ ...createTerm(line.name, catalog), line }));
  const mentionedLines = new Set<IngredientLine>();
  for (const words of splitClauses(stepText, lines)) {
    let index = 0;
    while (index < words.length) {
      const { endIndex, matches } = matchPhrase(words, index, lines, catalog);
      matches.forEach(({ line }) => mentionedLines.add(line));
      index = endIndex;
    }
  }
  return ingredients.filter((line) => mentionedLines.has(line));
}
