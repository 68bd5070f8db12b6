import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { getSlotKey } from '@application/storage/shards';
import { buildCollection, buildPersonalRecipe, buildPhoto } from '@test/builders';
import { seedServices } from '@test/create-test-app';
import { createFakeServices, type FakeServices } from '@test/fakes/fake-services';
import { openTab, pressButton } from '@test/screens/actions';
import { listRecipeNames } from '@test/screens/queries';
import { advanceTime, launchApp, renderApp, restartApp } from '@test/screens/render-app';

jest.mock('expo-splash-screen');
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));

const DAMAGE_NOTICE = 'Some data couldn’t be read';

async function createSeededServices(): Promise<FakeServices> {
  const services = createFakeServices();
  await seedServices(services, {
    recipes: [buildPersonalRecipe({ name: 'Porch Lemonade' })],
    collections: [buildCollection()],
  });
  return services;
}

beforeEach(() => {
  jest.mocked(SplashScreen.hide).mockClear();
  jest.mocked(useFonts).mockReturnValue([true, null]);
});

describe('the splash screen', () => {
  test('stays until the stored data is read', async () => {
    const readDurationMs = 5000;
    const services = createFakeServices();
    jest
      .spyOn(services.storage, 'get')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, readDurationMs, null)));

    await launchApp(services);
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    await advanceTime(readDurationMs);

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  test('stays while the fonts are loading', async () => {
    jest.mocked(useFonts).mockReturnValue([false, null]);

    await renderApp();

    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('hides when the fonts fail to load', async () => {
    jest.mocked(useFonts).mockReturnValue([false, new Error('The font file is unreadable')]);

    await renderApp();

    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(screen.getByRole('heading', { name: 'Browse' })).toBeOnTheScreen();
  });
});

describe('a storage read error', () => {
  async function launchWithReadError(): Promise<FakeServices> {
    const services = await createSeededServices();
    services.storage.readError = new Error('The database is locked');
    await launchApp(services);
    return services;
  }

  test('replaces the splash screen with an error', async () => {
    await launchWithReadError();

    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(screen.getByText('Couldn’t open your recipes')).toBeOnTheScreen();
  });

  test('loses no recipe once Retry succeeds', async () => {
    const { storage } = await launchWithReadError();
    storage.readError = null;

    await pressButton('Retry');

    await openTab('My Recipes');
    expect(listRecipeNames()).toEqual(['Porch Lemonade']);
  });
});

test('reports damaged storage only at the launch that finds it', async () => {
  const services = await createSeededServices();
  await services.storage.set(getSlotKey('collections', 'a'), '[');

  await launchApp(services);
  expect(screen.getByText(DAMAGE_NOTICE)).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.queryByText(DAMAGE_NOTICE)).toBeNull();
  await restartApp(services);

  expect(screen.queryByText(DAMAGE_NOTICE)).toBeNull();
});

test('recovers from a render error with Retry', async () => {
  const { photoStorage } = await renderApp({
    recipes: [buildPersonalRecipe({ photos: [buildPhoto()] })],
  });
  photoStorage.getUri = () => {
    throw new Error('The photo directory is unavailable');
  };
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await openTab('My Recipes');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Browse' })).toBeOnTheScreen();
});
