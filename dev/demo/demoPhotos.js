import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { getPhotoFilePath } from '@tenlo/server/src/photos/createPhotoStorage.js';
import { renderPhoto } from '@tenlo/server/src/photos/renderPhoto.js';
import sharp from 'sharp';
import { SCENE_URLS } from '../app/cameraScenes.js';

/** The scenes of the preview's camera as the server stores them: `{ [kind]: { full, thumbnail } }`. */
export async function renderDemoPhotos() {
  const entries = PHOTO_KINDS.map(async (kind) => [kind, await renderScene(SCENE_URLS[kind])]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Bypasses `photoStorage.writePhoto`, whose fsync per file is too slow for thousands of files. */
export function writeDemoPhotos(photoDirectory, devices, photos) {
  for (const { id: deviceId, photoKinds } of devices) {
    for (const kind of photoKinds) {
      for (const [size, bytes] of Object.entries(photos[kind])) {
        const filePath = getPhotoFilePath(photoDirectory, { deviceId, kind, size });
        mkdirSync(path.dirname(filePath), { recursive: true });
        writeFileSync(filePath, bytes);
      }
    }
  }
}

async function renderScene(dataUrl) {
  const svg = await (await fetch(dataUrl)).arrayBuffer();
  return renderPhoto(await sharp(svg).jpeg().toBuffer());
}
