import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import { printToFileAsync, type FilePrintOptions, type FilePrintResult } from 'expo-print';

import type { ExportedFile } from '@domain/ports/export-storage';
import { PDF_MARGIN_POINTS, type PdfRenderer } from '@domain/ports/pdf-renderer';

import { exportDirectory } from './device-export-storage';
import { encodeImage } from './encode-image';
import { getPaperSize } from './paper-size';

const PRINT_TIMEOUT_MS = 30_000;

/** `printToFileAsync` never settles when its web view fails to finish loading. */
function printWithTimeout(options: FilePrintOptions): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`printToFileAsync exceeded the timeout of ${PRINT_TIMEOUT_MS} ms`));
    }, PRINT_TIMEOUT_MS);
    printToFileAsync(options)
      .finally(() => {
        clearTimeout(timeoutId);
      })
      .then(resolve, reject);
  });
}

async function getBundledFileUri(moduleId: number): Promise<string> {
  // In an Android release build, fromModule marks an image as downloaded and sets localUri to a
  // drawable name. A new Asset with the same fields copies the drawable to a file.
  const { name, type, hash, uri } = Asset.fromModule(moduleId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset ${name} has no localUri after downloadAsync`);
  }
  return localUri;
}

async function encodeDataUri(fileUri: string, format: SaveFormat): Promise<string> {
  const { base64 } = await encodeImage(fileUri, format);
  return `data:image/${format};base64,${base64}`;
}

export const devicePdfRenderer: PdfRenderer = {
  async renderPdf(html: string, fileName: string): Promise<ExportedFile> {
    const { uri } = await printWithTimeout({
      html,
      ...getPaperSize(new Intl.DateTimeFormat().resolvedOptions().locale),
      margins: {
        top: PDF_MARGIN_POINTS,
        right: PDF_MARGIN_POINTS,
        bottom: PDF_MARGIN_POINTS,
        left: PDF_MARGIN_POINTS,
      },
      // Android's web view otherwise scales the text by the system font size.
      textZoom: 100,
    });
    // The output has a random name, which the share sheet would show.
    const file = new File(exportDirectory, fileName);
    exportDirectory.create({ idempotent: true });
    await new File(uri).move(file, { overwrite: true });
    return { uri: file.uri, fileName, mimeType: 'application/pdf' };
  },

  async createImageDataUri(source: string | number): Promise<string> {
    if (typeof source === 'string') {
      return encodeDataUri(source, SaveFormat.JPEG);
    }
    // Bundled images are transparent WebP files, and printing WebP on iOS is unverified.
    return encodeDataUri(await getBundledFileUri(source), SaveFormat.PNG);
  },
};
