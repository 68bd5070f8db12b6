import {
  findIngredient,
  getAncestorIds,
  resolveIngredientId,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import { getSingularWords, listShortenedForms } from '@domain/ingredients/ingredient-words';
import type { IngredientLine } from '@domain/recipes/recipe';

const MAX_PHRASE_WORD_COUNT = 4;

const CLAUSE_SEPARATOR = /[,.;:!?()]/;
/** Matches "lime" and captures it and "juice" in "lime , lemon and orange juice". */
const WORD_WITH_SHARED_NOUN = /(\S+)(?=(?: , \S+)*(?: ,)? (?:and|or) \S+ (\S+))/g;
const FRUIT_CUT = /\b(?:wheel|wedge|slice|twist|peel|zest|rind|half|chunk|leaf|sprig)$/;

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
  ancestorIds: string[];
}

interface LineTerm extends Term {
  line: IngredientLine;
}

function createTerm(name: string, catalog: IngredientCatalog): Term {
  const id = resolveIngredientId(catalog, name);
  const words = listShortenedForms(getSingularWords(name)).at(-1) ?? [];
  return { text: words.join(' '), id, ancestorIds: getAncestorIds(catalog, id) };
}

/** Returns the lines that `phrase` names most precisely. */
function matchLines(phrase: Term, lines: readonly LineTerm[], isFruitCut: boolean): LineTerm[] {
  const isDistinctive = !COMMON_WORDS.has(phrase.text) && Number.isNaN(Number(phrase.text));
  const rules: ((line: LineTerm) => boolean)[] = [
    // "club soda" for Soda water
    (line) => line.id === phrase.id,
    // "whiskey" for Bourbon, "rum" for White rum
    (line) =>
      line.ancestorIds.includes(phrase.id) ||
      (isDistinctive && line.text.endsWith(` ${phrase.text}`)),
    // "crushed ice" for Ice
    (line) => phrase.ancestorIds.includes(line.id),
    // "lime" for Lime juice, unless the step says "lime wheel"
    (line) =>
      isDistinctive &&
      line.text.startsWith(`${phrase.text} `) &&
      (!isFruitCut || FRUIT_CUT.test(line.text)),
  ];
  return rules.map((rule) => lines.filter(rule)).find((matches) => matches.length > 0) ?? [];
}

/**
 * Matches the longest ingredient name at the start of `words`. A catalog name counts even when no
 * line has it, so that "ice cream" is never read as "ice".
 */
function matchLeadingPhrase(
  words: readonly string[],
  lines: readonly LineTerm[],
  catalog: IngredientCatalog,
): { wordCount: number; matches: LineTerm[] } {
  const maxWordCount = Math.min(words.length, MAX_PHRASE_WORD_COUNT);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const phrase = words.slice(0, wordCount).join(' ');
    const isFruitCut = FRUIT_CUT.test(phrase) || FRUIT_CUT.test(words[wordCount] ?? '');
    const matches = matchLines(createTerm(phrase, catalog), lines, isFruitCut);
    if (matches.length > 0 || findIngredient(catalog, phrase)) {
      return { wordCount, matches };
    }
  }
  return { wordCount: 1, matches: [] };
}

/** Returns the words of each clause, with "lime and lemon juices" as "lime juice and lemon juice". */
function splitClauses(stepText: string, lines: readonly LineTerm[]): string[][] {
  return stepText
    .split(CLAUSE_SEPARATOR)
    .map((clause) => getSingularWords(clause).join(' '))
    .join(' , ')
    .replace(WORD_WITH_SHARED_NOUN, (_, word: string, noun: string) =>
      lines.some(({ text }) => ` ${text}`.endsWith(` ${word} ${noun}`)) ? `${word} ${noun}` : word,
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
      const { wordCount, matches } = matchLeadingPhrase(words.slice(index), lines, catalog);
      matches.forEach(({ line }) => mentionedLines.add(line));
      index += wordCount;
    }
  }
  return ingredients.filter((line) => mentionedLines.has(line));
}
