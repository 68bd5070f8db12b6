import { randomUUID } from 'expo-crypto';

import type { AppServices } from '@domain/ports/app-services';
import type { Library } from '@domain/recipes/library';
import { loadLibrary } from '@infrastructure/device/load-library';
import { playTimerAlert } from '@infrastructure/device/timer-alert';
import { jszipArchiver } from '@infrastructure/zip/jszip-archiver';

import { browserExportStorage } from './browser-export-storage';
import { browserFilePicker } from './browser-file-picker';
import { browserKeyValueStorage } from './browser-key-value-storage';
import { browserPdfRenderer } from './browser-pdf-renderer';
import { browserPhotoPicker } from './browser-photo-picker';
import { openBrowserPhotoStorage } from './browser-photo-storage';
import { browserShareService } from './browser-share-service';
import { version } from '../../package.json';

/** A bundled file cannot fail to load in a browser, so `?library=error` shows that state. */
function loadBrowserLibrary(): Library {
  if (new URLSearchParams(window.location.search).get('library') === 'error') {
    throw new Error('The query parameter library is "error"');
  }
  return loadLibrary();
}

export async function createBrowserServices(): Promise<AppServices> {
  return {
    appVersion: version,
    storage: browserKeyValueStorage,
    photoStorage: await openBrowserPhotoStorage(),
    photoPicker: browserPhotoPicker,
    exportStorage: browserExportStorage,
    filePicker: browserFilePicker,
    pdfRenderer: browserPdfRenderer,
    shareService: browserShareService,
    zipArchiver: jszipArchiver,
    loadLibrary: loadBrowserLibrary,
    generateId: randomUUID,
    playTimerAlert,
    setNativeColorScheme: (colorScheme) => {
      document.documentElement.style.colorScheme =
        colorScheme === 'system' ? 'light dark' : colorScheme;
    },
  };
}
