import { Directory, File, Paths } from 'expo-file-system';

import type { ExportedFile, ExportStorage, WriteChunk } from '@domain/ports/export-storage';

import { deleteIfExists, writeAtomically, writeChunks } from './file-operations';

export const exportDirectory = new Directory(Paths.cache, 'exports');

export const deviceExportStorage: ExportStorage = {
  async writeFile(
    fileName: string,
    mimeType: string,
    writeContent: (writeChunk: WriteChunk) => Promise<void>,
  ): Promise<ExportedFile> {
    const file = new File(exportDirectory, fileName);
    await writeAtomically(file, (temporaryFile) => writeChunks(temporaryFile, writeContent));
    return { uri: file.uri, fileName, mimeType };
  },

  async removeAllFiles(): Promise<void> {
    deleteIfExists(exportDirectory);
  },
};
