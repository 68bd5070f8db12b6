import type { ExportedFile } from './export-storage';

/** iOS takes the page margin from the renderer, and Android from the `@page` rule of the HTML. */
export const PDF_MARGIN_POINTS = 44;

export interface PdfRenderer {
  renderPdf(html: string, fileName: string): Promise<ExportedFile>;
  /**
   * Returns an embeddable data URI for a photo URI or the module id of a bundled image.
   * Rejects when the image is missing or unreadable.
   */
  createImageDataUri(source: string | number): Promise<string>;
}
