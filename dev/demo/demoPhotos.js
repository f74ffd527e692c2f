import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { createPhotoStorage } from '@tenlo/server/src/photos/createPhotoStorage.js';
import { renderPhoto } from '@tenlo/server/src/photos/renderPhoto.js';
import sharp from 'sharp';
import { SCENE_URLS } from '../app/cameraScenes.js';

/** The scenes of the preview's camera as the server stores them: `{ [kind]: { full, thumbnail } }`. */
export async function renderDemoPhotos() {
  const entries = PHOTO_KINDS.map(async (kind) => [kind, await renderScene(SCENE_URLS[kind])]);
  return Object.fromEntries(await Promise.all(entries));
}

export async function writeDemoPhotos(photoDirectory, devices, photos) {
  const { writePhoto } = createPhotoStorage(photoDirectory);
  for (const { id: deviceId, photoKinds } of devices) {
    const keys = photoKinds.flatMap((kind) =>
      Object.keys(photos[kind]).map((size) => ({ deviceId, kind, size })),
    );
    await Promise.all(keys.map((key) => writePhoto(key, photos[key.kind][key.size])));
  }
}

async function renderScene(dataUrl) {
  const svg = await (await fetch(dataUrl)).arrayBuffer();
  return renderPhoto(await sharp(svg).jpeg().toBuffer());
}
