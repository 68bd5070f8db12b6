import type { FileChooser, Page } from '@playwright/test';
import sharp from 'sharp';

import { pressButton } from './preview';

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Returns a camera-sized JPEG of a category illustration on `background`. */
export async function createPhotoFile(category: string, background: string): Promise<FilePayload> {
  const buffer = await sharp(`assets/categories/${category}.webp`)
    .flatten({ background })
    .resize(2400, 1800, { fit: 'contain', background })
    .jpeg()
    .toBuffer();
  return { name: `${category}.jpg`, mimeType: 'image/jpeg', buffer };
}

export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** Makes every later write to the preview's storage fail as on a full disk. */
export function exhaustStorageQuota(page: Page): Promise<void> {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
}
