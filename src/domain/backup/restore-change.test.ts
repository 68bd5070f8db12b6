import type { PersonalRecipe } from '@domain/recipes/recipe';
import { DEFAULT_SETTINGS } from '@domain/settings/settings';
import type { UserDataChange } from '@domain/user-data/user-data';
import {
  buildCollection,
  buildFavorite,
  buildPersonalRecipe,
  buildPhoto,
  buildShoppingItem,
  EMPTY_USER_DATA,
} from '@test/builders';

import type { BackupData } from './backup-format';
import { deriveRestoreChange } from './restore-change';

function mergeData(device: Partial<BackupData>, backup: Partial<BackupData>): UserDataChange {
  const recipesById = new Map(device.recipes?.map((recipe) => [recipe.id, recipe]));
  const backupData = { ...EMPTY_USER_DATA, recipes: [], ...backup };
  return deriveRestoreChange({ ...EMPTY_USER_DATA, ...device, recipesById }, backupData, 'merge');
}

function buildVersion(name: string, updatedAt: string): PersonalRecipe {
  const collectionIds = ['shared', name];
  return buildPersonalRecipe({
    id: 'same',
    name,
    updatedAt,
    collectionIds,
    photos: [buildPhoto()],
  });
}

test.each([
  ['backup', '2026-06-01T12:00:00.001Z'],
  ['backup', '2026-06-01T09:00:00-04:00'],
  ['device', '2026-06-01T11:59:59.999Z'],
  ['device', '2026-06-01T13:00:00+02:00'],
  ['device', '2026-06-01T12:00:00Z'],
] as const)(
  'Merge keeps the %s version when the device has 12:00 UTC and the backup has %s',
  (expectedSource, updatedAt) => {
    const versions = {
      device: buildVersion('device', '2026-06-01T12:00:00.000Z'),
      backup: buildVersion('backup', updatedAt),
    };

    const change = mergeData({ recipes: [versions.device] }, { recipes: [versions.backup] });

    const collectionIds = ['shared', 'device', 'backup'];
    expect(change.savedRecipes).toEqual([{ ...versions[expectedSource], collectionIds }]);
  },
);

test('Merge saves only the recipes that the backup adds to', () => {
  const [sameRecipe, newRecipe] = [buildPersonalRecipe(), buildPersonalRecipe()];

  const change = mergeData(
    { recipes: [sameRecipe, buildPersonalRecipe()] },
    { recipes: [{ ...sameRecipe }, newRecipe] },
  );

  expect(change.savedRecipes).toEqual([newRecipe]);
  expect(change.deletedRecipeIds).toBeUndefined();
});

test("Merge takes the union of each list and keeps the device's record of a shared id", () => {
  const [collection, newCollection] = [buildCollection(), buildCollection()];
  const favorite = buildFavorite(buildPersonalRecipe());
  const newFavorite = buildFavorite(buildPersonalRecipe());
  const [item, newItem] = [buildShoppingItem('lime'), buildShoppingItem('mint')];

  const change = mergeData(
    { collections: [collection], favorites: [favorite], pantry: ['gin'], shoppingList: [item] },
    {
      collections: [newCollection, { ...collection, name: 'Old name' }],
      favorites: [newFavorite, { ...favorite, addedAt: '2027-01-01T00:00:00.000Z' }],
      pantry: ['rum', 'gin'],
      shoppingList: [newItem, { ...item, isBought: true }],
    },
  );

  expect(change).toMatchObject({
    collections: [collection, newCollection],
    favorites: [favorite, newFavorite],
    pantry: ['gin', 'rum'],
    shoppingList: [item, newItem],
  });
});

test("Merge keeps the device's settings", () => {
  const change = mergeData({}, { settings: { ...DEFAULT_SETTINGS, units: 'us' } });

  expect(change.settings).toBe(DEFAULT_SETTINGS);
});

test.each([true, false])('Merge sets sampleLoaded to %s to agree with the recipes', (isSample) => {
  const settings = { ...DEFAULT_SETTINGS, sampleLoaded: !isSample };

  const change = mergeData(
    { settings },
    { settings, recipes: [buildPersonalRecipe({ isSample })] },
  );

  expect(change.settings?.sampleLoaded).toBe(isSample);
});
