import { restoreBackup } from '@application/backup/restore-backup';
import { startApp } from '@application/start-app';
import { buildPersonalRecipe } from '@test/builders';
import { createTestApp, restartTestApp, type TestApp } from '@test/create-test-app';
import { createFakeServices, type FakeServices } from '@test/fakes/fake-services';

import { createArchive, pickArchive } from './backup-helpers';
import { buildFullData, getUserContent } from './data-helpers';

/** Starts the app as each Android activity of one process does: on the same `services` object. */
async function startActivity(services: FakeServices): Promise<TestApp> {
  return { ...(await startApp(services)), services };
}

test('a commit of the previous activity keeps a recipe that the new activity saved', async () => {
  const services = createFakeServices();
  const previousApp = await startActivity(services);
  const app = await startActivity(services);
  await app.commitChange(() => ({ savedRecipes: [buildPersonalRecipe()] }));

  const commit = previousApp.commitChange(() => ({ pantry: ['gin'] }));

  await expect(commit).rejects.toThrow('read-only');
  expect(getUserContent(await restartTestApp(app))).toEqual(getUserContent(app));
});

test('a restore changes nothing when a new activity starts between its photos', async () => {
  const archive = await createArchive(await createTestApp(buildFullData()));
  const { services } = await createTestApp(buildFullData());
  const previousApp = await startActivity(services);
  const previousContent = getUserContent(previousApp);
  const backup = await pickArchive(previousApp, archive);

  const restore = restoreBackup(previousApp, backup, 'replace', (fraction) => {
    if (fraction === 0.4) {
      void startActivity(services);
    }
  });

  await expect(restore).rejects.toThrow('read-only');
  expect(getUserContent(await restartTestApp({ services }))).toEqual(previousContent);
});
