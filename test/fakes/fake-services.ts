import type { AppServices } from '@domain/ports/app-services';
import type { Library } from '@domain/recipes/library';
import { jszipArchiver } from '@infrastructure/zip/jszip-archiver';

import { FakeExportStorage } from './fake-export-storage';
import { FakeFilePicker } from './fake-file-picker';
import { FakeKeyValueStorage } from './fake-key-value-storage';
import { FakePdfRenderer } from './fake-pdf-renderer';
import { FakePhotoPicker } from './fake-photo-picker';
import { FakePhotoStorage } from './fake-photo-storage';
import { FakeShareService } from './fake-share-service';

export interface FakeServices extends AppServices {
  storage: FakeKeyValueStorage;
  photoStorage: FakePhotoStorage;
  photoPicker: FakePhotoPicker;
  exportStorage: FakeExportStorage;
  filePicker: FakeFilePicker;
  pdfRenderer: FakePdfRenderer;
  shareService: FakeShareService;
  /** The result of `loadLibrary`, which throws when this is null. */
  library: Library | null;
  timerAlertCount: number;
  nativeColorScheme: string;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  let idCount = 0;
  const services: FakeServices = {
    appVersion: '1.0.0',
    storage: new FakeKeyValueStorage(),
    photoStorage: new FakePhotoStorage(),
    photoPicker: new FakePhotoPicker(),
    exportStorage: new FakeExportStorage(),
    filePicker: new FakeFilePicker(),
    pdfRenderer: new FakePdfRenderer(),
    shareService: new FakeShareService(),
    zipArchiver: jszipArchiver,
    library: { updatedAt: '2026-06-01T12:00:00.000Z', recipes: [], ingredients: [] },
    timerAlertCount: 0,
    nativeColorScheme: 'system',
    loadLibrary(): Library {
      if (services.library === null) {
        throw new Error('services.library is null');
      }
      return services.library;
    },
    generateId(): string {
      idCount += 1;
      return `id-${idCount}`;
    },
    playTimerAlert(): void {
      services.timerAlertCount += 1;
    },
    setNativeColorScheme(colorScheme): void {
      services.nativeColorScheme = colorScheme;
    },
    ...overrides,
  };
  return services;
}
