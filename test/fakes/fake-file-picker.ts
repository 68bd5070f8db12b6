import type { FilePicker, PickedFile } from '@domain/ports/file-picker';

export class FakeFilePicker implements FilePicker {
  /** The content of the file that the user picks. Null is a cancellation. */
  bytes: Uint8Array | null = null;
  /** When set, it is reported in place of the length of `bytes`. */
  byteCount: number | null = null;
  /** When set, `readBytes` rejects with it. */
  readError: Error | null = null;

  async pickFile(): Promise<PickedFile | null> {
    const { bytes, byteCount, readError } = this;
    if (bytes === null) {
      return null;
    }
    return {
      byteCount: byteCount ?? bytes.length,
      readBytes: () => (readError ? Promise.reject(readError) : Promise.resolve(bytes)),
    };
  }
}
