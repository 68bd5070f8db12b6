import type { Library } from '@domain/recipes/library';
import type { Settings } from '@domain/settings/settings';

import type { ExportStorage } from './export-storage';
import type { FilePicker } from './file-picker';
import type { KeyValueStorage } from './key-value-storage';
import type { PdfRenderer } from './pdf-renderer';
import type { PhotoPicker } from './photo-picker';
import type { PhotoStorage } from './photo-storage';
import type { ShareService } from './share-service';
import type { ZipArchiver } from './zip-archiver';

/** The device capabilities that an entry point passes to the app. */
export interface AppServices {
  appVersion: string;
  storage: KeyValueStorage;
  photoStorage: PhotoStorage;
  photoPicker: PhotoPicker;
  exportStorage: ExportStorage;
  filePicker: FilePicker;
  pdfRenderer: PdfRenderer;
  shareService: ShareService;
  zipArchiver: ZipArchiver;
  loadLibrary(): Library;
  generateId(): string;
  /** Plays the timer chime and vibrates. */
  playTimerAlert(): void;
  /** Applies the Appearance setting to native views, such as the pickers and the share sheet. */
  setNativeColorScheme(colorScheme: Settings['colorScheme']): void;
}
