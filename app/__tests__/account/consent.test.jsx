import { createAccount } from '@tenlo/dev/testing/accountFactories.js';
import { createUnapprovedEmployee } from '@tenlo/dev/testing/stageFactories.js';
import { screen } from '@testing-library/react-native';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { createSignedInPhone, renderApp } from '../support/renderApp';

async function openConsent() {
  await renderApp(await createSignedInPhone({ createEmployee: createAccount }));
}

async function declineFaceUse() {
  await openConsent();
  await pressControl('switch', /^Data processing/);
  await pressButton('Continue');
  await expectText('You cannot sign in without face verification');
}

test('starts with both consents off', async () => {
  await openConsent();

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

test('does not continue without consent to data processing', async () => {
  await openConsent();

  await pressControl('switch', /^Face verification/);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('lets a user who declined face use consent after all', async () => {
  await declineFaceUse();

  await pressButton('Review my choices');
  await pressControl('switch', /^Face verification/);
  await pressButton('Continue');

  await expectText('Set up your face');
});

test('lets a user who declined face use exit', async () => {
  await declineFaceUse();

  await pressButton('Exit');

  await expectText('I have an invitation');
});

test('lets a user who declined face use request deletion', async () => {
  await declineFaceUse();

  await pressButton('Request account deletion');
  await pressButton('Request deletion');
  await pressButton('Delete my account');

  await expectText('Request filed');
});

test('goes on to face enrollment once an administrator has approved it', async () => {
  const phone = await createSignedInPhone({ createEmployee: createUnapprovedEmployee });
  await renderApp(phone);
  await pressButton('Check again');
  await expectText('Not approved yet');
  const { body: access } = await phone.employee.get('/me');
  phone.proxy.stubResponses('GET /me', 200, { ...access, accessStage: 'face_enrollment' });

  await pressButton('Check again');

  await expectText('Set up your face');
});
