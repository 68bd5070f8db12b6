import type { TestData } from '@test/create-test-app';
import type { FakeServices } from '@test/fakes/fake-services';

import { pressButton } from './actions';
import { renderApp } from './render-app';

/** Launches the whole app on `testData` and opens Settings. */
export async function renderSettings(testData: TestData = {}): Promise<FakeServices> {
  const services = await renderApp(testData);
  await pressButton('Settings');
  return services;
}
