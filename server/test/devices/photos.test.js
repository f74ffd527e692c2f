import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { advanceClock, renewAccess, signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { enrollDevice, startEnrollment, uploadPhoto } from '@tenlo/dev/testing/deviceFactories.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { HOUR_MS } from '@tenlo/domain/durations';
import sharp from 'sharp';
import { runMaintenance } from '../../src/maintenance/maintenanceService.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const employee = await signInAs(server, 'associate');

// Where the stored pixels hold the corner that a viewer shows at the top left, by EXIF orientation.
const TOP_LEFT_CORNERS = {
  1: 'northwest',
  2: 'northeast',
  3: 'southeast',
  4: 'southwest',
  5: 'northwest',
  6: 'southwest',
  7: 'southeast',
  8: 'northeast',
};

const buildImageInput = (width, height, background) => ({
  create: { width, height, channels: 3, background },
});

async function storeAndDownload(bytes, query = '') {
  const device = await startEnrollment(employee);
  await requireSuccess(uploadPhoto(employee, device, 'front', bytes));
  return sharp(await requireSuccess(employee.get(`/devices/${device.id}/photos/front${query}`)));
}

async function countFiles(device) {
  const paths = await readdir(server.photoDirectory, { recursive: true });
  return paths.filter((path) => path.includes(device.id) && path.endsWith('.jpg')).length;
}

for (const [orientation, gravity] of Object.entries(TOP_LEFT_CORNERS)) {
  test(`stores a photo with EXIF orientation ${orientation} upright`, async () => {
    const bytes = await sharp(buildImageInput(64, 32, 'black'))
      .composite([{ input: buildImageInput(16, 16, 'white'), gravity }])
      .withMetadata({ orientation: Number(orientation) })
      .jpeg()
      .toBuffer();

    const photo = await storeAndDownload(bytes);

    const { data, info } = await photo.threshold().raw().toBuffer({ resolveWithObject: true });
    assert.deepEqual(
      { width: info.width, topLeftValue: data[0] },
      { width: orientation <= 4 ? 64 : 32, topLeftValue: 255 },
    );
  });
}

test('removes the metadata of a photo', async () => {
  const bytes = await sharp(buildImageInput(64, 32, 'black'))
    .withExif({ IFD3: { GPSLatitude: '19/1 25/1 57/1' } })
    .jpeg()
    .toBuffer();

  const photo = await storeAndDownload(bytes);

  assert.equal((await photo.metadata()).exif, undefined);
});

test('serves a thumbnail of 320 pixels', async () => {
  const bytes = await sharp(buildImageInput(1200, 1600, 'black'))
    .jpeg()
    .toBuffer();

  const thumbnail = await storeAndDownload(bytes, '?size=thumbnail');

  const { width, height } = await thumbnail.metadata();
  assert.deepEqual([width, height], [240, 320]);
});

test('refuses a truncated JPEG', async () => {
  const bytes = await sharp(buildImageInput(1200, 1600, 'black'))
    .jpeg()
    .toBuffer();
  const device = await startEnrollment(employee);

  assertError(
    await uploadPhoto(employee, device, 'front', bytes.subarray(0, bytes.length / 2)),
    400,
    'invalid_image',
  );
});

test('refuses a PNG', async () => {
  const bytes = await sharp(buildImageInput(64, 32, 'black'))
    .png()
    .toBuffer();

  assertError(
    await uploadPhoto(employee, await startEnrollment(employee), 'front', bytes),
    400,
    'invalid_image',
  );
});

test('deletes the files of an abandoned device', async () => {
  const device = await startEnrollment(employee);
  await requireSuccess(uploadPhoto(employee, device, 'front'));

  await employee.delete(`/devices/${device.id}`);

  assert.equal(await countFiles(device), 0);
});

test('maintenance deletes the files of overdue enrollments only', async () => {
  const activeDevice = await enrollDevice(employee);
  const overdueDevice = await startEnrollment(employee);
  await requireSuccess(uploadPhoto(employee, overdueDevice, 'front'));
  await advanceClock(server, 72 * HOUR_MS);
  await renewAccess(employee);

  await runMaintenance(server.context);

  assert.deepEqual([await countFiles(activeDevice), await countFiles(overdueDevice)], [8, 0]);
});
