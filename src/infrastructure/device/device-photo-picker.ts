import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { CameraPermissionError } from '@domain/errors';
import type { PhotoPicker } from '@domain/ports/photo-picker';

import { hasErrorCode } from './native-errors';

function getUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export const devicePhotoPicker: PhotoPicker = {
  async takePhoto(): Promise<string[]> {
    // On iOS, launchCameraAsync rejects instead of requesting the permission.
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) {
      throw new CameraPermissionError(`Camera permission status is ${permission.status}`);
    }
    try {
      return getUris(await launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      // On Android 7 to 9, launchCameraAsync also requests WRITE_EXTERNAL_STORAGE.
      if (hasErrorCode(error, ['ERR_USER_REJECTED_PERMISSIONS'])) {
        throw new CameraPermissionError('WRITE_EXTERNAL_STORAGE is denied', { cause: error });
      }
      throw error;
    }
  },

  async chooseFromLibrary(maxCount: number): Promise<string[]> {
    // selectionLimit 0 means unlimited.
    if (maxCount < 1) {
      return [];
    }
    // The system picker needs no permission, so it also works with limited or denied access.
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return getUris(result);
  },

  async getPendingUris(): Promise<string[]> {
    const result = await getPendingResultAsync();
    return result !== null && 'canceled' in result ? getUris(result) : [];
  },

  openPermissionSettings(): void {
    void Linking.openSettings();
  },
};
