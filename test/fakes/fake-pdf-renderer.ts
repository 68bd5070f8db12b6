import type { ExportedFile } from '@domain/ports/export-storage';
import type { PdfRenderer } from '@domain/ports/pdf-renderer';

export class FakePdfRenderer implements PdfRenderer {
  readonly renderedPdfs: { html: string; fileName: string }[] = [];
  /** `createImageDataUri` rejects for these sources. */
  readonly unreadableSources = new Set<string | number>();
  /** When set, `renderPdf` rejects with it. */
  renderError: Error | null = null;

  async renderPdf(html: string, fileName: string): Promise<ExportedFile> {
    if (this.renderError) {
      throw this.renderError;
    }
    this.renderedPdfs.push({ html, fileName });
    return { uri: `file:///exports/${fileName}`, fileName, mimeType: 'application/pdf' };
  }

  /** Encodes `source` itself, so that each source has a distinct result. */
  async createImageDataUri(source: string | number): Promise<string> {
    if (this.unreadableSources.has(source)) {
      throw new Error(`source ${source} is not a readable image`);
    }
    return `data:image/png;base64,${Buffer.from(JSON.stringify(source)).toString('base64')}`;
  }
}
