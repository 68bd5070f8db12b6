/** The maximum length of a stored photo's long edge, in pixels. */
export const MAX_PHOTO_EDGE_LENGTH = 1600;

export const PHOTO_JPEG_QUALITY = 0.8;

export interface ImageSize {
  width: number;
  height: number;
}

/** The private photo directory. Writes reject with `StorageFullError` when the disk is full. */
export interface PhotoStorage {
  /**
   * Stores the image at `sourceUri` as an upright, size-limited JPEG and returns its size.
   * A temporary URI from `PhotoPicker` is invalid after a successful import.
   */
  importImage(sourceUri: string, fileName: string): Promise<ImageSize>;
  getUri(fileName: string): string;
  /** Resolves to null when the file does not exist. */
  readBytes(fileName: string): Promise<Uint8Array | null>;
  /** Resolves to 0 when the file does not exist. */
  getByteCount(fileName: string): Promise<number>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}
