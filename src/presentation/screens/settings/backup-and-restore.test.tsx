import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildFavorite, buildPersonalRecipe, buildPhoto } from '@test/builders';
import { createTestApp } from '@test/create-test-app';
import { createArchive } from '@test/durability/backup-helpers';
import type { FakeServices } from '@test/fakes/fake-services';
import { fillField, openTab, pressButton } from '@test/screens/actions';
import { listRecipeNames } from '@test/screens/queries';
import { advanceTime } from '@test/screens/render-app';
import { renderSettings } from '@test/screens/render-screens';

const READY_TITLE = 'Your backup is ready';
const INVALID_BACKUP_TITLE = "This isn't a valid backup";

const recipe = buildPersonalRecipe({ name: 'Berry Fizz', photos: [buildPhoto(), buildPhoto()] });
const backupData = { recipes: [recipe], favorites: [buildFavorite(recipe)] };

function listCountLabels(): string[] {
  return screen.getAllByLabelText(/: \d+$/).map((row) => row.props['aria-label']);
}

describe('Back up', () => {
  async function completeBackup(buttonName = 'Back up'): Promise<void> {
    await pressButton(buttonName);
    await screen.findByText(READY_TITLE);
  }

  test('offers a dated zip on the share sheet', async () => {
    jest.setSystemTime(new Date(2026, 6, 4, 12));
    const { shareService } = await renderSettings(backupData);

    await completeBackup();

    expect(shareService.sharedFiles).toMatchObject([{ fileName: 'brimful-backup-2026-07-04.zip' }]);
  });

  test('says how many photos were missing', async () => {
    const { photoStorage } = await renderSettings(backupData);
    photoStorage.files.clear();

    await completeBackup();

    expect(screen.getByText(/^Left out 2 photos/)).toBeOnTheScreen();
  });

  test('succeeds on Retry after reporting a full disk', async () => {
    const { exportStorage, shareService } = await renderSettings(backupData);
    exportStorage.remainingWriteCount = 1;
    await pressButton('Back up');
    expect(await screen.findByText(/short of space/)).toBeOnTheScreen();
    exportStorage.remainingWriteCount = Infinity;

    await completeBackup('Retry');

    expect(shareService.sharedFiles).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    test('saves the zip to a chosen directory', async () => {
      const { shareService } = await renderSettings(backupData);
      await completeBackup();

      await pressButton('Save to a folder');

      expect(shareService.savedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
      expect(screen.getByText('Backup saved')).toBeOnTheScreen();
    });
  } else {
    test('omits "Save to a folder", which the share sheet provides', async () => {
      await renderSettings(backupData);

      await completeBackup();

      expect(screen.queryByRole('button', { name: 'Save to a folder' })).toBeNull();
    });
  }
});

describe('a slow backup', () => {
  const photoReadDurationMs = 10_000;

  async function startSlowBackup(): Promise<FakeServices> {
    const services = await renderSettings(backupData);
    services.photoStorage.readBytes = () =>
      new Promise((resolve) => setTimeout(resolve, photoReadDurationMs, Uint8Array.of(1)));
    await pressButton('Back up');
    return services;
  }

  test('shows its progress', async () => {
    await startSlowBackup();

    await advanceTime(photoReadDurationMs);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 });
  });

  test('returns to Settings without a file when canceled', async () => {
    const { exportStorage } = await startSlowBackup();

    await pressButton('Cancel');
    await advanceTime(2 * photoReadDurationMs);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(exportStorage.files.size).toBe(0);
  });
});

describe('Restore', () => {
  let archive: Uint8Array;

  beforeAll(async () => {
    jest.useFakeTimers({ now: new Date(2026, 2, 14, 12), advanceTimers: true });
    archive = await createArchive(await createTestApp(backupData));
  });

  async function pickFile(bytes: Uint8Array | null): Promise<FakeServices> {
    const services = await renderSettings({
      recipes: [buildPersonalRecipe({ name: 'Lime Fizz', photos: [buildPhoto()] })],
    });
    services.filePicker.bytes = bytes;
    await pressButton('Restore');
    return services;
  }

  test('previews the date and counts of the backup', async () => {
    await pickFile(archive);

    expect(await screen.findByText('Made on March 14, 2026')).toBeOnTheScreen();
    expect(listCountLabels()).toEqual([
      'Recipes: 1',
      'Photos: 2',
      'Collections: 0',
      'Favorites: 1',
    ]);
  });

  test('states what Replace all will remove', async () => {
    await pickFile(archive);

    expect(await screen.findByText(/^Removes .*: 1 recipe, 1 photo\.$/)).toBeOnTheScreen();
  });

  test('ends with a summary of what changed', async () => {
    await pickFile(archive);

    await pressButton('Replace all');

    await screen.findByText('Backup restored');
    expect(listCountLabels()).toEqual([
      'Recipes added: 1',
      'Recipes removed: 1',
      'Photos restored: 2',
      'Favorites added: 1',
    ]);
  });

  test.each([
    ['Merge', ['Berry Fizz', 'Lime Fizz']],
    ['Replace all', ['Berry Fizz']],
  ])('with %s leaves %j in the search index', async (buttonName, expectedNames) => {
    await pickFile(archive);

    await pressButton(buttonName);
    await pressButton('Done');

    await pressButton('Back');
    await openTab('Search');
    await fillField('Search drinks', 'fizz');
    expect(listRecipeNames()).toEqual(expectedNames);
  });

  test('writes nothing when the preview is canceled', async () => {
    const { storage, photoStorage } = await pickFile(archive);
    const storedEntries = storage.getPersistedEntries();

    await pressButton('Cancel');

    expect(storage.getPersistedEntries()).toEqual(storedEntries);
    expect(photoStorage.files.size).toBe(1);
  });

  test('stays on Settings when the file picker is dismissed', async () => {
    await pickFile(null);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('rejects a file that is not a zip and names the cause', async () => {
    await pickFile(new TextEncoder().encode('Not an archive'));

    expect(await screen.findByText(INVALID_BACKUP_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/not a zip file/)).toBeOnTheScreen();
  });

  test('reports a full disk without calling the backup invalid', async () => {
    const { storage } = await pickFile(archive);
    storage.remainingWriteCount = 0;

    await pressButton('Merge');

    expect(await screen.findByText(/short of space/)).toBeOnTheScreen();
    expect(screen.queryByText(INVALID_BACKUP_TITLE)).toBeNull();
  });
});
