/** Each picker resolves to temporary image URIs, and to an empty array on cancellation. */
export interface PhotoPicker {
  /** Rejects with `CameraPermissionError` when camera access is denied. */
  takePhoto(): Promise<string[]>;
  chooseFromLibrary(maxCount: number): Promise<string[]>;
  /** Returns the result of a picker that outlived the app's previous Android activity. */
  getPendingUris(): Promise<string[]>;
  /** Opens the app's page in the system settings. */
  openPermissionSettings(): void;
}
