import { CameraPermissionError } from '@domain/errors';
import type { PhotoPicker } from '@domain/ports/photo-picker';

import { chooseFiles } from './choose-files';

export const browserPhotoPicker: PhotoPicker = {
  async takePhoto(): Promise<string[]> {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state === 'denied') {
      throw new CameraPermissionError(`Camera permission state is ${state}`);
    }
    const files = await chooseFiles({ accept: 'image/*', capture: 'environment' });
    return files.map((file) => URL.createObjectURL(file));
  },

  async chooseFromLibrary(maxCount: number): Promise<string[]> {
    const files = await chooseFiles({ accept: 'image/*', multiple: true });
    return files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
  },

  // A browser keeps the page alive behind its file chooser, so no result is ever pending.
  getPendingUris(): Promise<string[]> {
    return Promise.resolve([]);
  },

  // A page cannot open the browser's settings.
  openPermissionSettings(): void {
    window.alert('Allow the camera in this site’s settings, beside the address bar.');
  },
};
