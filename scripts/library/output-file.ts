import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface OutputFile {
  filePath: string;
  content: string;
}

/** Returns null when `filePath` does not exist. */
export function readOptionalFile(filePath: string): string | null {
  // Git can check text files out with CRLF line endings.
  return existsSync(filePath) ? readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n') : null;
}

export function isOutdated({ filePath, content }: OutputFile): boolean {
  return readOptionalFile(filePath) !== content;
}

export function writeOutputFile({ filePath, content }: OutputFile): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}
