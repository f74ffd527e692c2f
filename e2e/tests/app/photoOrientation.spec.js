import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { PHOTO_KINDS, getPhotoPath } from '@tenlo/domain/devices';
import sharp from 'sharp';
import { expect, test } from '../../support/appTest.js';
import {
  listDevices,
  submitEnrollment,
  waitForEnrolledDevice,
} from '../../support/enrollmentSteps.js';

// Four greys, so that each rotation and reflection gives other corners.
const QUADRANT_GREYS = Buffer.from([0, 80, 160, 240]);

/** A camera's JPEG that is a 1500×2000 portrait once its EXIF `orientation` is applied. */
function createPicture(orientation) {
  const [width, height] = orientation >= 5 ? [2000, 1500] : [1500, 2000];
  const picture = sharp(QUADRANT_GREYS, { raw: { width: 2, height: 2, channels: 1 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .jpeg();
  return (orientation ? picture.withMetadata({ orientation }) : picture).toBuffer();
}

async function readCorners(image) {
  const greys = await image.greyscale().resize(8, 8, { fit: 'fill' }).raw().toBuffer();
  return [0, 7, 56, 63].map((index) => Math.round(greys[index] / 80));
}

/** Makes the stand-in camera return `pictures`, in order. */
function scriptPictures(page, pictures) {
  const urls = pictures.map((picture) => `data:image/jpeg;base64,${picture.toString('base64')}`);
  return page.evaluate((pendingUrls) => {
    OffscreenCanvas.prototype.convertToBlob = async () => (await fetch(pendingUrls.shift())).blob();
  }, urls);
}

for (const orientations of [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
  [null, null, null, null],
]) {
  const description = orientations[0] ? `EXIF orientations ${orientations.join(', ')}` : 'no EXIF';

  test(`photos with ${description} arrive upright at 1600 px`, async ({ page, openAppAs }) => {
    const associate = await openAppAs('associate');
    const pictures = await Promise.all(orientations.map(createPicture));
    await scriptPictures(page, pictures);

    await submitEnrollment(page, generateImei());

    await waitForEnrolledDevice(page);
    const [device] = await listDevices(associate);
    for (const [index, kind] of PHOTO_KINDS.entries()) {
      const photo = sharp((await associate.get(getPhotoPath(device.id, kind))).body);
      const expectedCorners = await readCorners(sharp(pictures[index]).autoOrient());
      expect(await photo.metadata()).toMatchObject({ width: 1200, height: 1600 });
      expect(await readCorners(photo)).toEqual(expectedCorners);
    }
  });
}
