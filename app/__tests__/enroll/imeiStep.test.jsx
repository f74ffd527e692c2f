import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { ApiError } from '@tenlo/domain/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredDrafts } from '../support/draftFactories';
import { startWizard } from '../support/enrollmentSteps';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import { createSignedInPhone, renderApp } from '../support/renderApp';

describe('typing', () => {
  test('groups the digits', async () => {
    await startWizard();

    await fillField('IMEI', '352094118024');

    expect(screen.getByLabelText('IMEI')).toHaveDisplayValue('35 209411 8024');
  });

  test('counts the digits', async () => {
    await startWizard();

    await fillField('IMEI', '352094118024');

    await expectText('12/15');
  });

  test('does not count the digits of text that is not a number', async () => {
    await startWizard();

    await fillField('IMEI', 'R58X40ABCDE');

    expect(screen.queryByText(/\/15$/)).toBeNull();
  });

  test.each(['IMEI1:490154203237518', '490154203237518 / 01'])(
    'reduces the pasted text %p to its IMEI',
    async (text) => {
      await startWizard();

      await fillField('IMEI', text);

      expect(screen.getByLabelText('IMEI')).toHaveDisplayValue('49 015420 323751 8');
      expect(screen.getByLabelText('Check eligibility')).toBeEnabled();
    },
  );

  test.each([
    ['490154203237519', /its check digit does not match/],
    ['4901542032375181', /16 digits. Dial \*#06#/],
    ['49015420323751812345', /too long/],
    ['R58X40ABCDE', /not an IMEI/],
    ['IMEI2: 490154203237518', /That is IMEI 2/],
  ])('explains why %p cannot be checked', async (text, expectedError) => {
    await startWizard();

    await fillField('IMEI', text);

    await expectText(expectedError);
    expect(screen.getByLabelText('Check eligibility')).toBeDisabled();
  });

  test('reports missing digits only once the user has finished', async () => {
    await startWizard();
    await fillField('IMEI', '4901542');
    expect(screen.queryByText(/digits are missing/)).toBeNull();

    fireEvent(screen.getByLabelText('IMEI'), 'submitEditing');

    await expectText(/digits are missing/);
  });
});

describe('scanning', () => {
  test('moves on by itself after a good scan', async () => {
    const { services } = await startWizard();

    await services.camera.scanBarcode(`]C1${generateImei()}`);

    await expectText('Ready to enroll');
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('starts one draft when the camera reports two IMEIs in one frame', async () => {
    const phone = await startWizard();
    await screen.findByTestId('camera-barcode');
    const imeis = [generateImei(), generateImei()];
    const { onBarcode } = phone.services.camera.previewProps;

    act(() => imeis.forEach((imei) => onBarcode(imei)));

    await expectText('Ready to enroll');
    await waitFor(() => expect(readStoredDrafts(phone)).toMatchObject([{ imei: imeis[0] }]));
  });

  test('stays on the scanner after Back while the same barcode is in view', async () => {
    const { services } = await startWizard();
    const imei = generateImei();
    await services.camera.scanBarcode(imei);
    await pressButton('Back');

    await services.camera.scanBarcode(imei);

    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });

  test('shows a hint for a barcode that is not an IMEI, and keeps scanning', async () => {
    const { services } = await startWizard();

    await services.camera.scanBarcode('8806095368597');

    await expectText(/Not the IMEI/);
    expect(screen.getByTestId('camera-barcode')).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    const { services } = await startWizard();

    await pressControl('switch', 'Flashlight');

    await waitFor(() => expect(services.camera.previewProps.isTorchOn).toBe(true));
    expect(screen.getByLabelText('Flashlight')).toBeChecked();
  });

  test('releases the camera on another tab', async () => {
    const { services } = await startWizard();
    await screen.findByTestId('camera-barcode');

    await pressControl('tab', 'Inventory');

    await waitFor(() => expect(services.camera.previewProps).toBeNull());
  });

  test('releases the camera in the background', async () => {
    const { services } = await startWizard();
    await screen.findByTestId('camera-barcode');

    services.appState.setForeground(false);

    expect(services.camera.previewProps).toBeNull();
  });

  test('starts the camera again after it fails', async () => {
    const { services } = await startWizard();
    await screen.findByTestId('camera-barcode');
    act(() => services.camera.previewProps.onError(new ApiError('camera_unavailable', 'In use')));

    await pressButton('Retry');

    expect(await screen.findByTestId('camera-barcode')).toBeOnTheScreen();
  });
});

test('offers no way to enroll without the permission', async () => {
  async function createEmployee(api, role) {
    const employee = await signInAs(api, role);
    api.state.usersByEmail.get(employee.email).permissionOverrides.enroll = false;
    return employee;
  }

  await renderApp(await createSignedInPhone({ createEmployee }));

  await expectText('No devices yet');
  expect(screen.queryByText('Enroll')).toBeNull();
});
