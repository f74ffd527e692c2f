import { cancelCommand, issueCommand } from '@tenlo/dev/testing/deviceFactories.js';
import { screen } from '@testing-library/react-native';
import { expectText, fillField, pressButton } from '../support/interactions';
import {
  createDevice,
  deliverCommands,
  findDeviceRow,
  openDevice,
  openInventory,
} from '../support/inventoryFactories';

/** Returns a function that lists which of `texts` rendered again: a render replaces their props. */
function trackRenders(texts) {
  const getProps = (text) => screen.getByText(text).props;
  const initialProps = texts.map(getProps);
  return () => texts.filter((text, index) => getProps(text) !== initialProps[index]);
}

test('a search renders none of the rows that stay listed', async () => {
  const phone = await openInventory([
    { customerRef: 'B-1' },
    { customerRef: 'A-1' },
    { customerRef: 'A-2' },
  ]);
  const listRenderedTexts = trackRenders(['A-1', 'A-2']);
  const serverOnlyDevice = createDevice(phone, { customerRef: 'A-3' });

  await fillField('Search the inventory', 'A');
  await fillField('Search the inventory', 'A-');
  await findDeviceRow(serverOnlyDevice);

  expect(listRenderedTexts()).toEqual([]);
});

test("a delivered lock renders only its device's row", async () => {
  const phone = await openInventory([
    { customerRef: 'A-1' },
    { customerRef: 'A-2' },
    { customerRef: 'A-3' },
  ]);
  const listRenderedTexts = trackRenders(['A-1', 'A-2', 'A-3']);
  await issueCommand(phone.employee, phone.devices[1], 'lock');
  await openDevice(phone.devices[1]);
  await pressButton('Back');
  await expectText('Lock is on its way');

  deliverCommands(phone);
  await screen.findByRole('radio', { name: 'Locked, 1' });

  expect(listRenderedTexts()).toEqual(['A-2']);
});

test('a delivered message renders only its own history row', async () => {
  const phone = await openInventory([{}]);
  const [device] = phone.devices;
  await cancelCommand(
    phone.employee,
    await issueCommand(phone.employee, device, 'message', 'First'),
  );
  await issueCommand(phone.employee, device, 'message', 'Second');
  await openDevice(device);
  const listRenderedTexts = trackRenders(['First', 'Second']);

  deliverCommands(phone);
  await expectText('Delivered');

  expect(listRenderedTexts()).toEqual(['Second']);
});
