import { advanceClock } from '@tenlo/dev/testing/accountFactories.js';
import { issueCommand } from '@tenlo/dev/testing/deviceFactories.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { passVerification } from '../support/enrollmentSteps';
import { expectText, fillField, pressButton } from '../support/interactions';
import {
  ISSUE_ROUTE,
  confirmLock,
  openDeviceDetail,
  waitForSheetToClose,
} from '../support/inventoryFactories';
import { pressHardwareBack } from '../support/renderApp';

const MESSAGE_LABEL = 'Message to the customer';

const getButton = (name) => screen.getByRole('button', { name });

async function typeMessage(text) {
  await pressButton('Message');
  await fillField(MESSAGE_LABEL, text);
}

async function sendMessage(text) {
  await typeMessage(text);
  await pressButton('Send message');
}

async function closeSheetDuringLock() {
  await confirmLock();
  await screen.findByRole('button', { name: 'Lock phone', busy: true });
  pressHardwareBack();
  await waitForSheetToClose();
}

test('sends one lock for a double tap', async () => {
  const { proxy } = await openDeviceDetail();
  await pressButton('Lock');
  const button = await screen.findByRole('button', { name: 'Lock phone' });

  fireEvent.press(button);
  fireEvent.press(button);

  await expectText('Lock is on its way');
  expect(proxy.getRequests(ISSUE_ROUTE)).toHaveLength(1);
});

test.each([
  ['only spaces', '   '],
  ['161 characters', 'a'.repeat(161)],
])('does not allow a message of %s', async (_description, text) => {
  await openDeviceDetail();

  await typeMessage(text);

  expect(getButton('Send message')).toBeDisabled();
});

test('focuses the message field once its sheet has opened', async () => {
  await openDeviceDetail();
  TextInput.prototype.focus.mockClear();

  await pressButton('Message');

  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});

test('sends a message of 160 emoji', async () => {
  const { device } = await openDeviceDetail();
  const text = '🙂'.repeat(160);

  await sendMessage(text);

  await expectText('Message is on its way');
  expect(device.commands).toMatchObject([{ type: 'message', text }]);
});

test('keeps a typed message when Back closes its sheet', async () => {
  await openDeviceDetail();
  await typeMessage('Pay today');

  pressHardwareBack();
  await waitForSheetToClose();

  await pressButton('Message');
  expect(await screen.findByLabelText(MESSAGE_LABEL)).toHaveDisplayValue('Pay today');
});

test.each([
  ['RELEAS', true],
  ['RELEASE', false],
])('with "%s" typed, Release phone has disabled=%s', async (text, disabled) => {
  await openDeviceDetail({ role: 'admin' });
  await pressButton('Release');

  await fillField('Type RELEASE to confirm', text);

  expect(screen.getByRole('button', { name: 'Release phone', disabled })).toBeOnTheScreen();
});

test('does not send a message twice when its response is lost', async () => {
  const { device, proxy } = await openDeviceDetail();
  const restoreResponses = proxy.dropResponses(ISSUE_ROUTE);
  await sendMessage('Pay today');
  await expectText('No connection');
  restoreResponses();

  await pressButton('Send message');

  await expectText('Message is on its way');
  expect(device.commands).toHaveLength(1);
});

test('sends the same text again once the first message is confirmed', async () => {
  const { device } = await openDeviceDetail();
  await sendMessage('Pay today');
  await waitForSheetToClose();

  await sendMessage('Pay today');

  await waitFor(() => expect(device.commands).toHaveLength(2));
});

test('shows a lock whose response was lost once its sheet is closed', async () => {
  const { proxy } = await openDeviceDetail();
  proxy.dropResponses(ISSUE_ROUTE);
  await confirmLock();
  await expectText('No connection');

  await pressButton('Cancel');

  await expectText('Lock is on its way');
});

test('allows no other command while the request of a closed sheet is in flight', async () => {
  const { proxy } = await openDeviceDetail();
  proxy.holdResponses(ISSUE_ROUTE);

  await closeSheetDuringLock();

  await expectText('Sending the lock…');
  expect(getButton('Message')).toBeDisabled();
});

test('shows a lock whose response is lost after its sheet was closed', async () => {
  const { proxy } = await openDeviceDetail();
  const acceptedRequest = new Promise((resolve) => {
    proxy.interceptRequests(ISSUE_ROUTE, (request) =>
      request.forwardToApi().then(() => resolve(request)),
    );
  });
  await closeSheetDuringLock();

  (await acceptedRequest).dropConnection();

  await expectText('Lock is on its way');
});

test('shows no expiry error in a sheet once the checks have been passed again', async () => {
  const { api } = await openDeviceDetail();
  await advanceClock(api, LIFETIMES_MS.faceCheck);
  await confirmLock();

  await passVerification();

  await waitFor(() => expect(screen.queryByText('Validate presence')).not.toBeOnTheScreen());
  await expectText('Lock this phone?');
  expect(screen.queryByText('Your face check expired')).not.toBeOnTheScreen();
});

test("shows a colleague's pending command after a 409", async () => {
  const { device, employee } = await openDeviceDetail({ role: 'admin' });
  await issueCommand(employee, device, 'release');

  await confirmLock();

  await expectText('Another action is on its way');
  await expectText('Release is on its way');
});

test('hides an action after a 403', async () => {
  const { api, employee } = await openDeviceDetail();
  api.state.usersByEmail.get(employee.email).permissionOverrides = { lock: false };

  await confirmLock();

  await expectText('You do not have permission');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Lock' })).not.toBeOnTheScreen());
});

test('explains offline why a command cannot be sent', async () => {
  const { services } = await openDeviceDetail();
  services.network.setOnline(false);

  await pressButton('Lock');

  await expectText('This needs a connection');
  expect(getButton('Lock phone')).toBeDisabled();
});

test('warns that a command cannot reach a phone that is not connected', async () => {
  await openDeviceDetail({ connectedAt: null });

  await pressButton('Lock');

  await expectText('This phone is not connected yet');
});
