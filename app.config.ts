import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'com.brimful.app';

/** Both stores require a higher number with each upload. */
const BUILD_NUMBER = 1;

// Expo evaluates this file without the path aliases that src/ needs, so these values are
// repeated here. test/app-config.test.ts compares them with their definitions.
const SCHEMA_VERSION = 1;
const LIGHT_BACKGROUND = '#EEF5F3';
const DARK_BACKGROUND = '#0B1716';

const config: ExpoConfig = {
  name: 'Brimful',
  slug: 'brimful',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  experiments: { reactCompiler: true },
  extra: { schemaVersion: SCHEMA_VERSION },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // By default the owner's device backup would contain the photos but not their recipes.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // The default uploads the app's data to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Brimful uses the camera when you take a photo for one of your recipes.',
        photosPermission: 'Brimful adds the photos you choose to your recipes.',
        microphonePermission: false,
      },
    ],
    [
      // The timer chime plays only in the foreground. The defaults add recording permissions and
      // a playback service.
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    './plugins/with-async-storage-size.ts',
    './plugins/with-release-manifest.ts',
  ],
};

export default config;
