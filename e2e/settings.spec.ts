import { exhaustStorageQuota, pickFiles } from './support/files';
import { captureState, expectText, loadSampleData, pressButton, test } from './support/preview';

test('About says that the data stays on the device', async ({ page }) => {
  await pressButton(page, 'Settings');
  await captureState(page, 'settings');

  await pressButton(page, /^About Brimful/);

  await expectText(page, 'Brimful sends nothing anywhere.');
  await captureState(page, 'about');
});

test('a backup restores into an emptied app', async ({ page, context }) => {
  await loadSampleData(page);
  await pressButton(page, 'Settings');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Back up/);
  const backupPath = await (await download).path();
  await captureState(page, 'backup-ready-dialog');
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: 'indexeddb',
  });
  await page.reload();
  await pressButton(page, 'Settings');
  await expectText(page, '0 recipes, 0 photos');

  await pickFiles(page, /^Restore/, backupPath);
  await expectText(page, 'Restore this backup?');
  await captureState(page, 'restore-preview-dialog');
  await pressButton(page, 'Replace all');

  await expectText(page, '6 recipes, 0 photos');
  await captureState(page, 'restore-summary-dialog');
});

test('reading a backup shows progress', async ({ page }) => {
  await pressButton(page, 'Settings');
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
  });

  await pickFiles(page, /^Restore/, 'test/fixtures/version-1/backup.zip');

  await expectText(page, 'Checking the backup');
  await captureState(page, 'progress-dialog');
});

test('a file that is not a backup is rejected', async ({ page }) => {
  await pressButton(page, 'Settings');

  await pickFiles(page, /^Restore/, 'assets/icons/icon.png');

  await expectText(page, "This isn't a valid backup");
  await captureState(page, 'restore-error-dialog');
});

test('a restore on a full disk reports the cause', async ({ page }) => {
  await loadSampleData(page);
  await pressButton(page, 'Settings');
  await pickFiles(page, /^Restore/, 'test/fixtures/version-1/backup.zip');
  await expectText(page, 'Restore this backup?');
  await captureState(page, 'restore-preview-dialog-with-data');
  await exhaustStorageQuota(page);

  await pressButton(page, 'Merge');

  await expectText(page, 'short of space');
  await captureState(page, 'restore-full-disk-dialog');
});
