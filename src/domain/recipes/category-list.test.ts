import type { IndexEntry } from '@domain/search/recipe-index';
import { buildBuiltInRecipe, buildPersonalRecipe } from '@test/builders';
import { buildIndex, buildIndexOfNames, getRecipeNames } from '@test/search-fixtures';

import {
  countRecipesByCategory,
  filterAndSortEntries,
  indexEntriesByInitial,
  listCategoryEntries,
  listFilterTags,
} from './category-list';
import { TAGS } from './tag';

describe('a category', () => {
  const index = buildIndex(
    buildBuiltInRecipe({ name: 'Zombie', category: 'party' }),
    buildPersonalRecipe({ name: 'Čaj', category: 'party' }),
    buildPersonalRecipe({ name: 'bellini', category: 'party' }),
    buildBuiltInRecipe({ name: 'Äpfelpunsch', category: 'party' }),
    buildBuiltInRecipe({ name: 'Latte', category: 'coffee' }),
  );

  test('counts its built-in and personal recipes', () => {
    expect(Object.fromEntries(countRecipesByCategory(index))).toEqual({ party: 4, coffee: 1 });
  });

  test('lists its recipes A-Z, ignoring case and accents', () => {
    const entries = listCategoryEntries(index, 'party');

    expect(getRecipeNames(entries)).toEqual(['Äpfelpunsch', 'bellini', 'Čaj', 'Zombie']);
  });
});

describe('listFilterTags', () => {
  function buildTaggedEntries(...tagLists: string[][]): readonly IndexEntry[] {
    return buildIndex(...tagLists.map((tags) => buildBuiltInRecipe({ tags }))).entries;
  }

  test('lists the most frequent tag first', () => {
    const entries = buildTaggedEntries(['Hot'], ['Hot'], ['Iced'], ['Iced'], ['Iced']);

    expect(listFilterTags(entries)).toEqual(['Iced', 'Hot']);
  });

  test('omits a tag that only one recipe has', () => {
    expect(listFilterTags(buildTaggedEntries(['Hot'], ['Hot'], ['Smoky']))).toEqual(['Hot']);
  });

  test('omits a tag that every recipe has', () => {
    const entries = buildTaggedEntries(['Citrus', 'Hot'], ['Citrus', 'Hot'], ['Citrus']);

    expect(listFilterTags(entries)).toEqual(['Hot']);
  });

  test('lists at most 14 tags', () => {
    expect(listFilterTags(buildTaggedEntries([...TAGS], [...TAGS], []))).toHaveLength(14);
  });
});

describe('filterAndSortEntries', () => {
  const { entries } = buildIndex(
    buildBuiltInRecipe({ name: 'Cold Brew', prepMinutes: 600, tags: ['Iced'] }),
    buildBuiltInRecipe({ name: 'Mocha', prepMinutes: 5, tags: ['Hot'] }),
    buildBuiltInRecipe({ name: 'Frappé', prepMinutes: 5, tags: ['Iced'] }),
    buildBuiltInRecipe({ name: 'Ristretto', prepMinutes: 2, tags: ['Hot'] }),
  );

  test.each([
    [null, 'name', ['Cold Brew', 'Frappé', 'Mocha', 'Ristretto']],
    [null, 'prepTime', ['Ristretto', 'Frappé', 'Mocha', 'Cold Brew']],
    ['Iced', 'name', ['Cold Brew', 'Frappé']],
    ['Iced', 'prepTime', ['Frappé', 'Cold Brew']],
  ] as const)('with tag %s and sortOrder %s lists %j', (tag, sortOrder, expected) => {
    expect(getRecipeNames(filterAndSortEntries(entries, tag, sortOrder))).toEqual(expected);
  });

  test('sorts a recipe without a prep time after the slowest one', () => {
    const index = buildIndex(
      buildPersonalRecipe({ name: 'Affogato', prepMinutes: 0 }),
      buildBuiltInRecipe({ name: 'Cold Brew', prepMinutes: 600 }),
    );

    const sortedEntries = filterAndSortEntries(index.entries, null, 'prepTime');

    expect(getRecipeNames(sortedEntries)).toEqual(['Cold Brew', 'Affogato']);
  });
});

describe('indexEntriesByInitial', () => {
  test('maps each unaccented initial to the index of its first entry', () => {
    const { entries } = buildIndexOfNames('Äpfelpunsch', 'Aviation', 'Čaj', 'Cosmo', 'zombie');

    expect(Object.fromEntries(indexEntriesByInitial(entries))).toEqual({ A: 0, C: 2, Z: 4 });
  });

  test.each(['20th Century', '抹茶'])('gives %s the initial #', (name) => {
    const { entries } = buildIndexOfNames(name);

    expect(Object.fromEntries(indexEntriesByInitial(entries))).toEqual({ '#': 0 });
  });
});
