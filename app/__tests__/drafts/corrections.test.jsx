import { randomUUID } from 'node:crypto';
import { BLOCKLISTED_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { enrollDevice, generateImei, startEnrollment } from '@tenlo/dev/testing/deviceFactories.js';
import { SAMPLE_JPEG } from '@tenlo/dev/testing/sampleJpeg.js';
import { screen, waitFor } from '@testing-library/react-native';
import {
  PHOTO_UPLOADS,
  createPhoneWithDraft,
  openDrafts,
  readStoredDrafts,
  storeDraft,
} from '../support/draftFactories';
import { enterImei, takePhotos } from '../support/enrollmentSteps';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import { openDevice } from '../support/inventoryFactories';
import { createSignedInPhone, renderApp } from '../support/renderApp';

/** A phone on the Drafts screen that went offline before the response to `route` arrived. */
async function interruptSubmission(route) {
  const phone = await createPhoneWithDraft();
  const removeInterceptor = phone.proxy.interceptRequests(route, async (exchange) => {
    removeInterceptor();
    await exchange.forwardToApi();
    phone.services.network.setOnline(false);
    exchange.dropConnection();
  });
  await openDrafts(phone);
  await expectText(/when you are back online/);
  return phone;
}

async function correctCustomerRef(customerRef) {
  await pressButton('Edit');
  await fillField('Customer reference', customerRef);
  await pressButton('Submit');
  await expectText('Saved on your phone');
}

describe('a rejected draft', () => {
  test('stays in the list with its reason', async () => {
    await openDrafts(await createPhoneWithDraft({ imei: BLOCKLISTED_IMEI }));

    await expectText('Rejected');
    await expectText('This phone cannot be financed');
  });

  test('keeps its photos when its IMEI is corrected', async () => {
    const phone = await createPhoneWithDraft({ imei: BLOCKLISTED_IMEI });
    const imei = generateImei();
    await openDrafts(phone);
    await pressButton('Correct');
    await enterImei(imei);
    await pressButton('Continue');
    await expectText(/^4 of 4 taken/);
    await pressButton('Continue');

    await pressButton('Submit');

    await waitFor(() =>
      expect(phone.api.state.devices).toMatchObject([{ imei, status: 'active' }]),
    );
  });

  test('asks to retake its photos if the corrected IMEI is another phone', async () => {
    await openDrafts(await createPhoneWithDraft({ imei: BLOCKLISTED_IMEI }));
    await pressButton('Correct');

    await enterImei();

    await expectText('Retake them if this is another phone.');
  });

  test('can be submitted again once the cause is gone', async () => {
    const phone = await createPhoneWithDraft();
    const otherDevice = await startEnrollment(phone.employee, { imei: phone.draft.imei });
    await openDrafts(phone);
    await expectText('Already enrolled');
    await phone.employee.delete(`/devices/${otherDevice.id}`);

    await pressButton('Submit again');

    await expectText('Nothing left to send');
  });

  test('asks for a photo whose file is gone', async () => {
    const phone = await createPhoneWithDraft();
    phone.services.fileStorage.photos.delete(phone.draft.photos.back);
    await openDrafts(phone);
    await expectText('Take the “Back” photo again.');

    await pressButton('Correct');

    expect(await screen.findByLabelText('Take photo. Back')).toBeOnTheScreen();
  });
});

test('stops sending a draft whose confirmed device was moved to another store', async () => {
  const { api, services } = await interruptSubmission(/photos\/box$/);
  api.state.devices[0].storeId = api.state.stores[1].id;

  services.network.setOnline(true);

  await expectText('Enrolled with other details');
});

describe('a correction', () => {
  test('abandons the old device although the response to its creation was lost', async () => {
    const { api, services } = await interruptSubmission('POST /devices');
    await correctCustomerRef('CR-77');

    services.network.setOnline(true);

    await expectText('Enrollment confirmed');
    expect(api.state.devices).toMatchObject([
      { customerRef: 'CR-77', status: 'active' },
      { customerRef: 'CR-204518', status: 'rejected' },
    ]);
  });

  test('replaces a photo that the server already has', async () => {
    const { api, services } = await interruptSubmission(/photos\/imei$/);
    const retakenJpeg = Buffer.concat([SAMPLE_JPEG, Buffer.from('retaken')]);
    services.fileStorage.savePhoto.mockImplementation(async (uri, fileName) =>
      services.fileStorage.photos.set(fileName, retakenJpeg),
    );
    await pressButton('Edit');
    await expectText('Step 4 of 4');
    await pressButton('Back');
    await pressButton('View or retake. Front');
    await pressButton('Retake');
    await takePhotos(['front']);
    await pressButton('Continue');
    await pressButton('Submit');

    services.network.setOnline(true);

    await expectText('Enrollment confirmed');
    expect(api.state.devices[0].photos).toContainEqual(
      expect.objectContaining({ kind: 'front', content: retakenJpeg }),
    );
  });

  test('does not upload a retaken photo again when a later one fails', async () => {
    const phone = await createPhoneWithDraft({ retakenKinds: ['front'] });
    const restoreRequests = phone.proxy.dropRequests(/photos\/box$/);
    await openDrafts(phone);
    await expectText(/Tenlo keeps trying/);

    restoreRequests();

    await expectText('Enrollment confirmed');
    expect(phone.proxy.getRequests(/^PUT .*\/front$/)).toHaveLength(1);
  });

  test('that was never submitted shows in Inventory as unfinished', async () => {
    await interruptSubmission('POST /devices');
    await pressButton('Edit');

    await pressControl('tab', 'Inventory');

    await expectText('1 unfinished enrollment');
  });

  test('survives the discard of the device that has the old IMEI', async () => {
    const phone = await createSignedInPhone();
    const oldDevice = await startEnrollment(phone.employee);
    const draft = storeDraft(phone, { status: 'editing', sentFields: { imei: oldDevice.imei } });
    await renderApp(phone);
    await openDevice(oldDevice);
    await pressButton('Discard');

    await pressButton('Discard enrollment');

    await expectText('Enrollment discarded');
    expect(readStoredDrafts(phone)).toMatchObject([{ id: draft.id }]);
  });

  test('is reported when the enrollment had already been completed', async () => {
    const { api, services } = await interruptSubmission(/photos\/box$/);
    await correctCustomerRef('CR-77');

    services.network.setOnline(true);

    await expectText('Enrolled with other details');
    expect(api.state.devices).toMatchObject([{ customerRef: 'CR-204518', status: 'active' }]);
  });
});

describe('a discard', () => {
  test('from the detail of the enrolling device also deletes its draft', async () => {
    const phone = await createPhoneWithDraft();
    await startEnrollment(phone.employee, { draftId: phone.draft.id, imei: phone.draft.imei });
    phone.proxy.dropRequests(PHOTO_UPLOADS);
    await renderApp(phone);
    await openDevice(phone.draft);
    await pressButton('Discard');

    await pressButton('Discard enrollment');

    await waitFor(() => expect(phone.services.fileStorage.listPhotos()).toEqual([]));
    expect(readStoredDrafts(phone)).toEqual([]);
  });

  test('frees the IMEI once the connection returns', async () => {
    const phone = await interruptSubmission('POST /devices');
    await pressButton('Discard');
    await pressButton('Discard enrollment');

    phone.services.network.setOnline(true);

    await waitFor(() => expect(readStoredDrafts(phone)).toEqual([]));
    expect(phone.api.state.devices).toMatchObject([{ status: 'rejected' }]);
  });

  test('is reported when the enrollment had already been completed', async () => {
    const { services } = await interruptSubmission(/photos\/box$/);
    await pressButton('Discard');
    await pressButton('Discard enrollment');

    services.network.setOnline(true);

    await expectText('Too late to discard');
  });

  test('that came too late does not hide the next outcome', async () => {
    const phone = await createPhoneWithDraft();
    const draftId = randomUUID();
    const { storeId, imei, customerRef } = await enrollDevice(phone.employee, { draftId });
    const sentFields = { draftId, storeId, imei, customerRef };
    storeDraft(phone, { id: draftId, status: 'discarded', photoKinds: [], sentFields });
    const releaseResponses = phone.proxy.holdResponses(PHOTO_UPLOADS);
    await renderApp(phone);
    await expectText('Too late to discard');

    releaseResponses();

    await expectText('Enrollment confirmed');
  });

  test('is reported when the last photo was in flight', async () => {
    const phone = await createPhoneWithDraft();
    const releaseResponses = phone.proxy.holdResponses(/photos\/box$/);
    await openDrafts(phone);
    await waitFor(() => expect(phone.api.state.devices).toMatchObject([{ status: 'active' }]));
    await pressButton('Discard');
    await pressButton('Discard enrollment');

    releaseResponses();

    await expectText('Too late to discard');
  });
});
