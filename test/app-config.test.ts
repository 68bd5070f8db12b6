import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, compileModsAsync, type InfoPlist } from 'expo/config-plugins';

import { SCHEMA_VERSION } from '@domain/user-data/schema-version';
import { DARK_COLORS, LIGHT_COLORS } from '@presentation/theme/colors';

import { version } from '../package.json';
import withReleaseManifest from '../plugins/with-release-manifest';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist };
      android: {
        manifest: AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
        colors: AndroidConfig.Resources.ResourceXML;
        colorsNight: AndroidConfig.Resources.ResourceXML;
      };
    };
  };
}

const PROJECT_ROOT = join(__dirname, '..');

/** Runs the config plugins as `expo prebuild` does, but in memory. */
function introspectConfig(): IntrospectedConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8', env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output) as IntrospectedConfig;
}

/** Introspection skips plugins that write files, so this one runs in a temporary directory. */
async function generateReleaseManifest(): Promise<AndroidManifest> {
  const projectRoot = mkdtempSync(join(tmpdir(), 'brimful-'));
  try {
    const pluginConfig = withReleaseManifest({ name: 'Brimful', slug: 'brimful' });
    await compileModsAsync(pluginConfig, { projectRoot, platforms: ['android'] });
    return await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(projectRoot, 'android/app/src/release/AndroidManifest.xml'),
    );
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

/** `mergeRule` is the `tools:node` attribute, whose default is "merge". */
function listPermissions({ manifest }: AndroidManifest, mergeRule: 'merge' | 'remove'): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => (attributes['tools:node'] ?? 'merge') === mergeRule)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

const config = introspectConfig();
const { ios, android } = config._internal.modResults;

test('takes the version from package.json', () => {
  expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
});

test('declares the schema version of the stored data', () => {
  expect(config.extra).toMatchObject({ schemaVersion: SCHEMA_VERSION });
});

test('references only images that exist', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);

  expect(imagePaths?.filter((path) => !existsSync(join(PROJECT_ROOT, path)))).toEqual([]);
});

test.each([
  ['light', android.colors, LIGHT_COLORS],
  ['dark', android.colorsNight, DARK_COLORS],
])('gives the %s splash screen the background of its theme', (_, resources, themeColors) => {
  expect(AndroidConfig.Colors.getColorsAsObject(resources)).toMatchObject({
    splashscreen_background: themeColors.background,
  });
});

describe('iOS', () => {
  test('explains the camera and the photo library, and no other permission', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('includes the recipes in the device backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);

  test('requests only the expected permissions in the main manifest', () => {
    expect(listPermissions(android.manifest, 'merge')).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes only RECORD_AUDIO from every build', () => {
    expect(listPermissions(android.manifest, 'remove')).toEqual(['RECORD_AUDIO']);
  });

  test('removes INTERNET and SYSTEM_ALERT_WINDOW from release builds', async () => {
    const releaseManifest = await generateReleaseManifest();

    expect(config.plugins).toContain('./plugins/with-release-manifest.ts');
    expect(listPermissions(releaseManifest, 'remove')).toEqual(['INTERNET', 'SYSTEM_ALERT_WINDOW']);
  });

  test('declares no service', () => {
    expect(application.service).toBeUndefined();
  });

  test('opts out of the cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('raises the AsyncStorage limit to 512 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});
