import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { SCREENSHOT_DIRECTORY } from '../support/paths.js';

const SHEET_WIDTH = 2400;
const GAP = 20;
const CAPTION_HEIGHT = 34;

/** Joins `<group>/<variant>/*.png` into `<group>-<variant>-<page>.png`. */
export default async function buildContactSheets() {
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  for (const group of await listDirectories(SCREENSHOT_DIRECTORY)) {
    for (const variant of await listDirectories(path.join(SCREENSHOT_DIRECTORY, group))) {
      await buildVariantSheets(group, variant);
    }
  }
}

async function listDirectories(directory) {
  const entries = await readdir(directory, { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
}

async function buildVariantSheets(group, variant) {
  const directory = path.join(SCREENSHOT_DIRECTORY, group, variant);
  const files = (await readdir(directory)).sort().map((name) => path.join(directory, name));
  const grid = getGrid(await sharp(files[0]).metadata());

  for (let pageIndex = 0; pageIndex * grid.pageSize < files.length; pageIndex += 1) {
    const pageFiles = files.slice(pageIndex * grid.pageSize, (pageIndex + 1) * grid.pageSize);
    const sheet = await composeSheet(pageFiles, grid);
    await sheet.toFile(path.join(SCREENSHOT_DIRECTORY, `${group}-${variant}-${pageIndex + 1}.png`));
  }
}

function getGrid({ width, height }) {
  const columnCount = width > height ? 2 : 6;
  const imageWidth = Math.floor((SHEET_WIDTH - GAP) / columnCount) - GAP;
  const imageHeight = Math.round((imageWidth * height) / width);
  const rowHeight = CAPTION_HEIGHT + imageHeight;
  return { columnCount, pageSize: 2 * columnCount, imageWidth, imageHeight, rowHeight };
}

async function composeSheet(files, { columnCount, imageWidth, imageHeight, rowHeight }) {
  const layers = await Promise.all(
    files.map(async (file, index) => {
      const left = GAP + (index % columnCount) * (imageWidth + GAP);
      const top = Math.floor(index / columnCount) * rowHeight;
      const caption = `<svg width="${imageWidth}" height="${CAPTION_HEIGHT}">
        <text y="25" font-family="sans-serif" font-size="18">${path.parse(file).name}</text></svg>`;
      const image = await sharp(file)
        .resize(imageWidth, imageHeight, { position: 'top' })
        .toBuffer();
      return [
        { input: Buffer.from(caption), left, top },
        { input: image, left, top: top + CAPTION_HEIGHT },
      ];
    }),
  );
  const height = Math.ceil(files.length / columnCount) * rowHeight + GAP;
  const canvas = { width: SHEET_WIDTH, height, channels: 3, background: '#C9CCD8' };
  return sharp({ create: canvas }).composite(layers.flat());
}
