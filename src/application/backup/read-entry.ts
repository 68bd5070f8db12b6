import { InvalidBackupError } from '@domain/backup/backup-errors';
import type { ZipEntry } from '@domain/ports/zip-archiver';

export async function readEntryBytes(entry: ZipEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  await entry.extract((chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return bytes;
}

/** Decodes chunk by chunk, because Expo's TextDecoder is JavaScript and blocks on a long input. */
export async function readEntryText(
  entry: ZipEntry,
  onRead?: (byteCount: number) => void,
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];

  function decodeChunk(chunk: Uint8Array, options: { stream: boolean }): void {
    try {
      parts.push(decoder.decode(chunk, options));
    } catch (cause) {
      throw new InvalidBackupError('damaged', `${entry.path} is not UTF-8 text`, { cause });
    }
  }

  await entry.extract((chunk) => {
    decodeChunk(chunk, { stream: true });
    onRead?.(chunk.length);
  });
  decodeChunk(new Uint8Array(), { stream: false });
  return parts.join('');
}
