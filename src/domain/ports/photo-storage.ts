export interface ImageSize {
  width: number;
  height: number;
}

/** The private photo directory. Writes reject with `StorageFullError` when the disk is full. */
export interface PhotoStorage {
  /** Stores the image at `sourceUri` as an upright, size-limited JPEG and returns its size. */
  importImage(sourceUri: string, fileName: string): Promise<ImageSize>;
  getUri(fileName: string): string;
  /** Resolves to null when the file does not exist. */
  readBytes(fileName: string): Promise<Uint8Array | null>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}
