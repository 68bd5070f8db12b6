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

/** Returns `words` as one string, without the descriptors at either end. */
export function getShortestForm(words: readonly string[]): string {
  return listShortenedForms(words).at(-1)?.join(' ') ?? '';
}

/**
 * Returns `words` with a space before and after each, so that one such key includes another only
 * as whole words.
 */
export function formatWordsKey(words: readonly string[]): string {
  return ` ${words.join(' ')} `;
}

export function getWordsKey(name: string): string {
  return formatWordsKey(getSingularWords(name));
}
