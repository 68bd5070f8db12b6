import { Directory, File, Paths } from 'expo-file-system';

// Utilities for the in-memory file system that jest-expo puts behind expo-file-system.

export const ANDROID_DISK_FULL_ERROR = new Error('write failed: ENOSPC (No space left on device)');

export function resetFileSystem(): void {
  jest.restoreAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) {
    entry.delete();
  }
}

export function createCacheFile(fileName: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file;
}

/** Returns the names of the files in `directory` and its subdirectories. */
export function listAllFileNames(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listAllFileNames(entry) : [entry.name]));
}

/** Makes `writeBytes` throw `error` on the next file handle that is opened. */
export function failNextFileHandle(error: Error): void {
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(function (this: File, mode) {
    const handle = this.open(mode);
    jest.spyOn(handle, 'writeBytes').mockImplementation(() => {
      throw error;
    });
    return handle;
  });
}
