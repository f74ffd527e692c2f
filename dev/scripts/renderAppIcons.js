// Renders the app icon, the adaptive icon and the splash image from app/assets/logo.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../app/assets');
const IMAGE_PIXELS = 1024;

const logo = await readFile(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');

function renderSvg(svg) {
  return sharp(Buffer.from(svg)).resize(IMAGE_PIXELS).png({ palette: true });
}

// iOS rounds the corners itself and refuses transparency. Android shows the middle two thirds.
const squareLogo = logo.replace('rx="26"', '');
const paddedLogo = squareLogo.replace('viewBox="0 0 96 96"', 'viewBox="-24 -24 144 144"');

await renderSvg(squareLogo).removeAlpha().toFile(path.join(ASSET_DIRECTORY, 'icon.png'));
await renderSvg(paddedLogo).toFile(path.join(ASSET_DIRECTORY, 'adaptive-icon.png'));
await renderSvg(logo).toFile(path.join(ASSET_DIRECTORY, 'splash.png'));
