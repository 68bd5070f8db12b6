import { createTestApp } from '@test/create-test-app';

import {
  createArchive,
  replaceText,
  restoreArchive,
  unzipFiles,
  zipFiles,
  type ArchiveFiles,
} from './backup-helpers';
import { buildFullData, getUserContent } from './data-helpers';

function renameFiles(files: ArchiveFiles, getPath: (path: string) => string): ArchiveFiles {
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [getPath(path), bytes]));
}

function rewriteJson(files: ArchiveFiles, formatJson: (json: unknown) => string): ArchiveFiles {
  const rewrittenFiles = { ...files };
  for (const path of ['manifest.json', 'data.json']) {
    rewrittenFiles[path] = formatJson(JSON.parse(String(files[path])));
  }
  return rewrittenFiles;
}

function addFinderFiles(files: ArchiveFiles): ArchiveFiles {
  const metadata = Buffer.from([0x00, 0x05, 0x16, 0x07, 0xff]);
  return {
    '__MACOSX/backup/._manifest.json': metadata,
    '__MACOSX/backup/._data.json': metadata,
    'backup/.DS_Store': metadata,
    'backup/photos/.DS_Store': metadata,
    ...renameFiles(files, (path) => `backup/${path}`),
  };
}

function formatWithCrlf(json: unknown): string {
  return `${JSON.stringify(json, null, 2)}\n`.replaceAll('\n', '\r\n');
}

test.each<[string, (files: ArchiveFiles) => Promise<Uint8Array>]>([
  ['a wrapping directory', (files) => zipFiles(renameFiles(files, (path) => `März/${path}`))],
  ['two wrapping directories', (files) => zipFiles(renameFiles(files, (path) => `a/b/${path}`))],
  ['a ./ prefix', (files) => zipFiles(renameFiles(files, (path) => `./${path}`))],
  ['backslashes', (files) => zipFiles(renameFiles(files, (path) => path.replace('/', '\\')))],
  ['__MACOSX and .DS_Store', (files) => zipFiles(addFinderFiles(files), { platform: 'UNIX' })],
  ['Deflate compression', (files) => zipFiles(files, { compression: 'DEFLATE' })],
  ['data descriptors', (files) => zipFiles(files, { compression: 'DEFLATE', streamFiles: true })],
  ['an archive comment', (files) => zipFiles(files, { comment: 'From the old phone' })],
  ['a BOM', (files) => zipFiles(rewriteJson(files, (json) => `\uFEFF${JSON.stringify(json)}`))],
  ['CRLF', (files) => zipFiles(rewriteJson(files, formatWithCrlf))],
])('a backup that was zipped again with %s restores the same', async (_name, repackFiles) => {
  const sourceApp = await createTestApp(buildFullData());
  const archive = await repackFiles(await unzipFiles(await createArchive(sourceApp)));
  const app = await createTestApp();

  await restoreArchive(app, archive, 'replace');

  expect(getUserContent(app)).toEqual(getUserContent(sourceApp));
});

test('a backup without the optional fields restores with their defaults', async () => {
  const sourceApp = await createTestApp({ ...buildFullData(), pantry: [], shoppingList: [] });
  const files = await unzipFiles(await createArchive(sourceApp));
  const optionalFields =
    /,"(isOptional":false|isSample":false(?=})|colorScheme":"system"|(pantry|shoppingList)":\[\])/g;
  const minimalFiles = replaceText(files, 'data.json', optionalFields, '');
  const app = await createTestApp(buildFullData());

  await restoreArchive(app, await zipFiles(minimalFiles), 'replace');

  expect(minimalFiles['data.json']).not.toMatch(/isOptional|colorScheme|pantry|shoppingList/);
  expect(getUserContent(app)).toEqual(getUserContent(sourceApp));
});
