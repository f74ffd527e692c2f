import {
  advanceClock,
  renewAccess,
  signIn,
  signInAs,
} from '@tenlo/dev/testing/accountFactories.js';
import { DAY_MS, LIFETIMES_MS } from '@tenlo/domain/durations';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithDraft,
  openDrafts,
  readStoredDrafts,
  storeDraft,
} from '../support/draftFactories';
import {
  openCamera,
  openEnrollTab,
  passVerification,
  takePhotos,
} from '../support/enrollmentSteps';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import { shiftPhoneClock } from '../support/phoneClock';
import { createSignedInPhone, renderApp, restartApp, storeSignIn } from '../support/renderApp';

test('submits after an expired face check and store validation pass again', async () => {
  const phone = await createPhoneWithDraft();
  await advanceClock(phone.api, LIFETIMES_MS.storeSession);
  await renderApp(phone);

  await passVerification();

  await expectText('Enrollment confirmed');
});

test('submits after the user whose token expired signs in again', async () => {
  const phone = await createPhoneWithDraft();
  const { api, employee, services } = phone;
  await advanceClock(api, LIFETIMES_MS.appToken);
  await renderApp(phone);
  await waitFor(() =>
    expect(services.keyValueStorage.items.get('tenlo:session')).toContain('"access":"null"'),
  );
  const newSignIn = { ...employee, ...(await signIn(api, employee)) };
  await renewAccess(newSignIn);
  await storeSignIn(phone, newSignIn);

  await restartApp(phone);

  await expectText('Enrollment confirmed');
});

test('leaves the drafts screen for sign-in when the token expires', async () => {
  const phone = await createPhoneWithDraft();
  phone.services.network.setOnline(false);
  await openDrafts(phone);
  await advanceClock(phone.api, LIFETIMES_MS.appToken);

  phone.services.network.setOnline(true);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(readStoredDrafts(phone)).toMatchObject([{ status: 'queued' }]);
});

test('saves a draft offline with both checks expired', async () => {
  const phone = await createSignedInPhone();
  shiftPhoneClock(DAY_MS);
  phone.services.network.setOnline(false);
  await openEnrollTab(phone);
  await openCamera();
  await takePhotos();
  await pressButton('Continue');
  await fillField('Customer reference', 'CR-77');

  await pressButton('Submit');

  await expectText('Saved on your phone');
  await expectText('It will be sent once you validate your presence at Plaza Centro.');
});

test('returns from a draft to the check that the user skipped', async () => {
  const phone = await createPhoneWithDraft();
  phone.proxy.dropRequests(/./);
  shiftPhoneClock(DAY_MS);
  await renderApp(phone);
  await pressButton('Start');
  await pressButton('Continue offline');
  await pressButton('1 enrollment waiting to send');

  await pressButton('Validate');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('holds the draft of another store until that store is validated', async () => {
  const phone = await createSignedInPhone();
  const otherStore = phone.api.state.stores[1];
  storeDraft(phone, { storeId: otherStore.id, storeName: otherStore.name });
  await openDrafts(phone);
  await pressButton('Change store');
  await pressControl('radio', new RegExp(otherStore.name));
  phone.services.location.readFix.mockResolvedValue({
    lat: otherStore.lat,
    lng: otherStore.lng,
    accuracyM: 20,
    mocked: false,
  });

  await pressButton('Validate presence');

  await expectText('Enrollment confirmed');
  expect(phone.proxy.getRequests('POST /devices')).toHaveLength(1);
});

test('neither shows nor submits the drafts of another user', async () => {
  const phone = await createPhoneWithDraft();
  storeDraft(phone, { status: 'editing' });
  const otherEmployee = await signInAs(phone.api, 'associate');
  const ownDraft = storeDraft({ ...phone, employee: otherEmployee });
  await storeSignIn(phone, otherEmployee);

  await openEnrollTab(phone);

  await waitFor(() => expect(phone.services.fileStorage.listPhotos()).toHaveLength(8));
  await waitFor(() => expect(screen.queryByText(/waiting to send|unfinished/)).toBeNull());
  expect(phone.api.state.devices).toMatchObject([{ imei: ownDraft.imei }]);
});

test('keeps the draft of a user who has lost the permission, and says why', async () => {
  const phone = await createPhoneWithDraft();
  phone.api.state.usersByEmail.get(phone.employee.email).permissionOverrides.enroll = false;

  await openDrafts(phone);

  await expectText(/You can no longer enroll phones/);
});

test('deletes the drafts of an account that is being deleted', async () => {
  const phone = await createPhoneWithDraft({ status: 'editing' });
  await renderApp(phone);
  await pressControl('tab', 'Profile');
  await pressButton('Request account deletion');
  await pressButton('Request deletion');

  await pressButton('Delete my account');

  await waitFor(() => expect(phone.services.fileStorage.listPhotos()).toEqual([]));
  expect(readStoredDrafts(phone)).toEqual([]);
});
