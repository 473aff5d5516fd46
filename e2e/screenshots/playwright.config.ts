import { defineConfig } from '@playwright/test';
import { previewConfig } from '../support/servers';

export default defineConfig(previewConfig, {
  testMatch: '*.capture.ts',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
