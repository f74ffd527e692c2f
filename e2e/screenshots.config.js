import { defineConfig } from '@playwright/test';
import { baseConfig, createProjects } from './support/baseConfig.js';

export default defineConfig(baseConfig, {
  projects: createProjects('screenshots'),
  globalTeardown: './setup/buildContactSheets.js',
  timeout: 600_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
