import { startApp } from '@application/start-app';
import { getRecipeShardId, getSlotKey } from '@application/storage/shards';
import { StorageFullError } from '@domain/errors';
import { buildPersonalRecipe, buildPhoto, LATER_TIMESTAMP } from '@test/builders';
import { createTestApp, restartTestApp, type TestApp } from '@test/create-test-app';
import { FakeKeyValueStorage, type StoragePlatform } from '@test/fakes/fake-key-value-storage';
import type { FakeServices } from '@test/fakes/fake-services';

import { createArchive, restoreArchive } from './backup-helpers';
import { buildFullData, getUserContent } from './data-helpers';

/** Stored values to overwrite, by key. Null removes the key. */
type Overwrites = Record<string, string | null>;

const data = buildFullData();
const [recipe, ...otherRecipes] = data.recipes;
const fileNames = data.recipes.flatMap(({ photos }) => photos.map((photo) => photo.fileName));
const activeKey = getSlotKey(getRecipeShardId(recipe.id), 'a');
const inactiveKey = getSlotKey(getRecipeShardId(recipe.id), 'b');
const truncatedShard = JSON.stringify([recipe]).slice(0, -10);
const laterVersion = { ...recipe, photos: [], updatedAt: LATER_TIMESTAMP };

async function createDamagedServices(
  overwrites: Overwrites,
  platform: StoragePlatform = 'android',
): Promise<FakeServices> {
  const { services } = await createTestApp(data);
  services.storage = new FakeKeyValueStorage(platform, services.storage.getPersistedEntries());
  for (const [key, value] of Object.entries(overwrites)) {
    await (value === null ? services.storage.remove(key) : services.storage.set(key, value));
  }
  return services;
}

async function startDamagedApp(overwrites: Overwrites): Promise<TestApp> {
  return restartTestApp({ services: await createDamagedServices(overwrites) });
}

function getRecipes({ store }: Pick<TestApp, 'store'>): Set<unknown> {
  return new Set(store.getState().recipesById.values());
}

describe.each<[string, Overwrites, unknown[]]>([
  ['a missing commitRecord', { commitRecord: null }, data.recipes],
  ['an unparsable commitRecord', { commitRecord: '{"schemaVers' }, data.recipes],
  [
    'a missing commitRecord and a second slot without the recipe',
    { commitRecord: null, [inactiveKey]: '[]' },
    data.recipes,
  ],
  [
    'a missing commitRecord and a second slot with a later version',
    { commitRecord: null, [inactiveKey]: JSON.stringify([laterVersion]) },
    [laterVersion, ...otherRecipes],
  ],
  ['an unparsable shard', { [activeKey]: truncatedShard }, otherRecipes],
  ['a shard that is not an array', { [activeKey]: '{}' }, otherRecipes],
  [
    'a shard with one invalid recipe',
    { [activeKey]: JSON.stringify([buildPersonalRecipe({ steps: [] }), recipe]) },
    data.recipes,
  ],
  ['a missing active slot', { [activeKey]: null }, otherRecipes],
  [
    'a missing active slot beside a readable inactive slot',
    { [activeKey]: null, [inactiveKey]: JSON.stringify([recipe]) },
    data.recipes,
  ],
  ['unparsable collections', { [getSlotKey('collections', 'a')]: '[' }, data.recipes],
  ['invalid settings', { [getSlotKey('settings', 'a')]: '[{"units":7}]' }, data.recipes],
])('with %s', (_name, overwrites, intactRecipes) => {
  test('reports the damage at one launch only', async () => {
    const app = await startDamagedApp(overwrites);
    const restartedApp = await restartTestApp(app);

    expect(app.store.getState().hasStorageDamage).toBe(true);
    expect(restartedApp.store.getState().hasStorageDamage).toBe(false);
  });

  test('keeps every intact recipe through a save and restarts', async () => {
    const app = await startDamagedApp(overwrites);
    const newRecipe = buildPersonalRecipe();

    await app.commitChange(() => ({ savedRecipes: [newRecipe] }));
    const restartedApp = await restartTestApp(await restartTestApp(app));

    expect(getRecipes(restartedApp)).toEqual(new Set([...intactRecipes, newRecipe]));
  });

  test('keeps every photo through a save and restarts', async () => {
    const app = await startDamagedApp(overwrites);

    await app.commitChange(() => ({ savedRecipes: [buildPersonalRecipe()] }));
    await restartTestApp(await restartTestApp(app));

    expect(await app.services.photoStorage.listFileNames()).toEqual(fileNames);
  });

  test('creates a backup that restores', async () => {
    const archive = await createArchive(await startDamagedApp(overwrites));

    const summary = await restoreArchive(await createTestApp(), archive, 'replace');

    expect(summary.recipes.addedCount).toBe(intactRecipes.length);
  });

  describe.each<StoragePlatform>(['android', 'ios'])('on %s', (platform) => {
    test.each([0, 1, 2, 3, 4])('recovers when the disk fills after %i writes', async (count) => {
      const services = await createDamagedServices(overwrites, platform);
      services.storage.remainingWriteCount = count;

      const app = await startApp(services);
      const restartedApp = await restartTestApp(await restartTestApp({ services }));

      expect(getRecipes(app)).toEqual(new Set(intactRecipes));
      expect(getRecipes(restartedApp)).toEqual(new Set(intactRecipes));
      expect(await services.photoStorage.listFileNames()).toEqual(fileNames);
    });
  });
});

