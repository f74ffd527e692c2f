import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import enrollTexts from '../../localization/en/enroll.json';
import { fillField, pressButton, pressControl } from './interactions';
import { createSignedInPhone, renderApp } from './renderApp';

export async function openEnrollTab(phone) {
  await renderApp(phone);
  await pressControl('tab', 'Enroll');
}

/** A new phone that shows the first step. */
export async function startWizard() {
  const phone = await createSignedInPhone();
  await openEnrollTab(phone);
  return phone;
}

export async function enterImei(imei = generateImei()) {
  await fillField('IMEI', imei);
  await pressButton('Check eligibility');
}

export async function openCamera(imei) {
  await enterImei(imei);
  await pressButton('Take photos');
}

export async function takePhotos(kinds = PHOTO_KINDS) {
  for (const kind of kinds) {
    await screen.findByText(enrollTexts.capture.guides[kind]);
    await waitFor(() => expect(screen.getByLabelText('Take photo')).toBeEnabled());
    await fireEvent.press(screen.getByLabelText('Take photo'));
  }
}

/** Passes the face check and the store validation that an expiry presents over the tabs. */
export async function passVerification() {
  await pressButton('Start');
  await pressButton('Validate presence');
}

/** Makes `timer.waitMs` never resolve, so that the double-tap guard stays active. */
export function freezeTimer({ services }) {
  services.timer.waitMs.mockReturnValue(new Promise(() => {}));
}
