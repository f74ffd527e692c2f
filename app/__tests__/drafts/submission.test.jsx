import { BLOCKLISTED_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { waitFor } from '@testing-library/react-native';
import {
  PHOTO_UPLOADS,
  createPhoneWithDraft,
  openDrafts,
  readStoredDrafts,
  storeDraft,
} from '../support/draftFactories';
import { expectText, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

/** A phone on the Drafts screen, whose first attempt met a fault that is now over. */
async function failFirstAttempt(injectFault) {
  const phone = await createPhoneWithDraft();
  const removeFault = injectFault(phone.proxy);
  await openDrafts(phone);
  await expectText(/Tenlo keeps trying/);
  removeFault();
  return phone;
}

const getUploadedKinds = (proxy) =>
  proxy.getRequests(PHOTO_UPLOADS).map(({ url }) => url.split('/').at(-1));

test('submits on launch', async () => {
  const phone = await createPhoneWithDraft();

  await renderApp(phone);

  await waitFor(() => expect(phone.api.state.devices).toMatchObject([{ status: 'active' }]));
});

test('leaves nothing of a confirmed draft on the phone', async () => {
  const phone = await createPhoneWithDraft();

  await renderApp(phone);

  await expectText('Enrollment confirmed');
  expect(readStoredDrafts(phone)).toEqual([]);
  expect(phone.services.fileStorage.listPhotos()).toEqual([]);
});

test('opens the device from the message of its confirmation', async () => {
  await renderApp(await createPhoneWithDraft());

  await pressButton(/Enrollment confirmed/);

  await expectText('Connect it before handing it over');
});

test('submits when the connection returns', async () => {
  const phone = await createPhoneWithDraft();
  phone.services.network.setOnline(false);
  await openDrafts(phone);

  phone.services.network.setOnline(true);

  await expectText('Nothing left to send');
  expect(phone.api.state.devices).toMatchObject([{ status: 'active' }]);
});

test('retries by itself after the server was down with a connection', async () => {
  const { api } = await failFirstAttempt((proxy) => proxy.stubResponses('POST /devices', 502, {}));

  await expectText('Nothing left to send');
  expect(api.state.devices).toMatchObject([{ status: 'active' }]);
});

test('retries on foreground', async () => {
  const { services } = await failFirstAttempt((proxy) => proxy.dropRequests('POST /devices'));
  services.appState.setForeground(false);

  services.appState.setForeground(true);

  await expectText('Nothing left to send');
});

test('continues the same device when the response to its creation is lost', async () => {
  const { api } = await failFirstAttempt((proxy) => proxy.dropResponses('POST /devices'));

  await expectText('Nothing left to send');
  expect(api.state.devices).toMatchObject([{ status: 'active' }]);
});

test.each(['back', 'box'])(
  'uploads each photo once when the response to %p is lost',
  async (kind) => {
    const phone = await failFirstAttempt((proxy) => proxy.dropResponses(new RegExp(`/${kind}$`)));

    await expectText('Nothing left to send');
    expect(getUploadedKinds(phone.proxy)).toEqual(['front', 'back', 'imei', 'box']);
  },
);

test('resumes at the first missing photo after the app is killed', async () => {
  const phone = await createPhoneWithDraft();
  phone.proxy.holdResponses(/photos\/back$/);
  await renderApp(phone);
  await waitFor(() => expect(phone.api.state.devices[0].photos).toHaveLength(2));

  await restartApp(phone);

  await expectText('Enrollment confirmed');
  expect(getUploadedKinds(phone.proxy)).toEqual(['front', 'back', 'imei', 'box']);
});

test('keeps every photo until the confirmation arrives', async () => {
  const phone = await createPhoneWithDraft();
  phone.proxy.holdResponses(/photos\/box$/);

  await renderApp(phone);

  await waitFor(() => expect(phone.api.state.devices).toMatchObject([{ status: 'active' }]));
  expect(phone.services.fileStorage.listPhotos()).toHaveLength(4);
});

test('submits the other drafts when one is rejected, and reports them all', async () => {
  const phone = await createPhoneWithDraft();
  const rejectedDraft = storeDraft(phone, { imei: BLOCKLISTED_IMEI });
  storeDraft(phone);

  await renderApp(phone);

  await expectText('2 phones enrolled · 1 enrollment was rejected');
  expect(readStoredDrafts(phone)).toMatchObject([{ id: rejectedDraft.id, status: 'rejected' }]);
});
