import { createStore, del, entries, get, keys, set } from 'idb-keyval';

import { PHOTO_JPEG_QUALITY, type ImageSize, type PhotoStorage } from '@domain/ports/photo-storage';

import { detectExceededQuota } from './detect-exceeded-quota';
import { drawImage } from './draw-image';

const JPEG_MIME_TYPE = 'image/jpeg';

/** Fails to decode, as the URI of a missing file does on a phone, but logs no failed request. */
const MISSING_PHOTO_URI = `data:${JPEG_MIME_TYPE};base64,`;

const store = createStore('brimful-photos', 'files');
const objectUrlsByFileName = new Map<string, string>();

async function storeBlob(fileName: string, blob: Blob): Promise<void> {
  await detectExceededQuota(set(fileName, blob, store));
  objectUrlsByFileName.set(fileName, URL.createObjectURL(blob));
}

const browserPhotoStorage: PhotoStorage = {
  async importImage(sourceUri: string, fileName: string): Promise<ImageSize> {
    const canvas = await drawImage(sourceUri);
    const response = await fetch(canvas.toDataURL(JPEG_MIME_TYPE, PHOTO_JPEG_QUALITY));
    await storeBlob(fileName, await response.blob());
    return { width: canvas.width, height: canvas.height };
  },

  getUri(fileName: string): string {
    return objectUrlsByFileName.get(fileName) ?? MISSING_PHOTO_URI;
  },

  async readBytes(fileName: string): Promise<Uint8Array | null> {
    const blob = await get<Blob>(fileName, store);
    return blob === undefined ? null : new Uint8Array(await blob.arrayBuffer());
  },

  async getByteCount(fileName: string): Promise<number> {
    return (await get<Blob>(fileName, store))?.size ?? 0;
  },

  writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
    return storeBlob(fileName, new Blob([bytes.slice()], { type: JPEG_MIME_TYPE }));
  },

  async remove(fileName: string): Promise<void> {
    await del(fileName, store);
    URL.revokeObjectURL(browserPhotoStorage.getUri(fileName));
    objectUrlsByFileName.delete(fileName);
  },

  listFileNames(): Promise<string[]> {
    return keys<string>(store);
  },
};

/** Creates the object URL of every stored photo first, because `getUri` is synchronous. */
export async function openBrowserPhotoStorage(): Promise<PhotoStorage> {
  for (const [fileName, blob] of await entries<string, Blob>(store)) {
    objectUrlsByFileName.set(fileName, URL.createObjectURL(blob));
  }
  return browserPhotoStorage;
}
