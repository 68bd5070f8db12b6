import { screen } from '@testing-library/react-native';

import { convertRecipeToFormValues } from '@domain/editor/form-values';
import { buildPersonalRecipe, buildPhoto } from '@test/builders';
import { performSystemBack, pressButton } from '@test/screens/actions';
import { readStoredRecipes } from '@test/screens/queries';
import { renderApp } from '@test/screens/render-app';
import { renderEditor } from '@test/screens/render-screens';

const LIBRARY_URIS = ['a', 'b', 'c', 'd'].map((name) => `file:///library/${name}.jpg`);

const [firstPhoto, secondPhoto] = [buildPhoto(), buildPhoto()];
const recipe = buildPersonalRecipe({ photos: [firstPhoto, secondPhoto] });

function countPhotos(): number {
  return screen.queryAllByLabelText(/^(Cover photo|Photo \d)$/).length;
}

test('stops at five photos, also when the picker ignores its limit', async () => {
  const { photoPicker } = await renderEditor(recipe);
  photoPicker.chooseFromLibrary = async () => LIBRARY_URIS;

  await pressButton('Choose from library');

  expect(countPhotos()).toBe(5);
  expect(screen.getByText('A recipe holds up to 5 photos')).toBeOnTheScreen();
});

test('disables both photo sources at five photos', async () => {
  const { photoPicker } = await renderEditor(recipe);
  photoPicker.libraryUris = LIBRARY_URIS;

  await pressButton('Choose from library');

  expect(screen.getByLabelText('Take photo')).toBeDisabled();
  expect(screen.getByLabelText('Choose from library')).toBeDisabled();
});

test('saves the chosen cover as the first photo', async () => {
  const services = await renderEditor(recipe);

  await pressButton('Photo 2');
  await pressButton('Make cover photo');
  await pressButton('Save');

  expect(await readStoredRecipes(services)).toMatchObject([{ photos: [secondPhoto, firstPhoto] }]);
});

test('Save deletes the file of a removed photo and keeps the file of a new one', async () => {
  const { photoStorage } = await renderEditor(recipe);
  await pressButton('Take photo');
  const [, , newFileName] = await photoStorage.listFileNames();
  await pressButton('Cover photo');
  await pressButton('Remove photo');

  await pressButton('Save');

  expect(await photoStorage.listFileNames()).toStrictEqual([secondPhoto.fileName, newFileName]);
  expect(screen.getByLabelText('Open photo 1 of 2')).toBeOnTheScreen();
});

test('Discard keeps the file of a removed photo and deletes the file of a new one', async () => {
  const { photoStorage } = await renderEditor(recipe);
  await pressButton('Cover photo');
  await pressButton('Remove photo');
  await pressButton('Take photo');
  expect(photoStorage.files.size).toBe(3);

  await performSystemBack();
  await pressButton('Discard');

  expect(await photoStorage.listFileNames()).toEqual([firstPhoto.fileName, secondPhoto.fileName]);
});

test('reports an unreadable image and adds the others', async () => {
  const { photoPicker, photoStorage } = await renderEditor(buildPersonalRecipe());
  photoPicker.libraryUris = LIBRARY_URIS;
  photoStorage.unreadableUris.add('file:///library/b.jpg');

  await pressButton('Choose from library');

  expect(screen.getByText('Couldn’t add the photo')).toBeOnTheScreen();
  expect(countPhotos()).toBe(3);
});

test('opens the system settings after the camera was denied', async () => {
  const { photoPicker } = await renderEditor(recipe);
  photoPicker.isCameraDenied = true;
  await pressButton('Take photo');

  await pressButton('Open Settings');

  expect(photoPicker.hasOpenedSettings).toBe(true);
});

describe('Save is disabled during the import of', () => {
  test('a new photo', async () => {
    const { photoStorage } = await renderEditor(recipe);
    photoStorage.importImage = () => new Promise(() => {});

    await pressButton('Take photo');

    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('the photo that was taken before a restart', async () => {
    const values = convertRecipeToFormValues(recipe);
    const { photoPicker, photoStorage } = await renderApp({
      editorDraft: { baseRecipe: null, values },
    });
    photoPicker.pendingUris = ['file:///camera/photo.jpg'];
    photoStorage.importImage = () => new Promise(() => {});

    await pressButton('Continue editing');

    expect(screen.getByLabelText('Save')).toBeDisabled();
  });
});
