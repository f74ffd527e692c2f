import { BLOCKLISTED_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { DAY_MS } from '@tenlo/domain/durations';
import { act, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {
  PHOTO_UPLOADS,
  createPhoneWithDraft,
  failStorageWrites,
  openDrafts,
  readStoredDrafts,
  storeDraft,
} from '../support/draftFactories';
import { expectText, pressButton } from '../support/interactions';
import { shiftPhoneClock } from '../support/phoneClock';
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

test('opens nothing over a required check from the message of a confirmation', async () => {
  const phone = await createPhoneWithDraft();
  const showToast = jest.spyOn(Toast, 'show');
  await renderApp(phone);
  await expectText('Enrollment confirmed');
  shiftPhoneClock(DAY_MS);
  phone.services.appState.setForeground(false);
  phone.services.appState.setForeground(true);
  await expectText('Confirm that it is still you');

  // The handler is called directly, because the toast may time out first on a slow machine.
  const [toast] = showToast.mock.lastCall;
  act(() => toast.props.onPress());

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(screen.queryByTestId('device-summary')).not.toBeOnTheScreen();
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

describe('with full storage', () => {
  async function failFirstWrite() {
    const phone = await createPhoneWithDraft();
    const restoreWrites = failStorageWrites(phone);
    await openDrafts(phone);
    await expectText('Storage full');
    return { ...phone, restoreWrites };
  }

  test('sends nothing and names the cause', async () => {
    const { proxy } = await failFirstWrite();

    await expectText(/^Free up some storage/);
    expect(proxy.getRequests('POST /devices')).toEqual([]);
  });

  test('submits once storage is freed', async () => {
    const { restoreWrites } = await failFirstWrite();

    restoreWrites();

    await expectText('Nothing left to send');
  });
});
