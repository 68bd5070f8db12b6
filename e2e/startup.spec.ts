import { captureState, expectText, loadSampleData, test } from './support/preview';

test('unreadable storage shows the error screen', async ({ page }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('The store is unreadable', 'UnknownError');
    };
  });

  await page.reload();

  await expectText(page, 'Couldn’t open your recipes');
  await captureState(page, 'startup-error');
});

test('a damaged shard is reported at launch', async ({ page }) => {
  await expectText(page, 'Random drink');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function putTruncated(value: string, key) {
      return put.call(this, value.includes('Family favorites') ? value.slice(0, 10) : value, key);
    };
  });
  await loadSampleData(page);

  await page.reload();

  await expectText(page, 'Some data couldn’t be read');
  await captureState(page, 'storage-damage-dialog');
});
