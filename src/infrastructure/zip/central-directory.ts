import { InvalidBackupError } from '@domain/backup/backup-errors';

import {
  CENTRAL_HEADER,
  DEFLATE_METHOD,
  ENCRYPTED_FLAG,
  END_RECORD,
  EXTRA_FIELD,
  LOCAL_HEADER,
  MAX_COMMENT_SIZE,
  STORE_METHOD,
  ZIP64_END_RECORD,
  ZIP64_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_PLACEHOLDER,
} from './zip-layout';

const ZIP_SIGNATURE = 'PK';

/** The byte arrays are views of the archive, not copies. */
export interface PackedEntry {
  path: string;
  byteCount: number;
  /** Signed, like the results of the crc-32 package. */
  crc32: number;
  isDeflated: boolean;
  localHeader: Uint8Array;
  packedBytes: Uint8Array;
}

/**
 * Locates the entries of an archive without touching their content. `JSZip.loadAsync` cannot do
 * this: it loops over every byte synchronously, for seconds on an archive of photos, and it does
 * not expose sizes or checksums. Throws `InvalidBackupError`.
 */
export function readCentralDirectory(archive: Uint8Array): PackedEntry[] {
  if (String.fromCharCode(...archive.subarray(0, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE) {
    throw new InvalidBackupError('not-zip', `The file does not start with "${ZIP_SIGNATURE}"`);
  }
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const entries: PackedEntry[] = [];
  try {
    let offset = findDirectoryOffset(view);
    while (view.getUint32(offset, true) === CENTRAL_HEADER.signature) {
      const { entry, nextOffset } = readCentralHeader(archive, view, offset);
      entries.push(entry);
      offset = nextOffset;
    }
  } catch (error) {
    throw error instanceof InvalidBackupError
      ? error
      : new InvalidBackupError('damaged', 'An offset is outside the archive', { cause: error });
  }
  return entries;
}

function readCentralHeader(
  archive: Uint8Array,
  view: DataView,
  offset: number,
): { entry: PackedEntry; nextOffset: number } {
  const nameOffset = offset + CENTRAL_HEADER.size;
  const extraOffset = nameOffset + view.getUint16(offset + CENTRAL_HEADER.nameSize, true);
  const commentOffset = extraOffset + view.getUint16(offset + CENTRAL_HEADER.extraSize, true);
  const nextOffset = commentOffset + view.getUint16(offset + CENTRAL_HEADER.commentSize, true);
  const name = new TextDecoder().decode(archive.subarray(nameOffset, extraOffset));

  const flags = view.getUint16(offset + CENTRAL_HEADER.flags, true);
  const method = view.getUint16(offset + CENTRAL_HEADER.method, true);
  if ((flags & ENCRYPTED_FLAG) !== 0) {
    throw new InvalidBackupError('unsupported-zip', `${name} is encrypted`);
  }
  if (method !== STORE_METHOD && method !== DEFLATE_METHOD) {
    throw new InvalidBackupError('unsupported-zip', `${name} has compression method ${method}`);
  }

  // The ZIP64 extra field holds one value for each placeholder, in the order of the calls below.
  let placeholderCount = 0;
  function readExtendedField(fieldOffset: number): number {
    const value = view.getUint32(offset + fieldOffset, true);
    return value === ZIP64_PLACEHOLDER
      ? readZip64Value(view, extraOffset, placeholderCount++)
      : value;
  }
  const byteCount = readExtendedField(CENTRAL_HEADER.unpackedSize);
  const packedSize = readExtendedField(CENTRAL_HEADER.packedSize);
  const localOffset = readExtendedField(CENTRAL_HEADER.localOffset);

  const contentOffset =
    localOffset +
    LOCAL_HEADER.size +
    view.getUint16(localOffset + LOCAL_HEADER.nameSize, true) +
    view.getUint16(localOffset + LOCAL_HEADER.extraSize, true);
  const entry = {
    // Windows PowerShell writes backslashes as separators.
    path: name.replaceAll('\\', '/'),
    byteCount,
    crc32: view.getInt32(offset + CENTRAL_HEADER.crc32, true),
    isDeflated: method === DEFLATE_METHOD,
    localHeader: archive.subarray(localOffset, contentOffset),
    packedBytes: archive.subarray(contentOffset, contentOffset + packedSize),
  };
  return { entry, nextOffset };
}

function findDirectoryOffset(view: DataView): number {
  const endOffset = findEndRecordOffset(view);
  const directoryOffset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  if (directoryOffset !== ZIP64_PLACEHOLDER) {
    return directoryOffset;
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  const zip64EndOffset = readUint64(view, locatorOffset + ZIP64_LOCATOR.endRecordOffset);
  return readUint64(view, zip64EndOffset + ZIP64_END_RECORD.directoryOffset);
}

function findEndRecordOffset(view: DataView): number {
  const maxOffset = view.byteLength - END_RECORD.size;
  const minOffset = Math.max(0, maxOffset - MAX_COMMENT_SIZE);
  for (let offset = maxOffset; offset >= minOffset; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) {
      return offset;
    }
  }
  throw new InvalidBackupError('damaged', 'The end of central directory record is missing');
}

function readZip64Value(view: DataView, extraOffset: number, index: number): number {
  let offset = extraOffset;
  while (view.getUint16(offset, true) !== ZIP64_FIELD_ID) {
    offset += EXTRA_FIELD.data + view.getUint16(offset + EXTRA_FIELD.dataSize, true);
  }
  return readUint64(view, offset + EXTRA_FIELD.data + index * 8);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
