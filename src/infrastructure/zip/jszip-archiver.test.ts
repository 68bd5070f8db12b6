import { createHash } from 'node:crypto';

import { setHeaderField, unzipFiles, zipFiles } from '@test/durability/backup-helpers';

import { jszipArchiver } from './jszip-archiver';

// Incompressible, so that it spans many chunks under both compression methods.
const CONTENT = createHash('shake256', { outputLength: 300_000 }).digest();

afterEach(() => {
  jest.restoreAllMocks();
});

async function extractAll(
  archive: Uint8Array,
  onChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  for (const entry of jszipArchiver.listEntries(archive)) {
    await entry.extract(onChunk);
  }
}

describe('writeArchive', () => {
  test('writes a zip with correct checksums', async () => {
    const sources = [{ path: 'photos/a.jpg', readBytes: () => Promise.resolve(CONTENT) }];
    const chunks: Uint8Array[] = [];

    await jszipArchiver.writeArchive(sources, (chunk) => chunks.push(chunk));

    const files = await unzipFiles(Buffer.concat(chunks));
    expect(files['photos/a.jpg']?.toString('base64')).toBe(CONTENT.toString('base64'));
  });

  test('reads a source only after the previous one is written', async () => {
    const events: string[] = [];
    const sources = ['a', 'b'].map((path) => ({
      path,
      readBytes(): Promise<Uint8Array> {
        events.push(`read ${path}`);
        return Promise.resolve(Uint8Array.of(1));
      },
    }));

    await jszipArchiver.writeArchive(sources, () => events.push('write'));

    expect(events.slice(0, 4)).toEqual(['read a', 'write', 'write', 'read b']);
  });
});

describe.each(['STORE', 'DEFLATE'] as const)('extracting a %s entry', (compression) => {
  let archive: Uint8Array;

  beforeAll(async () => {
    archive = await zipFiles({ 'a.jpg': CONTENT }, { compression });
  });

  test('emits its content', async () => {
    const chunks: Uint8Array[] = [];

    await extractAll(archive, (chunk) => chunks.push(chunk));

    expect(Buffer.concat(chunks).equals(CONTENT)).toBe(true);
  });

  test('yields through a timer when its time slice expires', async () => {
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => time);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    await extractAll(archive, () => {
      time += 100;
    });

    expect(setTimeoutSpy.mock.calls.length).toBeGreaterThan(3);
  });

  test('stops at an error of writeChunk and rejects with it', async () => {
    const error = new Error('writeChunk failed');
    const writeChunk = jest.fn(() => {
      throw error;
    });

    await expect(extractAll(archive, writeChunk)).rejects.toBe(error);

    expect(writeChunk).toHaveBeenCalledTimes(1);
  });

  test('emits nothing beyond the declared size', async () => {
    const writeChunk = jest.fn();

    const extraction = extractAll(setHeaderField(archive, 'a.jpg', 'unpackedSize', 10), writeChunk);

    await expect(extraction).rejects.toMatchObject({ reason: 'damaged' });
    expect(writeChunk).not.toHaveBeenCalled();
  });

  test.each([
    ['crc32', 1],
    ['unpackedSize', CONTENT.length + 1],
    ['packedSize', 1000],
    ['localOffset', 1_000_000],
  ] as const)('rejects a wrong %s as damage', async (field, value) => {
    const extraction = extractAll(setHeaderField(archive, 'a.jpg', field, value), jest.fn());

    await expect(extraction).rejects.toMatchObject({ reason: 'damaged' });
  });
});
