export interface ExportedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export type WriteChunk = (chunk: Uint8Array) => void;

/** The temporary directory of files that are handed to other apps. */
export interface ExportStorage {
  /**
   * Streams the chunks of `writeContent` to a temporary file and then moves it to `fileName`.
   * Leaves no file on failure, and rejects with `StorageFullError` when the disk is full.
   */
  writeFile(
    fileName: string,
    mimeType: string,
    writeContent: (writeChunk: WriteChunk) => Promise<void>,
  ): Promise<ExportedFile>;
  /** Call at launch only: an Android app can still be reading a file after the share sheet closes. */
  removeAllFiles(): Promise<void>;
}
