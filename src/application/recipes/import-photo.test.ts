import { StorageFullError } from '@domain/errors';
import { createTestApp } from '@test/create-test-app';

import { importPhoto } from './import-photo';

const SOURCE_URI = 'file:///library/photo.heic';

test('returns the name and the size of the stored JPEG', async () => {
  const app = await createTestApp();

  const photo = await importPhoto(app, SOURCE_URI);

  expect(photo).toMatchObject({ fileName: `${photo.id}.jpg`, width: 1600, height: 1200 });
});

test('stores each import of the same image in its own file', async () => {
  const app = await createTestApp();

  const photos = [await importPhoto(app, SOURCE_URI), await importPhoto(app, SOURCE_URI)];

  expect(await app.services.photoStorage.listFileNames()).toEqual(
    photos.map((photo) => photo.fileName),
  );
});

test('rejects when the disk is full', async () => {
  const app = await createTestApp();
  app.services.photoStorage.remainingWriteCount = 0;

  await expect(importPhoto(app, SOURCE_URI)).rejects.toThrow(StorageFullError);
});
