import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { FilePicker, PickedFile } from '@domain/ports/file-picker';

import { deleteIfExists, readChunks } from './file-operations';
import { detectFullDisk } from './native-errors';

async function readDocument(uri: string): Promise<Uint8Array> {
  // A file handle needs a seekable file, which an Android document provider may not offer.
  const localCopy = new File(Paths.cache, 'picked-document');
  try {
    await detectFullDisk(() => new File(uri).copy(localCopy, { overwrite: true }));
    const bytes = new Uint8Array(localCopy.size);
    await readChunks(localCopy, (chunk, offset) => {
      bytes.set(chunk, offset);
    });
    return bytes;
  } finally {
    deleteIfExists(localCopy);
  }
}

export const deviceFilePicker: FilePicker = {
  async pickFile(): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({
      // Providers disagree on the MIME type of a zip file, so the caller validates the content.
      type: '*/*',
      // The picker's own copy runs on Android's UI thread.
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }
    if (typeof asset.size === 'number') {
      return { byteCount: asset.size, readBytes: () => readDocument(asset.uri) };
    }
    // An Android provider may not know the size of a document before it is read.
    const bytes = await readDocument(asset.uri);
    return { byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
  },
};
