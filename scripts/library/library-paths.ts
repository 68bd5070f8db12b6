import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'library-source');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/library');
