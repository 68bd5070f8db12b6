import type { PackedEntry } from './central-directory';
import { CENTRAL_HEADER, DEFLATE_METHOD, END_RECORD } from './zip-layout';

/** Returns an archive of only the deflated `entry`, which jszip can load without a long pause. */
export function createSingleEntryArchive(entry: PackedEntry): Uint8Array {
  const { localHeader, packedBytes } = entry;
  const headerOffset = localHeader.length + packedBytes.length;
  const endOffset = headerOffset + CENTRAL_HEADER.size;
  const archive = new Uint8Array(endOffset + END_RECORD.size);
  archive.set(localHeader);
  archive.set(packedBytes, localHeader.length);

  const view = new DataView(archive.buffer);
  view.setUint32(headerOffset, CENTRAL_HEADER.signature, true);
  view.setUint16(headerOffset + CENTRAL_HEADER.method, DEFLATE_METHOD, true);
  view.setUint32(headerOffset + CENTRAL_HEADER.packedSize, packedBytes.length, true);
  view.setUint32(headerOffset + CENTRAL_HEADER.unpackedSize, entry.byteCount, true);

  view.setUint32(endOffset, END_RECORD.signature, true);
  view.setUint16(endOffset + END_RECORD.entryCount, 1, true);
  view.setUint32(endOffset + END_RECORD.directorySize, CENTRAL_HEADER.size, true);
  view.setUint32(endOffset + END_RECORD.directoryOffset, headerOffset, true);
  return archive;
}
