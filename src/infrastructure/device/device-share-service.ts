import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ExportedFile } from '@domain/ports/export-storage';
import type { ShareService } from '@domain/ports/share-service';

import { deleteIfExists, readChunks } from './file-operations';
import { detectFullDisk, hasErrorCode } from './native-errors';

/** `pickDirectoryAsync` rejects on cancellation, with these codes on Android and iOS. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/**
 * `File.copy` either refuses or first deletes a file of the same name, and it leaves a partial
 * file on failure. `createFile` lets Android's document provider choose an unused name.
 */
async function copyToDirectory(file: ExportedFile, directory: Directory): Promise<void> {
  const destination = directory.createFile(file.fileName, file.mimeType);
  try {
    await readChunks(new File(file.uri), (chunk) => {
      destination.write(chunk, { append: true });
    });
  } catch (error) {
    deleteIfExists(destination);
    throw error;
  }
}

export const deviceShareService: ShareService = {
  shareFile({ uri, mimeType }: ExportedFile): Promise<void> {
    // Android selects the receiving apps by mimeType.
    return shareAsync(uri, { mimeType });
  },

  async shareText(text: string): Promise<void> {
    await Share.share({ message: text });
  },

  async saveToDirectory(file: ExportedFile): Promise<boolean> {
    try {
      const directory = await Directory.pickDirectoryAsync();
      await detectFullDisk(() => copyToDirectory(file, directory));
      return true;
    } catch (error) {
      if (hasErrorCode(error, CANCELLATION_CODES)) {
        return false;
      }
      throw error;
    }
  },
};
