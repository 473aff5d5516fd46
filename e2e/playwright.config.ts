import { defineConfig } from '@playwright/test';
import { previewConfig } from './support/servers';

export default defineConfig(previewConfig, { testMatch: '*.test.ts' });
