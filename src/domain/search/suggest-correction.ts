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

interface Correction {
  words: string[];
  /** The entries that match all of `words`. */
  entries: readonly IndexEntry[];
}

/** Corrects each word against the entries that match the words before it. */
function correctWords(entries: readonly IndexEntry[], words: readonly string[]): Correction | null {
  const correction: Correction = { words: [], entries };
  for (const word of words) {
    const correctedWord = correctWord(correction.entries, word);
    if (correctedWord === undefined) {
      return null;
    }
    correction.words.push(correctedWord);
    correction.entries = searchByName(correction.entries, correctedWord);
  }
  return correction;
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
  let correction = correctWords(entries, words);
  if (!correction && words.length > 1) {
    // A misspelled first word can be valid in other names, as in "pine colada".
    correction = correctWords(entries, [...words].reverse());
    correction?.words.reverse();
  }
  if (!correction) {
    return null;
  }

  const correctedText = correction.words.join(' ');
  const [bestMatch, secondMatch] = searchByName(correction.entries, correctedText);
  if (!bestMatch || correctedText === words.join(' ')) {
    return null;
  }
  return bestMatch.nameKey === correctedText || !secondMatch
    ? bestMatch.recipe.name
    : correctedText;
}
