import { findClosestText } from '@domain/text/find-closest-text';
import { getNormalizedWords } from '@domain/text/normalize-text';

import type { IndexEntry } from './index-entry';
import { memoizeByReference } from './memoize-by-reference';
import { searchByName } from './name-search';
import { filterEntries } from './recipe-filters';
import type { RecipeIndex } from './recipe-index';
import type { SearchQuery } from './search-query';

/** Returns `word` with a space inserted if that gives two known words: "mai tai" for "maitai". */
function splitJoinedWords(word: string, knownWords: ReadonlySet<string>): string | undefined {
  for (let offset = 2; offset < word.length - 1; offset += 1) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (parts.every((part) => knownWords.has(part))) {
      return parts.join(' ');
    }
  }
  return undefined;
}

const getVocabulary = memoizeByReference((entries: readonly IndexEntry[]) => {
  const combinedText = entries.map((entry) => entry.searchText).join('');
  return new Set(combinedText.split(' '));
});

function correctWord(entries: readonly IndexEntry[], word: string): string | undefined {
  const knownWords = getVocabulary(entries);
  if ([...knownWords].some((knownWord) => knownWord.startsWith(word))) {
    return word;
  }
  return splitJoinedWords(word, knownWords) ?? findClosestText(word, knownWords);
}

/** Corrects each word against the entries that match the words before it. */
function correctWords(
  entries: readonly IndexEntry[],
  words: readonly string[],
): string[] | undefined {
  const correctedWords: string[] = [];
  let candidates = entries;
  for (const word of words) {
    const correctedWord = correctWord(candidates, word);
    if (correctedWord === undefined) {
      return undefined;
    }
    correctedWords.push(correctedWord);
    candidates = searchByName(candidates, correctedWord);
  }
  return correctedWords;
}

/**
 * Returns the text for "Did you mean" after a name search without results, or null if no name is
 * near. It is a recipe's name when one recipe is meant, and the corrected words otherwise.
 */
export function suggestCorrection(index: RecipeIndex, query: SearchQuery): string | null {
  if (query.mode !== 'name') {
    return null;
  }
  const entries = filterEntries(index.entries, query.filters);
  const words = getNormalizedWords(query.text);
  let correctedWords = correctWords(entries, words);
  if (!correctedWords && words.length > 1) {
    // A misspelled first word can be valid in other names, as in "pine colada".
    correctedWords = correctWords(entries, [...words].reverse())?.reverse();
  }
  const correctedText = correctedWords?.join(' ');
  if (correctedText === undefined || correctedText === words.join(' ')) {
    return null;
  }

  const [bestMatch, secondMatch] = searchByName(entries, correctedText);
  if (!bestMatch) {
    return null;
  }
  return bestMatch.nameKey === correctedText || !secondMatch
    ? bestMatch.recipe.name
    : correctedText;
}
