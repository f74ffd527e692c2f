import { BLOCKLISTED_IMEI, UNKNOWN_MODEL_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { enrollDevice, startEnrollment } from '@tenlo/dev/testing/deviceFactories.js';
import { screen } from '@testing-library/react-native';
import { createPhoneWithDraft, storeDraft } from '../support/draftFactories';
import { enterImei, freezeTimer, openEnrollTab, startWizard } from '../support/enrollmentSteps';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { createSignedInPhone, renderApp } from '../support/renderApp';

test('names the brand and the model of an eligible phone', async () => {
  await startWizard();

  await enterImei();

  await expectText('Samsung');
  await expectText('Galaxy A15');
});

test.each([
  ['This phone cannot be financed', BLOCKLISTED_IMEI],
  ['This model is not supported', UNKNOWN_MODEL_IMEI],
])('stops at the reason %p', async (expectedTitle, imei) => {
  await startWizard();

  await enterImei(imei);

  await expectText(expectedTitle);
  expect(screen.queryByText('Take photos')).toBeNull();
});

test('returns to an empty scanner for another phone', async () => {
  await startWizard();
  await enterImei(BLOCKLISTED_IMEI);

  await pressButton('Scan another');

  expect(await screen.findByLabelText('IMEI')).toHaveDisplayValue('');
});

test('defers the check offline', async () => {
  const { services, proxy } = await startWizard();
  services.network.setOnline(false);

  await enterImei();

  await expectText('We will check it later');
  expect(proxy.getRequests('POST /eligibility')).toHaveLength(0);
});

test('warns not to hand over a phone whose check is deferred', async () => {
  const { services } = await startWizard();
  services.network.setOnline(false);

  await enterImei();

  await expectText('Do not hand the phone over yet');
});

test('runs a deferred check when the connection returns', async () => {
  const { services } = await startWizard();
  services.network.setOnline(false);
  await enterImei(BLOCKLISTED_IMEI);

  services.network.setOnline(true);

  await expectText('This phone cannot be financed');
});

test('checks again on request after the server did not answer', async () => {
  const { proxy } = await startWizard();
  const restoreRequests = proxy.dropRequests('POST /eligibility');
  await enterImei();
  await expectText('We will check it later');
  restoreRequests();

  await pressButton('Check again');

  await expectText('Ready to enroll');
});

test('refuses an IMEI of the cached inventory offline', async () => {
  const phone = await createSignedInPhone();
  const device = await enrollDevice(phone.employee);
  await renderApp(phone);
  await expectText(device.model);
  phone.services.network.setOnline(false);
  await pressControl('tab', 'Enroll');

  await enterImei(device.imei);

  await expectText('Already enrolled');
});

test('refuses the IMEI of a waiting draft', async () => {
  const phone = await createPhoneWithDraft();
  phone.services.network.setOnline(false);
  await openEnrollTab(phone);

  await enterImei(phone.draft.imei);

  await expectText('Already in your drafts');
});

test('accepts the IMEI of a discarded draft whose device is not abandoned yet', async () => {
  const phone = await createSignedInPhone();
  const { imei } = await startEnrollment(phone.employee);
  storeDraft(phone, { imei, status: 'discarded', photoKinds: [], sentFields: { imei } });
  phone.proxy.dropRequests('POST /devices');
  await openEnrollTab(phone);

  await enterImei(imei);

  await expectText('We will check it later');
});

test('does not let a double tap dismiss a refusal', async () => {
  const phone = await createPhoneWithDraft();
  phone.services.network.setOnline(false);
  await openEnrollTab(phone);
  freezeTimer(phone);

  await enterImei(phone.draft.imei);

  expect(await screen.findByLabelText('Scan another')).toBeDisabled();
});

test('stops at an IMEI that a discarded draft of another store still holds', async () => {
  const phone = await createSignedInPhone();
  const { imei } = await startEnrollment(phone.employee);
  const storeId = phone.api.state.stores[1].id;
  phone.api.state.devices[0].storeId = storeId;
  storeDraft(phone, { status: 'discarded', photoKinds: [], storeId, imei, sentFields: { imei } });
  await openEnrollTab(phone);

  await enterImei(imei);

  await expectText('Already enrolled');
});
