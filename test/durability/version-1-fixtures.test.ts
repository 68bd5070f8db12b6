import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestApp, restartTestApp } from '@test/create-test-app';
import { FakeKeyValueStorage } from '@test/fakes/fake-key-value-storage';
import { createFakeServices } from '@test/fakes/fake-services';
import storedEntries from '@test/fixtures/version-1/storage.json';

import { restoreArchive } from './backup-helpers';
import { getUserContent } from './data-helpers';

// The fixtures represent data on users' devices. Never regenerate them.
function readFixture(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/version-1', fileName)));
}

const photoBytes = readFixture('photo.jpg');

const EXPECTED_CONTENT = {
  recipes: {
    glogg: {
      name: 'Mormor’s Gløgg',
      category: 'party',
      servings: 6,
      ingredients: [
        { name: 'Red wine', amount: 750, unit: 'ml', note: 'dry', isOptional: false },
        { name: 'Raisins', amount: null, unit: 'to_taste', note: '', isOptional: true },
      ],
      steps: ['Warm the wine for 10 minutes.', 'Ladle it over the raisins.'],
      notes: 'Never let it boil. 🎄',
      photos: [{ id: 'glogg-photo', width: 16, height: 12, bytes: [...photoBytes] }],
      collectionIds: ['winter'],
      updatedAt: '2026-06-01T12:00:00.000Z',
    },
    lemonade: { name: 'Porch Lemonade', isSample: true, originId: 'classic-lemonade' },
  },
  collections: [{ id: 'winter', name: 'Winter' }],
  favorites: [
    { recipeId: 'glogg', kind: 'personal' },
    { recipeId: 'mojito', kind: 'builtin' },
  ],
  settings: { units: 'us', colorScheme: 'dark', recentSearches: ['mojito'], sampleLoaded: true },
  pantry: ['gin', 'custom:yuzu'],
  shoppingList: [{ ingredientId: 'lime', quantities: [{ amount: 2, unit: 'piece' }] }],
};

test('opens version 1 stored data', async () => {
  const services = createFakeServices({
    storage: new FakeKeyValueStorage('android', storedEntries),
  });
  services.photoStorage.files.set('photo.jpg', photoBytes);

  const app = await restartTestApp({ services });

  expect(app.store.getState().hasStorageDamage).toBe(false);
  expect(getUserContent(app)).toMatchObject({
    ...EXPECTED_CONTENT,
    editorDraft: { values: { name: 'Unfinished punch' } },
  });
});

test('finds version 1 recipes in the shards that their ids hash to', async () => {
  const storage = new FakeKeyValueStorage('android', storedEntries);
  const app = await restartTestApp({ services: createFakeServices({ storage }) });

  await app.commitChange(() => ({ deletedRecipeIds: ['glogg', 'lemonade'] }));

  expect(getUserContent(await restartTestApp(app)).recipes).toEqual({});
});

test.each([
  ['a version 1 backup', 'backup.zip'],
  ['a version 1 backup that Info-ZIP repacked as ZIP64', 'backup-zip64.zip'],
])('restores %s', async (_name, fileName) => {
  const app = await createTestApp();

  await restoreArchive(app, readFixture(fileName), 'replace');

  expect(getUserContent(app)).toMatchObject(EXPECTED_CONTENT);
});
