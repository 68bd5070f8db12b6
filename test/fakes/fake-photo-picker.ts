import { CameraPermissionError } from '@domain/errors';
import type { PhotoPicker } from '@domain/ports/photo-picker';

export class FakePhotoPicker implements PhotoPicker {
  /** The result of `takePhoto`. Empty is a cancellation. */
  cameraUris = ['file:///camera/photo.jpg'];
  /** The selection of `chooseFromLibrary`, before `maxCount` limits it. Empty is a cancellation. */
  libraryUris = ['file:///library/photo.jpg'];
  /** The result of the next `getPendingUris` call. */
  pendingUris: string[] = [];
  isCameraDenied = false;
  hasOpenedSettings = false;

  async takePhoto(): Promise<string[]> {
    if (this.isCameraDenied) {
      throw new CameraPermissionError('Camera permission status is denied');
    }
    return this.cameraUris;
  }

  async chooseFromLibrary(maxCount: number): Promise<string[]> {
    return this.libraryUris.slice(0, maxCount);
  }

  async getPendingUris(): Promise<string[]> {
    const uris = this.pendingUris;
    this.pendingUris = [];
    return uris;
  }

  openPermissionSettings(): void {
    this.hasOpenedSettings = true;
  }
}
