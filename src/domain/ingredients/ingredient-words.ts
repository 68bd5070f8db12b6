import { normalizeText } from '@domain/text/normalize-text';
import { singularizeWord } from '@domain/text/singularize';

const WORD = /[^ ,.;:!?*"/()[\]]+/g;

/** Singular words for an ingredient's condition or cut, which do not change what it is. */
const DESCRIPTORS = new Set(
  [
    'fresh freshly ripe organic homemade good quality pure large medium small optional',
    'chilled cold cooled warm warmed lukewarm boiling steamed filtered brewed strong',
    'squeezed pressed juiced chopped sliced diced cubed halved peeled pitted hulled grated',
    'finely thinly roughly leaf sprig stalk wedge wheel slice chunk cube piece',
  ].flatMap((words) => words.split(' ')),
);

/** Returns the normalized singular words of the ingredient name `name`, without punctuation. */
export function getSingularWords(name: string): string[] {
  return (normalizeText(name).match(WORD) ?? []).map(singularizeWord);
}

/**
 * Returns `words` followed by each shorter form that results from removing one descriptor from an
 * end: "fresh mint leaf", "mint leaf", "mint". The last word is never removed.
 */
export function listShortenedForms(words: readonly string[]): (readonly string[])[] {
  if (words.length > 1 && DESCRIPTORS.has(words[0] ?? '')) {
    return [words, ...listShortenedForms(words.slice(1))];
  }
  if (words.length > 1 && DESCRIPTORS.has(words.at(-1) ?? '')) {
    return [words, ...listShortenedForms(words.slice(0, -1))];
  }
  return [words];
}

/**
 * Returns the singular words of `name` with a space before and after each, so that one such key
 * includes another only as whole words.
 */
export function getWordsKey(name: string): string {
  return ` ${getSingularWords(name).join(' ')} `;
}
