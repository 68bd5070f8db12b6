const MIN_PLURAL_LENGTH = 4;

/** The first rule whose pattern matches applies. */
const PLURAL_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/(ss|molasses|citrus|hibiscus|cactus|lotus|asparagus|anthus|cassis|pastis|schnapps)$/, '$1'],
  [/(cookie|brownie|blondie|smoothie|slushie|veggie|twinkie|^pie)s$/, '$1'],
  [/(^sloe|^aloe|brioche|ganache|mousse)s$/, '$1'],
  [/(chill?i)es$/, '$1'],
  [/(lea|loa|hal)ves$/, '$1f'],
  [/ies$/, 'y'],
  [/(ch|sh|ss|x|o)es$/, '$1'],
];

/** Returns the singular of the lowercase English noun `word`, or `word` if it is not a plural. */
export function singularizeWord(word: string): string {
  if (word.length < MIN_PLURAL_LENGTH || !word.endsWith('s')) {
    return word;
  }
  const rule = PLURAL_RULES.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(...rule) : word.slice(0, -1);
}
