import type { FilePicker, PickedFile } from '@domain/ports/file-picker';

import { chooseFiles } from './choose-files';

export const browserFilePicker: FilePicker = {
  async pickFile(): Promise<PickedFile | null> {
    const [file] = await chooseFiles();
    if (file === undefined) {
      return null;
    }
    return {
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
