import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '@domain/errors';
import { ImageManipulator, unreleasedObjects } from '@test/fakes/fake-image-manipulator';
import {
  ANDROID_DISK_FULL_ERROR,
  createCacheFile,
  failNextFileHandle,
  listAllFileNames,
  resetFileSystem,
} from '@test/fakes/mock-file-system';

import { devicePhotoStorage as photoStorage } from './device-photo-storage';

jest.mock('expo-image-manipulator', () =>
  jest.requireActual<object>('@test/fakes/fake-image-manipulator'),
);

const BYTES = Uint8Array.of(255, 216, 255);

function createPickedImage(width = 4000, height = 3000): string {
  return createCacheFile(`${width}x${height}.heic`, JSON.stringify({ width, height })).uri;
}

afterEach(resetFileSystem);

describe('importImage', () => {
  test.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [2000, 2000, 1600, 1600],
    [1600, 900, 1600, 900],
    [640, 480, 640, 480],
  ])('stores a %i × %i image at %i × %i', async (sourceWidth, sourceHeight, width, height) => {
    const sourceUri = createPickedImage(sourceWidth, sourceHeight);

    expect(await photoStorage.importImage(sourceUri, 'photo.jpg')).toEqual({ width, height });
  });

  test('re-encodes even a small image as a JPEG at quality 0.8', async () => {
    await photoStorage.importImage(createPickedImage(640, 480), 'photo.jpg');

    const storedFile = new File(photoStorage.getUri('photo.jpg'));
    expect(await storedFile.json()).toMatchObject({ format: 'jpeg', compress: 0.8 });
  });

  test('leaves no copy of the image in the cache', async () => {
    await photoStorage.importImage(createPickedImage(), 'photo.jpg');

    expect(listAllFileNames(Paths.cache)).toEqual([]);
  });

  test('keeps a source file that is outside the cache', async () => {
    const sourceFile = new File(createPickedImage());
    await sourceFile.move(Paths.document);

    await photoStorage.importImage(sourceFile.uri, 'photo.jpg');

    expect(sourceFile.exists).toBe(true);
  });

  test('decodes concurrent imports one at a time', async () => {
    const { manipulate } = ImageManipulator;
    const unreleasedCounts: number[] = [];
    jest.spyOn(ImageManipulator, 'manipulate').mockImplementation((sourceUri) => {
      unreleasedCounts.push(unreleasedObjects.size);
      return manipulate(sourceUri);
    });

    await Promise.all([
      photoStorage.importImage(createPickedImage(4000, 3000), 'first.jpg'),
      photoStorage.importImage(createPickedImage(3000, 4000), 'second.jpg'),
    ]);

    expect(unreleasedCounts).toEqual([0, 0]);
  });

  test('releases native memory when the image is unreadable', async () => {
    const { uri } = createCacheFile('damaged.jpg', 'not an image');

    await expect(photoStorage.importImage(uri, 'photo.jpg')).rejects.toThrow();

    expect(unreleasedObjects.size).toBe(0);
  });

  test('reports a full disk', async () => {
    const sourceUri = createPickedImage();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw ANDROID_DISK_FULL_ERROR;
    });

    await expect(photoStorage.importImage(sourceUri, 'photo.jpg')).rejects.toThrow(
      StorageFullError,
    );
  });
});

test('reads the bytes that it wrote', async () => {
  await photoStorage.writeBytes('photo.jpg', BYTES);

  expect(await photoStorage.readBytes('photo.jpg')).toEqual(BYTES);
});

test('reads null for a missing file', async () => {
  expect(await photoStorage.readBytes('missing.jpg')).toBeNull();
});

test('returns the byte count of a stored file', async () => {
  await photoStorage.writeBytes('photo.jpg', BYTES);

  expect(await photoStorage.getByteCount('photo.jpg')).toBe(BYTES.length);
});

test('returns a byte count of 0 for a missing file', async () => {
  expect(await photoStorage.getByteCount('missing.jpg')).toBe(0);
});

test('stores photos in the document directory', async () => {
  await photoStorage.writeBytes('photo.jpg', BYTES);

  expect(listAllFileNames(Paths.document)).toEqual(['photo.jpg']);
});

test('leaves no partial file when the disk fills during a write', async () => {
  failNextFileHandle(ANDROID_DISK_FULL_ERROR);

  await expect(photoStorage.writeBytes('photo.jpg', BYTES)).rejects.toThrow(StorageFullError);

  expect(listAllFileNames(Paths.document)).toEqual([]);
});

test('lists no files before the photo directory exists', async () => {
  expect(await photoStorage.listFileNames()).toEqual([]);
});

test('removes only the named file', async () => {
  await photoStorage.writeBytes('kept.jpg', BYTES);
  await photoStorage.writeBytes('removed.jpg', BYTES);

  await photoStorage.remove('removed.jpg');

  expect(await photoStorage.listFileNames()).toEqual(['kept.jpg']);
});

test('ignores the removal of a missing file', async () => {
  await expect(photoStorage.remove('missing.jpg')).resolves.toBeUndefined();
});
