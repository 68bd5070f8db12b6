import { act, configure, render, screen } from '@testing-library/react-native';

import { seedServices, type TestData } from '@test/create-test-app';
import { createFakeServices, type FakeServices } from '@test/fakes/fake-services';

import { App } from '../../src/app';

/** Longer than the search debounce and every transition, and shorter than a toast. */
const SETTLE_DURATION_MS = 300;

configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  jest.useFakeTimers();
});

/** Advances the fake clock, and lets the promises and renders that it causes finish. */
export function advanceTime(durationMs = SETTLE_DURATION_MS): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on the data that `services` has stored. */
export async function launchApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
}

/** Launches the whole app on `testData`, with an empty library by default. */
export async function renderApp(testData: TestData = {}): Promise<FakeServices> {
  const services = createFakeServices();
  await seedServices(services, testData);
  await launchApp(services);
  return services;
}

/** Kills the app and launches it again on what it persisted. */
export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  services.storage.restart();
  await launchApp(services);
}
