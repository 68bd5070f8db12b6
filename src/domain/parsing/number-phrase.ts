import { InvalidAmountError, parseAmount } from './parse-amount';

const ONES = 'one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUES_BY_WORD = new Map<string, number>([
  ['a', 1],
  ['an', 1],
  ...ONES.map((word, index) => [word, index + 1] as const),
  ...TEENS.map((word, index) => [word, index + 10] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);

/** Applied in order, these turn the fraction of a phrase into a numeral: "1 and a half". */
const FRACTION_REPLACEMENTS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/(?: of)? an?$/, ''],
  [/three[ -]quarters?$/, '3/4'],
  [/(?:(?:a|one)[ -])?quarter$/, '1/4'],
  [/(?:(?:a|one)[ -])?half$/, '1/2'],
  [/ (?:and|&) /, ' '],
];
const INTEGER_WORDS = /^([a-z]+)(?:[ -]([a-z]+))?/;

const ONES_PATTERN = `(?:${ONES.join('|')})`;
const INTEGER_WORD_PATTERN = String.raw`(?:(?:${TENS.join('|')})(?:[ -]${ONES_PATTERN})?|${TEENS.join('|')}|${ONES_PATTERN})\b`;
const FRACTION_WORD_PATTERN = String.raw`(?:three[ -]quarters?|(?:(?:a|one)[ -])?(?:half|quarter))\b`;
const FRACTION_PATTERN = String.raw`(?:\d{1,3} ?/ ?\d+|[¼-¾⅐-⅞])`;
const DASH_PATTERN = String.raw` ?[-\u2010-\u2014] ?`;

/** The source of a regular expression for one number in running text, in digits or in words. */
export const NUMBER_PATTERN = `(?:${[
  String.raw`(?:\d+|${INTEGER_WORD_PATTERN}) (?:and|&) (?:${FRACTION_PATTERN}|${FRACTION_WORD_PATTERN})`,
  String.raw`(?:${FRACTION_PATTERN}|${FRACTION_WORD_PATTERN})(?:(?: of)? an?(?= ))?`,
  String.raw`\d+(?:${DASH_PATTERN}| )?${FRACTION_PATTERN}`,
  // A space groups thousands only before a zero, since "2 750 ml bottles" holds two numbers.
  String.raw`[.,]?\d+(?:[.,]\d+| 0\d\d)*`,
  INTEGER_WORD_PATTERN,
  'an?(?= )',
].join('|')})`;

/** The source of a regular expression for the text between the bounds of a range. */
export const RANGE_SEPARATOR_PATTERN = `(?:[ -](?:to|or)[ -]|${DASH_PATTERN}| ?~ ?)`;

function sumWords(_match: string, firstWord: string, secondWord = ''): string {
  return String((VALUES_BY_WORD.get(firstWord) ?? 0) + (VALUES_BY_WORD.get(secondWord) ?? 0));
}

/** Returns the value of a match of `NUMBER_PATTERN`, or null when it is ambiguous or invalid. */
export function parseNumberPhrase(phrase: string): number | null {
  const numeral = FRACTION_REPLACEMENTS.reduce(
    (text, replacement) => text.replace(...replacement),
    phrase.toLowerCase(),
  ).replace(INTEGER_WORDS, sumWords);
  try {
    return parseAmount(numeral);
  } catch (error) {
    if (error instanceof InvalidAmountError) {
      return null;
    }
    throw error;
  }
}
