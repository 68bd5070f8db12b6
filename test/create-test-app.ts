import type { AppContext } from '@application/app-context';
import { startApp } from '@application/start-app';
import type { Library } from '@domain/recipes/library';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import { collectPhotoFileNames } from '@domain/user-data/photo-references';
import type { UserRecords } from '@domain/user-data/user-data';

import { createFakeServices, type FakeServices } from './fakes/fake-services';

export interface TestApp extends AppContext {
  services: FakeServices;
}

export interface TestData extends Partial<UserRecords> {
  recipes?: readonly PersonalRecipe[];
  /** Overrides fields of the services' library. Null makes loading it fail. */
  library?: Partial<Library> | null;
}

/** Commits `testData` to `services` and stores a distinct file for each photo that it references. */
export async function seedServices(services: FakeServices, testData: TestData): Promise<void> {
  const { recipes = [], library = {}, ...records } = testData;
  services.library = library && services.library && { ...services.library, ...library };

  const app = await startApp(createFakeServices({ storage: services.storage }));
  await app.commitChange(() => ({ ...records, savedRecipes: recipes }));

  for (const fileName of collectPhotoFileNames(recipes, records.editorDraft)) {
    await services.photoStorage.writeBytes(fileName, new TextEncoder().encode(`JPEG ${fileName}`));
  }
}

export async function createTestApp(
  testData: TestData = {},
  services: FakeServices = createFakeServices(),
): Promise<TestApp> {
  await seedServices(services, testData);
  return restartTestApp({ services });
}

/** Starts a new process on what `services` has persisted. */
export async function restartTestApp({ services }: Pick<TestApp, 'services'>): Promise<TestApp> {
  services.storage.restart();
  // Each process has its own AppServices object.
  return { ...(await startApp({ ...services })), services };
}
