import { BLOCKLISTED_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithDraft,
  failStorageWrites,
  readStoredDrafts,
  resumeDraft,
} from '../support/draftFactories';
import { freezeTimer, openEnrollTab } from '../support/enrollmentSteps';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';

test('leads to the detail of the new device', async () => {
  const { api, draft } = await resumeDraft({ customerRef: '' });
  await fillField('Customer reference', ' CR-77 ');

  await pressButton('Submit');

  await expectText('Connect it before handing it over');
  expect(api.state.devices).toMatchObject([
    { imei: draft.imei, customerRef: 'CR-77', status: 'active' },
  ]);
});

test.each([
  ['an empty', '  ', 'Type the number on the financing contract.'],
  ['a 65-character', 'C'.repeat(65), 'Use 64 characters or fewer.'],
])('does not submit %s reference', async (description, customerRef, expectedError) => {
  const { proxy } = await resumeDraft({ customerRef });

  await pressButton('Submit');

  await expectText(expectedError);
  expect(proxy.getRequests('POST /devices')).toHaveLength(0);
});

test('shows a 64-character reference in full', async () => {
  const customerRef = 'C'.repeat(64);

  await resumeDraft({ customerRef });

  await expectText(customerRef);
});

test('submits once on a double tap', async () => {
  const { proxy } = await resumeDraft();
  const submitButton = await screen.findByRole('button', { name: 'Submit', disabled: false });

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);

  await expectText('Connect it before handing it over');
  expect(proxy.getRequests('POST /devices')).toHaveLength(1);
});

test('does not let a double tap on Resume submit the draft', async () => {
  const phone = await createPhoneWithDraft({ status: 'editing' });
  await openEnrollTab(phone);
  freezeTimer(phone);

  await pressButton('Resume');

  expect(await screen.findByLabelText('Submit')).toBeDisabled();
});

test('does not let a double tap on Submit dismiss the result', async () => {
  const phone = await resumeDraft();
  await screen.findByRole('button', { name: 'Submit', disabled: false });
  phone.services.network.setOnline(false);
  freezeTimer(phone);

  await pressButton('Submit');

  expect(await screen.findByLabelText('Enroll another')).toBeDisabled();
});

test('shows how many photos the server has', async () => {
  const { proxy } = await resumeDraft();
  proxy.holdResponses(/photos\/imei$/);

  await pressButton('Submit');

  expect(await screen.findByLabelText('2 of 4 photos sent')).toHaveAccessibilityValue({ now: 2 });
});

test('does not leave another tab when the confirmation arrives', async () => {
  const { proxy } = await resumeDraft();
  const releaseResponses = proxy.holdResponses('POST /devices');
  await pressButton('Submit');
  await pressControl('tab', 'Profile');

  releaseResponses();

  await expectText('Enrollment confirmed');
  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('shows the reason when the server refuses the phone', async () => {
  await resumeDraft({ imei: BLOCKLISTED_IMEI });

  await pressButton('Submit');

  await expectText('This phone cannot be financed');
  expect(screen.getByLabelText('Correct')).toBeOnTheScreen();
});

test('discards a refused enrollment from its result', async () => {
  const phone = await resumeDraft({ imei: BLOCKLISTED_IMEI });
  await pressButton('Submit');
  await expectText('This phone cannot be financed');
  await pressButton('Discard');

  await pressButton('Discard enrollment');

  await waitFor(() => expect(readStoredDrafts(phone)).toEqual([]));
});

test('has the draft on disk when it says that it is saved', async () => {
  const phone = await resumeDraft();
  phone.services.network.setOnline(false);

  await pressButton('Submit');

  await expectText('Saved on your phone');
  expect(readStoredDrafts(phone)).toMatchObject([{ status: 'queued' }]);
});

test('does not say that a draft is saved while its write is pending', async () => {
  const { services } = await resumeDraft();
  services.network.setOnline(false);
  services.keyValueStorage.setItem.mockReturnValue(new Promise(() => {}));

  await pressButton('Submit');

  await waitFor(() =>
    expect(services.keyValueStorage.setItem).toHaveBeenCalledWith(
      'tenlo:drafts',
      expect.stringContaining('queued'),
    ),
  );
  expect(screen.queryByText('Saved on your phone')).toBeNull();
});

test('stays on the review when the write fails', async () => {
  const phone = await resumeDraft();
  await screen.findByLabelText('Submit');
  failStorageWrites(phone);

  await pressButton('Submit');

  await expectText('Could not save on your phone');
  expect(screen.getByLabelText('Customer reference')).toHaveDisplayValue('CR-204518');
});

test('submits after a failed write once the disk has room', async () => {
  const phone = await resumeDraft();
  await screen.findByLabelText('Submit');
  const restoreWrites = failStorageWrites(phone);
  await pressButton('Submit');
  await expectText('Could not save on your phone');
  restoreWrites();

  await pressButton('Submit');

  await expectText('Connect it before handing it over');
});
