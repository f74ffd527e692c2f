// Joins images from `npm run screenshots` into the strip that the README shows.
import path from 'node:path';
import sharp from 'sharp';
import { REPOSITORY_DIRECTORY, SCREENSHOT_DIRECTORY } from '../support/paths.js';

const SCREENSHOT_PATHS = [
  'face/en-light/05-enrollment-introduction.png',
  'inventory/en-light/02-list.png',
  'enroll/en-light/01-scanner.png',
  'commands/en-light/02-pending.png',
  'inventory/es-dark/15-cached-offline.png',
];
const OUTPUT_PATH = path.join(REPOSITORY_DIRECTORY, 'docs/images/screens.png');

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const GAP = 24;
const ROUNDED_CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

async function createLayer(screenshotPath, index) {
  const input = await sharp(path.join(SCREENSHOT_DIRECTORY, screenshotPath))
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([{ input: ROUNDED_CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
  return { input, left: GAP + index * (SCREEN_WIDTH + GAP), top: GAP };
}

const canvas = {
  width: GAP + SCREENSHOT_PATHS.length * (SCREEN_WIDTH + GAP),
  height: SCREEN_HEIGHT + 2 * GAP,
  channels: 3,
  background: '#D9DBE5',
};
const layers = await Promise.all(SCREENSHOT_PATHS.map(createLayer));
await sharp({ create: canvas }).composite(layers).png({ compressionLevel: 9 }).toFile(OUTPUT_PATH);
