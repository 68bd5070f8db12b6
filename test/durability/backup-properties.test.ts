import fc from 'fast-check';

import { BackupTooLargeError, InvalidBackupError } from '@domain/backup/backup-errors';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import { DEFAULT_SETTINGS } from '@domain/settings/settings';
import {
  buildCollection,
  buildFavorite,
  buildIngredientLine,
  buildPersonalRecipe,
  buildPhoto,
  buildShoppingItem,
} from '@test/builders';
import { createTestApp, restartTestApp, type TestData } from '@test/create-test-app';

import { createArchive, restoreArchive, unzipFiles, zipFiles } from './backup-helpers';
import { buildFullData, getUserContent, listOrphanedFileNames } from './data-helpers';

const SEED = 20_260_601;

// Small pools make ids collide between devices and make recipes share photo files.
const RECIPE_IDS = ['a', 'b', 'c', 'd', 'e'];
const COLLECTION_IDS = ['x', 'y', 'z'];
const INGREDIENT_IDS = ['gin', 'lime', 'custom:yuzu'];
const PHOTOS = Array.from({ length: 5 }, () => buildPhoto());
const TIMESTAMPS = [
  '2026-06-01T12:00:00Z',
  '2026-06-01T14:00:00+02:00',
  '2026-06-02T00:00:00.000Z',
];

function generateRecipe(collectionIds: string[]): fc.Arbitrary<PersonalRecipe> {
  const amount = fc.option(fc.double({ min: 0, max: 10_000, noNaN: true }));
  return fc
    .record({
      id: fc.constantFrom(...RECIPE_IDS),
      notes: fc.string({ unit: 'binary' }),
      ingredients: fc.array(fc.record({ amount }).map(buildIngredientLine), { minLength: 1 }),
      photos: fc.shuffledSubarray(PHOTOS),
      collectionIds: fc.subarray(collectionIds),
      isSample: fc.boolean(),
      updatedAt: fc.constantFrom(...TIMESTAMPS),
    })
    .map(buildPersonalRecipe);
}

const testData: fc.Arbitrary<TestData> = fc.subarray(COLLECTION_IDS).chain((collectionIds) =>
  fc.uniqueArray(generateRecipe(collectionIds), { selector: ({ id }) => id }).chain((recipes) =>
    fc.record({
      recipes: fc.constant(recipes),
      collections: fc.constant(collectionIds.map((id) => buildCollection({ id }))),
      favorites: fc.shuffledSubarray(recipes.map((recipe) => buildFavorite(recipe))),
      settings: fc.constantFrom(DEFAULT_SETTINGS, buildFullData().settings),
      pantry: fc.shuffledSubarray(INGREDIENT_IDS),
      shoppingList: fc.subarray(INGREDIENT_IDS.map((id) => buildShoppingItem(id))),
    }),
  ),
);

test('backup and then Replace all is the identity', async () => {
  const property = fc.asyncProperty(testData, testData, async (sourceData, targetData) => {
    const sourceApp = await createTestApp(sourceData);
    const app = await createTestApp(targetData);

    await restoreArchive(app, await createArchive(sourceApp), 'replace');

    expect(listOrphanedFileNames(app)).toEqual([]);
    expect(getUserContent(await restartTestApp(app))).toEqual(getUserContent(sourceApp));
  });

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

test('merging twice equals merging once', async () => {
  const property = fc.asyncProperty(testData, testData, async (sourceData, targetData) => {
    const archive = await createArchive(await createTestApp(sourceData));
    const app = await createTestApp(targetData);
    await restoreArchive(app, archive, 'merge');
    const stateAfterOneMerge = app.store.getState();

    await restoreArchive(app, archive, 'merge');

    expect(app.store.getState()).toBe(stateAfterOneMerge);
    expect(listOrphanedFileNames(app)).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

function generateTruncation(archive: Uint8Array): fc.Arbitrary<Uint8Array> {
  return fc.nat(archive.length - 1).map((length) => archive.slice(0, length));
}

function generateByteFlip(archive: Uint8Array): fc.Arbitrary<Uint8Array> {
  return fc
    .tuple(fc.nat(archive.length - 1), fc.integer({ min: 1, max: 255 }))
    .map(([offset, mask]) => archive.map((byte, index) => (index === offset ? byte ^ mask : byte)));
}

function isRefusal(error: unknown): boolean {
  return error instanceof InvalidBackupError || error instanceof BackupTooLargeError;
}

describe.each(['STORE', 'DEFLATE'] as const)('with %s compression', (compression) => {
  test.each([
    ['a truncated', generateTruncation, 20],
    ['a byte-flipped', generateByteFlip, 100],
  ])('%s archive restores identically or changes nothing', async (_name, generate, numRuns) => {
    const sourceApp = await createTestApp(buildFullData());
    const files = await unzipFiles(await createArchive(sourceApp));
    const archive = await zipFiles(files, { compression });

    const property = fc.asyncProperty(generate(archive), async (damagedArchive) => {
      const app = await createTestApp(buildFullData());
      const previousContent = getUserContent(app);

      const expectedContent = await restoreArchive(app, damagedArchive, 'replace').then(
        () => getUserContent(sourceApp),
        (error: unknown) => (isRefusal(error) ? previousContent : error),
      );

      expect(getUserContent(app)).toEqual(expectedContent);
    });

    await fc.assert(property, { seed: SEED, numRuns });
  });
});
