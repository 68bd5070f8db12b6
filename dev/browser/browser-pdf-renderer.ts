import { Asset } from 'expo-asset';

import type { ExportedFile } from '@domain/ports/export-storage';
import { PDF_MARGIN_POINTS, type PdfRenderer } from '@domain/ports/pdf-renderer';

import { createExportedFile } from './browser-export-storage';
import { drawImage } from './draw-image';

/** Gives the tab the width and margins of a Letter page. */
const SCREEN_STYLE = `<style media="screen">
  body { box-sizing: border-box; width: 8.5in; margin: auto; padding: ${PDF_MARGIN_POINTS}pt; }
</style>`;

/** A page cannot create a PDF file, so the result is the HTML, which the browser can print. */
export const browserPdfRenderer: PdfRenderer = {
  renderPdf(html: string, fileName: string): Promise<ExportedFile> {
    return Promise.resolve(createExportedFile(fileName, 'text/html', [html, SCREEN_STYLE]));
  },

  async createImageDataUri(source: string | number): Promise<string> {
    const canvas = await drawImage(Asset.fromModule(source).uri);
    return canvas.toDataURL();
  },
};
