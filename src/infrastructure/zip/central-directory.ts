import { InvalidBackupError } from '@domain/backup/backup-errors';

// Sizes and field offsets of the ZIP format's records, in bytes.
const END_RECORD = { signature: 0x06054b50, size: 22, directoryOffset: 16, maxCommentSize: 0xffff };
const ZIP64_LOCATOR = { size: 20, endRecordOffset: 8 };
const ZIP64_END_RECORD = { directoryOffset: 48 };
const EXTRA_FIELD = { zip64Id: 1, dataSize: 2, data: 4 };
const FILE_HEADER = {
  signature: 0x02014b50,
  size: 46,
  flags: 8,
  method: 10,
  crc32: 16,
  unpackedSize: 24,
  nameSize: 28,
  extraSize: 30,
  commentSize: 32,
};

const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

export interface FileHeader {
  byteCount: number;
  /** Signed, like the results of the crc-32 package. */
  crc32: number;
  isSupported: boolean;
}

/**
 * Returns the header of each entry, in directory order. jszip has no public access to sizes and
 * checksums, and its `checkCRC32` option unpacks the whole archive with no size limit or pause.
 */
export function readFileHeaders(archiveBytes: Uint8Array): FileHeader[] {
  const view = new DataView(archiveBytes.buffer, archiveBytes.byteOffset, archiveBytes.byteLength);
  const headers: FileHeader[] = [];
  let offset = findDirectoryOffset(view);
  while (view.getUint32(offset, true) === FILE_HEADER.signature) {
    const isEncrypted = (view.getUint16(offset + FILE_HEADER.flags, true) & ENCRYPTED_FLAG) !== 0;
    const method = view.getUint16(offset + FILE_HEADER.method, true);
    const size = view.getUint32(offset + FILE_HEADER.unpackedSize, true);
    const nameSize = view.getUint16(offset + FILE_HEADER.nameSize, true);
    const extraSize = view.getUint16(offset + FILE_HEADER.extraSize, true);
    const commentSize = view.getUint16(offset + FILE_HEADER.commentSize, true);
    const extraOffset = offset + FILE_HEADER.size + nameSize;
    headers.push({
      byteCount: size === ZIP64_PLACEHOLDER ? readZip64Size(view, extraOffset) : size,
      crc32: view.getInt32(offset + FILE_HEADER.crc32, true),
      isSupported: !isEncrypted && (method === STORE_METHOD || method === DEFLATE_METHOD),
    });
    offset = extraOffset + extraSize + commentSize;
  }
  return headers;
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
  const minOffset = Math.max(0, maxOffset - END_RECORD.maxCommentSize);
  for (let offset = maxOffset; offset >= minOffset; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) {
      return offset;
    }
  }
  throw new InvalidBackupError('damaged', 'The end of central directory record is missing');
}

function readZip64Size(view: DataView, extraOffset: number): number {
  let offset = extraOffset;
  while (view.getUint16(offset, true) !== EXTRA_FIELD.zip64Id) {
    offset += EXTRA_FIELD.data + view.getUint16(offset + EXTRA_FIELD.dataSize, true);
  }
  return readUint64(view, offset + EXTRA_FIELD.data);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
