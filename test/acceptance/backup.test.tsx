import { screen } from '@testing-library/react-native';
import JSZip from 'jszip';

import { buildCollection, buildFavorite, buildPersonalRecipe, buildPhoto } from '@test/builders';
import type { FakeServices } from '@test/fakes/fake-services';
import { chooseOption, openTab, pressButton } from '@test/screens/actions';
import { listRecipeNames } from '@test/screens/queries';
import { renderApp } from '@test/screens/render-app';

const collection = buildCollection({ name: 'Summer party' });
const recipes = ['Agua Fresca', 'Berry Fizz', 'Cold Brew'].map((name) =>
  buildPersonalRecipe({ name, photos: [buildPhoto()], collectionIds: [collection.id] }),
);
const favorites = recipes.slice(0, 1).map((recipe) => buildFavorite(recipe));

let foreignZipBytes: Uint8Array;

beforeAll(async () => {
  foreignZipBytes = await new JSZip()
    .file('notes.txt', 'Not a backup')
    .generateAsync({ type: 'uint8array' });
});

function listPhotoContents({ photoStorage }: FakeServices): Set<Uint8Array> {
  return new Set(photoStorage.files.values());
}

test('check 10: a backup restores recipes, photos, collections and favorites', async () => {
  const oldDevice = await renderApp({ recipes, collections: [collection], favorites });
  await pressButton('Settings');
  await pressButton('Back up');
  await screen.findByText('Your backup is ready');
  const [backupBytes = null] = oldDevice.exportStorage.files.values();
  screen.unmount();

  const newDevice = await renderApp();
  newDevice.filePicker.bytes = backupBytes;
  await pressButton('Settings');
  await pressButton('Restore');
  await pressButton('Replace all');
  await pressButton('Done');
  await pressButton('Back');

  await openTab('My Recipes');
  expect(listRecipeNames()).toEqual(['Agua Fresca', 'Berry Fizz', 'Cold Brew']);
  await chooseOption('Collections');
  expect(screen.getByRole('button', { name: 'Summer party, 3 recipes' })).toBeOnTheScreen();
  await openTab('Favorites');
  expect(listRecipeNames()).toEqual(['Agua Fresca']);
  expect(listPhotoContents(newDevice)).toEqual(listPhotoContents(oldDevice));
});

test('check 11: a zip that is not a backup is rejected and changes nothing', async () => {
  const { filePicker, storage } = await renderApp({ recipes, collections: [collection] });
  const storedEntries = storage.getPersistedEntries();
  filePicker.bytes = foreignZipBytes;
  await pressButton('Settings');

  await pressButton('Restore');

  expect(await screen.findByText("This isn't a valid backup")).toBeOnTheScreen();
  expect(storage.getPersistedEntries()).toEqual(storedEntries);
});
