// The signatures, sizes and field offsets of the ZIP format's records. Fields are little-endian.

export const LOCAL_HEADER = { size: 30, nameSize: 26, extraSize: 28 };

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  size: 46,
  flags: 8,
  method: 10,
  crc32: 16,
  packedSize: 20,
  unpackedSize: 24,
  nameSize: 28,
  extraSize: 30,
  commentSize: 32,
  localOffset: 42,
};

export const END_RECORD = {
  signature: 0x06054b50,
  size: 22,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};

export const EXTRA_FIELD = { dataSize: 2, data: 4 };
export const ZIP64_LOCATOR = { size: 20, endRecordOffset: 8 };
export const ZIP64_END_RECORD = { directoryOffset: 48 };

export const MAX_COMMENT_SIZE = 0xffff;
export const ZIP64_FIELD_ID = 1;
export const ZIP64_PLACEHOLDER = 0xffffffff;
export const ENCRYPTED_FLAG = 1;
export const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;
