import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const OUTPUT_DIRECTORY = path.resolve(
  process.env.E2E_OUTPUT_DIRECTORY ?? path.join(REPOSITORY_DIRECTORY, 'output'),
);

export const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');
export const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
