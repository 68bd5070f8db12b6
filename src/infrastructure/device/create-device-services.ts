import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { AppServices } from '@domain/ports/app-services';
import { jszipArchiver } from '@infrastructure/zip/jszip-archiver';

import { deviceExportStorage } from './device-export-storage';
import { deviceFilePicker } from './device-file-picker';
import { deviceKeyValueStorage } from './device-key-value-storage';
import { devicePdfRenderer } from './device-pdf-renderer';
import { devicePhotoPicker } from './device-photo-picker';
import { devicePhotoStorage } from './device-photo-storage';
import { deviceShareService } from './device-share-service';
import { loadLibrary } from './load-library';
import { playTimerAlert } from './timer-alert';

export function createDeviceServices(): AppServices {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    storage: deviceKeyValueStorage,
    photoStorage: devicePhotoStorage,
    photoPicker: devicePhotoPicker,
    exportStorage: deviceExportStorage,
    filePicker: deviceFilePicker,
    pdfRenderer: devicePdfRenderer,
    shareService: deviceShareService,
    zipArchiver: jszipArchiver,
    loadLibrary,
    generateId: randomUUID,
    playTimerAlert,
    setNativeColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
  };
}
