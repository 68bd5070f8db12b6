import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8099;

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 834, height: 1194 },
};

/** The address of a running `npm run dev`. Without it, the preview is exported and served. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    actionTimeout: 15_000,
    deviceScaleFactor: 2,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${sizeName}-${colorScheme}`,
      use: { viewport, colorScheme },
    })),
  ),
  webServer: previewUrl
    ? []
    : {
        command: `expo export dev --platform web && expo serve dev/dist --port ${PORT}`,
        port: PORT,
        timeout: 600_000,
      },
});
