import type { ExportedFile } from './export-storage';

export interface PdfRenderer {
  renderPdf(html: string, fileName: string): Promise<ExportedFile>;
  /** Returns an embeddable data URI for a photo URI or the module id of a bundled image. */
  createImageDataUri(source: string | number): Promise<string>;
}
