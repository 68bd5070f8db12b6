import { StorageFullError } from '@domain/errors';
import { buildEditorDraft, buildPersonalRecipe, buildPhoto, LATER_TIMESTAMP } from '@test/builders';
import { createTestApp, restartTestApp, type TestApp } from '@test/create-test-app';
import { FakeKeyValueStorage, type StoragePlatform } from '@test/fakes/fake-key-value-storage';
import { createFakeServices } from '@test/fakes/fake-services';

import { createArchive, restoreArchive } from './backup-helpers';
import { buildFullData, getUserContent, listOrphanedFileNames } from './data-helpers';

const draftPhoto = buildPhoto();
const deviceData = { ...buildFullData(), editorDraft: buildEditorDraft([draftPhoto]) };
const [recipe] = deviceData.recipes;
let archive: Uint8Array;

beforeAll(async () => {
  const backupData = buildFullData();
  const laterVersion = { ...recipe, photos: [buildPhoto()], updatedAt: LATER_TIMESTAMP };
  const recipes = [...backupData.recipes, laterVersion];
  archive = await createArchive(await createTestApp({ ...backupData, recipes }));
});

const OPERATIONS: [string, (app: TestApp) => Promise<unknown>][] = [
  [
    'a save',
    (app) =>
      app.commitChange(() => ({
        savedRecipes: [{ ...recipe, photos: [draftPhoto], updatedAt: LATER_TIMESTAMP }],
        editorDraft: null,
      })),
  ],
  ['a delete', (app) => app.commitChange(() => ({ deletedRecipeIds: [recipe.id], favorites: [] }))],
  ['Merge', (app) => restoreArchive(app, archive, 'merge')],
  ['Replace all', (app) => restoreArchive(app, archive, 'replace')],
];

/** Lets `operationCount` photo writes and removals succeed. Resolves at the next, which hangs. */
function killAfterPhotoOperations({ services }: TestApp, operationCount: number): Promise<void> {
  const { photoStorage } = services;
  let remainingCount = operationCount;
  return new Promise((resolve) => {
    async function runUnlessKilled(operation: () => unknown): Promise<void> {
      remainingCount -= 1;
      if (remainingCount === -1) {
        resolve();
        await new Promise(() => {});
      }
      operation();
    }
    const { files } = photoStorage;
    photoStorage.writeBytes = (name, bytes) => runUnlessKilled(() => files.set(name, bytes));
    photoStorage.remove = (name) => runUnlessKilled(() => files.delete(name));
  });
}

describe.each<StoragePlatform>(['android', 'ios'])('on %s', (platform) => {
  function createApp(): Promise<TestApp> {
    const storage = new FakeKeyValueStorage(platform);
    return createTestApp(deviceData, createFakeServices({ storage }));
  }

  describe.each(OPERATIONS)('%s', (_name, runOperation) => {
    let oldContent: unknown;
    let newContent: unknown;
    let writeIndexes: number[];
    let photoOperationIndexes: number[];

    beforeAll(async () => {
      const app = await createApp();
      const { storage, photoStorage } = app.services;
      const spies = [jest.spyOn(photoStorage, 'writeBytes'), jest.spyOn(photoStorage, 'remove')];
      oldContent = getUserContent(app);
      storage.writeCount = 0;
      await runOperation(app);
      newContent = getUserContent(app);
      writeIndexes = Array.from({ length: storage.writeCount }, (_, index) => index);
      photoOperationIndexes = [...spies.flatMap((spy) => spy.mock.invocationCallOrder).keys()];
    });

    describe.each([
      ['one failure', 1],
      ['a full disk', Infinity],
    ])('with %s at any write', (_fault, failureCount) => {
      /** Resolves to the content that is expected after the operation's outcome. */
      function runWithFailure(app: TestApp, writeIndex: number): Promise<unknown> {
        app.services.storage.remainingWriteCount = writeIndex;
        app.services.storage.remainingFailureCount = failureCount;
        return runOperation(app).then(
          () => newContent,
          (error: unknown) => (error instanceof StorageFullError ? oldContent : error),
        );
      }

      test('leaves the old data if it rejects, and the new data if it resolves', async () => {
        expect.hasAssertions();
        for (const writeIndex of writeIndexes) {
          const app = await createApp();

          const expectedContent = await runWithFailure(app, writeIndex);

          expect(getUserContent(app)).toEqual(expectedContent);
          expect(listOrphanedFileNames(app)).toEqual([]);
          expect(getUserContent(await restartTestApp(app))).toEqual(expectedContent);
        }
      });

      test('keeps that outcome through later commits', async () => {
        expect.hasAssertions();
        for (const writeIndex of writeIndexes) {
          const app = await createApp();
          const expectedContent = await runWithFailure(app, writeIndex);
          app.services.storage.remainingWriteCount = Infinity;
          const temporaryRecipe = buildPersonalRecipe();

          await app.commitChange(() => ({ savedRecipes: [temporaryRecipe] }));
          await app.commitChange(() => ({ deletedRecipeIds: [temporaryRecipe.id] }));

          expect(getUserContent(await restartTestApp(app))).toEqual(expectedContent);
        }
      });

      test('keeps that outcome when the next commit is killed after its first write', async () => {
        expect.hasAssertions();
        for (const writeIndex of writeIndexes) {
          const app = await createApp();
          const expectedContent = await runWithFailure(app, writeIndex);

          const kill = app.services.storage.killAfterWrites(1);
          void app.commitChange(() => ({ pantry: ['rum'] }));
          await kill;

          expect(getUserContent(await restartTestApp(app))).toEqual(expectedContent);
        }
      });
    });

    test('leaves wholly old or wholly new data after a kill at any write', async () => {
      expect.hasAssertions();
      for (const writeIndex of writeIndexes) {
        const app = await createApp();

        await Promise.race([app.services.storage.killAfterWrites(writeIndex), runOperation(app)]);
        const restartedApp = await restartTestApp(app);

        expect([oldContent, newContent]).toContainEqual(getUserContent(restartedApp));
        expect(restartedApp.store.getState().hasStorageDamage).toBe(false);
      }
    });

    test('loses no photo after a kill at any photo write or removal', async () => {
      expect.hasAssertions();
      for (const operationIndex of photoOperationIndexes) {
        const app = await createApp();

        await Promise.race([killAfterPhotoOperations(app, operationIndex), runOperation(app)]);

        expect([oldContent, newContent]).toContainEqual(getUserContent(await restartTestApp(app)));
      }
    });
  });
});
