import { Directory, File, Paths } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';

import type { ImageSize, PhotoStorage } from '@domain/ports/photo-storage';

import { encodeImage } from './encode-image';
import { deleteIfExists, writeAtomically, writeChunks } from './file-operations';

// The iOS document path changes with app updates, so stored data holds only file names.
const photoDirectory = new Directory(Paths.document, 'photos');

export const devicePhotoStorage: PhotoStorage = {
  async importImage(sourceUri: string, fileName: string): Promise<ImageSize> {
    const { base64, width, height } = await encodeImage(sourceUri, SaveFormat.JPEG);
    await writeAtomically(new File(photoDirectory, fileName), (temporaryFile) => {
      temporaryFile.write(base64, { encoding: 'base64' });
    });
    // The picker never deletes its full-size copy, which still has the GPS data.
    if (sourceUri.startsWith(Paths.cache.uri)) {
      deleteIfExists(new File(sourceUri));
    }
    return { width, height };
  },

  getUri(fileName: string): string {
    return Paths.join(photoDirectory, fileName);
  },

  async readBytes(fileName: string): Promise<Uint8Array | null> {
    const file = new File(photoDirectory, fileName);
    return file.exists ? file.bytes() : null;
  },

  async getByteCount(fileName: string): Promise<number> {
    const file = new File(photoDirectory, fileName);
    return file.exists ? file.size : 0;
  },

  writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
    // On Android, File.write ignores a short write of a Uint8Array. A file handle does not.
    return writeAtomically(new File(photoDirectory, fileName), (temporaryFile) =>
      writeChunks(temporaryFile, (writeChunk) => {
        writeChunk(bytes);
      }),
    );
  },

  async remove(fileName: string): Promise<void> {
    deleteIfExists(new File(photoDirectory, fileName));
  },

  async listFileNames(): Promise<string[]> {
    return photoDirectory.exists ? photoDirectory.list().map((file) => file.name) : [];
  },
};
