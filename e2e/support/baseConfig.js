import { existsSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from './paths.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const baseConfig = {
  outputDir: path.join(OUTPUT_DIRECTORY, 'test-results'),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    // Software compositing costs far less than an emulated GPU on a machine that has none.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    // Chromium asks before a page that came from no address reaches the test's server on loopback.
    permissions: ['local-network-access'],
    locale: 'en-US',
    timezoneId: 'America/Mexico_City',
    screenshot: 'only-on-failure',
  },
};

/** Files with `backOffice` in their path run on a desktop; all others run on the app's preview. */
export function createProjects(testDir) {
  const backOfficeFiles = /backOffice.*\.spec\.js$/;
  return [
    { name: 'preview-export', testDir: 'setup', testMatch: 'exportPreview.js' },
    { name: 'back-office-build', testDir: 'setup', testMatch: 'buildBackOffice.js' },
    {
      name: 'app',
      testDir,
      testIgnore: backOfficeFiles,
      dependencies: ['preview-export'],
      use: { viewport: PHONE_VIEWPORT },
    },
    {
      name: 'back-office',
      testDir,
      testMatch: backOfficeFiles,
      dependencies: ['back-office-build'],
      use: { viewport: { width: 1280, height: 800 } },
    },
  ];
}
