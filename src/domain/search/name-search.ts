import { foldCharacters, normalizeText } from '@domain/text/normalize-text';

import { sortByRank } from './sort-by-rank';

export interface NameKeys {
  /** `normalizeText(name)`, which is also the A-Z sort key. */
  nameKey: string;
  /** The normalized aliases, and other spellings of the name and the aliases. */
  aliasKeys: readonly string[];
  /** `nameKey` and `aliasKeys` in one string, with a space before every word. */
  searchText: string;
}

const RANKS = { exactName: 0, exactAlias: 1, namePrefix: 2, wordPrefix: 3, substring: 4 };

const HYPHEN_OR_CONJUNCTION = /[-\u2010-\u2015&]| and /i;

/** Returns the keys under which "b52" finds B-52 and "gin & tonic" finds Gin and Tonic. */
function listSpellingKeys(name: string): string[] {
  if (!HYPHEN_OR_CONJUNCTION.test(name)) {
    return [];
  }
  const foldedName = foldCharacters(name);
  const spellings = [
    foldedName.replaceAll('-', ''),
    foldedName.replaceAll(' and ', ' & '),
    foldedName.replaceAll(' & ', ' and '),
  ];
  return spellings.filter((spelling) => spelling !== foldedName).map(normalizeText);
}

export function createNameKeys(
  name: string,
  aliases: readonly string[],
  nameKey = normalizeText(name),
): NameKeys {
  const aliasKeys = listSpellingKeys(name);
  aliases.forEach((alias) => aliasKeys.push(normalizeText(alias), ...listSpellingKeys(alias)));
  return { nameKey, aliasKeys, searchText: ['', nameKey, ...aliasKeys].join(' ') };
}

/**
 * Returns the items in whose name or aliases every word of `text` occurs, best match first. Ties
 * keep the order of `items`. Blank text matches every item.
 */
export function searchByName<Item extends NameKeys>(
  items: readonly Item[],
  text: string,
): readonly Item[] {
  const queryKey = normalizeText(text);
  if (queryKey === '') {
    return items;
  }
  const words = queryKey.split(' ');
  const wordPrefixes = words.map((word) => ` ${word}`);

  let matchingItems = items;
  for (const word of words) {
    matchingItems = matchingItems.filter((item) => item.searchText.includes(word));
  }

  return sortByRank(matchingItems, (item) => {
    if (!wordPrefixes.every((wordPrefix) => item.searchText.includes(wordPrefix))) {
      return RANKS.substring;
    }
    if (item.nameKey === queryKey) {
      return RANKS.exactName;
    }
    if (item.aliasKeys.includes(queryKey)) {
      return RANKS.exactAlias;
    }
    return item.nameKey.startsWith(queryKey) ? RANKS.namePrefix : RANKS.wordPrefix;
  });
}
