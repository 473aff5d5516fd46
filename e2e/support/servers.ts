import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from '../../tools/find-chromium';

const API_PORT = 3100;
const CONTROL_PORT = 3101;
const PREVIEW_PORT = 8182;

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const CONTROL_URL = `http://127.0.0.1:${CONTROL_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const serverOptions = {
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  timeout: 300_000,
} as const;

/** Runs the preview against the API with the real catalog, on a temporary database. */
export const previewConfig: PlaywrightTestConfig = {
  // The first page load waits for Metro to bundle the app.
  timeout: 400_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      ...serverOptions,
      command: 'node --import tsx dev/server/serve-test-api.ts --real-catalog',
      cwd: ROOT_DIRECTORY,
      env: { PORT: String(API_PORT), CONTROL_PORT: String(CONTROL_PORT) },
      url: `${API_URL}/v1/health`,
    },
    {
      ...serverOptions,
      command: `npx expo start --no-dev --localhost --port ${PREVIEW_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_PUBLIC_CONTROL_URL: CONTROL_URL,
      },
      url: PREVIEW_URL,
    },
  ],
};
