import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { CameraPermissionError } from '@domain/errors';

import { devicePhotoPicker as photoPicker } from './device-photo-picker';

jest.mock('expo-image-picker');

const imagePicker = jest.mocked(ImagePicker);

const PHOTO_URI = 'file:///cache/ImagePicker/photo.jpg';
const PICKED_RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: PHOTO_URI, width: 0, height: 0 }],
};

function mockCameraPermission(status: ImagePicker.PermissionStatus): void {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    status,
    granted: status === ImagePicker.PermissionStatus.GRANTED,
    canAskAgain: false,
    expires: 'never',
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockCameraPermission(ImagePicker.PermissionStatus.GRANTED);
  imagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

describe('takePhoto', () => {
  test('returns the URI of the photo', async () => {
    expect(await photoPicker.takePhoto()).toEqual([PHOTO_URI]);
  });

  test('returns no URI on cancellation', async () => {
    imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.takePhoto()).toEqual([]);
  });

  test('rejects when the camera permission is denied', async () => {
    mockCameraPermission(ImagePicker.PermissionStatus.DENIED);

    await expect(photoPicker.takePhoto()).rejects.toThrow(CameraPermissionError);
  });

  test('rejects when the storage permission of Android 7 to 9 is denied', async () => {
    imagePicker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('User rejected permissions'), {
        code: 'ERR_USER_REJECTED_PERMISSIONS',
      }),
    );

    await expect(photoPicker.takePhoto()).rejects.toThrow(CameraPermissionError);
  });

  test('rethrows any other camera error', async () => {
    const error = new Error('Failed to resolve activity');
    imagePicker.launchCameraAsync.mockRejectedValue(error);

    await expect(photoPicker.takePhoto()).rejects.toBe(error);
  });
});

describe('chooseFromLibrary', () => {
  test('returns the URIs of the selection', async () => {
    expect(await photoPicker.chooseFromLibrary(3)).toEqual([PHOTO_URI]);
  });

  test('limits the selection to maxCount', async () => {
    await photoPicker.chooseFromLibrary(3);

    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  test('does not open the picker when maxCount is 0', async () => {
    await photoPicker.chooseFromLibrary(0);

    expect(imagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('requests no library permission', async () => {
    await photoPicker.chooseFromLibrary(3);

    expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });
});

test.each([
  { description: 'a pending photo', result: PICKED_RESULT, expectedUris: [PHOTO_URI] },
  { description: 'a pending error', result: { code: 'ERR', message: 'Failed' }, expectedUris: [] },
  { description: 'no pending result', result: null, expectedUris: [] },
])('getPendingUris returns $expectedUris for $description', async ({ result, expectedUris }) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingUris()).toEqual(expectedUris);
});

test('openPermissionSettings opens the system settings of the app', () => {
  const openSettingsSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  photoPicker.openPermissionSettings();

  expect(openSettingsSpy).toHaveBeenCalledTimes(1);
});