test('rebuilds every kind of record when commitRecord is missing', async () => {
  const favoritesCopy = { [getSlotKey('favorites', 'b')]: JSON.stringify(data.favorites) };

  const app = await startDamagedApp({ commitRecord: null, ...favoritesCopy });

  expect(getUserContent(app)).toEqual(getUserContent(await createTestApp(data)));
});

test('keeps the text of each damaged value under its own quarantine key', async () => {
  const app = await startDamagedApp({ [activeKey]: truncatedShard });
  await app.services.storage.set(activeKey, 'second damage');

  await restartTestApp(app);

  expect(app.services.storage.getPersistedEntries()).toMatchObject({
    'quarantine:0': `${activeKey}\n${truncatedShard}`,
    'quarantine:1': `${activeKey}\nsecond damage`,
  });
});

test('does not replace a damaged shard until its quarantine copy is written', async () => {
  const services = await createDamagedServices({ [activeKey]: truncatedShard });
  services.storage.remainingWriteCount = 0;
  services.storage.remainingFailureCount = 2;
  const app = await startApp(services);

  const firstSave = app.commitChange(() => ({ savedRecipes: [recipe] }));
  await expect(firstSave).rejects.toThrow(StorageFullError);
  await app.commitChange(() => ({ savedRecipes: [recipe] }));

  expect(await services.storage.get('quarantine:0')).toContain(truncatedShard);
});

test('deletes the photos of a deleted recipe, except those in quarantined text', async () => {
  const app = await startDamagedApp({ [activeKey]: truncatedShard });
  const ownPhoto = buildPhoto();
  const copy = buildPersonalRecipe({ photos: [...recipe.photos, ownPhoto] });
  await app.services.photoStorage.writeBytes(ownPhoto.fileName, Uint8Array.of(1));
  await app.commitChange(() => ({ savedRecipes: [copy] }));

  await app.commitChange(() => ({ deletedRecipeIds: [copy.id] }));

  expect(await app.services.photoStorage.listFileNames()).toEqual(fileNames);
});

test('Merge restores the recipes of an unparsable shard', async () => {
  const intactApp = await createTestApp(data);
  const app = await startDamagedApp({ [activeKey]: truncatedShard });

  await restoreArchive(app, await createArchive(intactApp), 'merge');

  expect(getUserContent(await restartTestApp(app))).toEqual(getUserContent(intactApp));
});
