export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null on cancellation. */
  pickFile(): Promise<PickedFile | null>;
}
