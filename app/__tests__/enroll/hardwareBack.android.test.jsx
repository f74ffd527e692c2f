import { screen } from '@testing-library/react-native';
import { resumeDraft } from '../support/draftFactories';
import { openCamera, startWizard } from '../support/enrollmentSteps';
import { expectText } from '../support/interactions';
import { pressHardwareBack } from '../support/renderApp';

test('goes back one step', async () => {
  await resumeDraft();
  await expectText('Step 4 of 4');

  pressHardwareBack();

  await expectText('Step 3 of 4');
});

test('closes the camera and stays on the photos', async () => {
  await startWizard();
  await openCamera();
  await screen.findByTestId('camera-front');

  pressHardwareBack();

  await expectText('Step 3 of 4');
});

test('leaves the first step for Inventory', async () => {
  await startWizard();
  await expectText('Step 1 of 4');

  pressHardwareBack();

  await expectText('No devices yet');
});
