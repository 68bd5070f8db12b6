import type { ExportedFile, ExportStorage, WriteChunk } from '@domain/ports/export-storage';

const objectUrls = new Set<string>();

export function createExportedFile(
  fileName: string,
  mimeType: string,
  parts: BlobPart[],
): ExportedFile {
  const uri = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  objectUrls.add(uri);
  return { uri, fileName, mimeType };
}

export const browserExportStorage: ExportStorage = {
  async writeFile(
    fileName: string,
    mimeType: string,
    writeContent: (writeChunk: WriteChunk) => Promise<void>,
  ): Promise<ExportedFile> {
    const chunks: BlobPart[] = [];
    await writeContent((chunk) => {
      chunks.push(chunk.slice());
    });
    return createExportedFile(fileName, mimeType, chunks);
  },

  async removeAllFiles(): Promise<void> {
    for (const objectUrl of objectUrls) {
      URL.revokeObjectURL(objectUrl);
    }
    objectUrls.clear();
  },
};
