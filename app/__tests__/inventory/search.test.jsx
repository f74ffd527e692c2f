import { buildImei } from '@tenlo/dev/demo/demoCompanies.js';
import { SECOND_MS } from '@tenlo/domain/durations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import {
  LIST_ROUTE,
  expectNoDeviceRow,
  findDeviceRow,
  openInventory,
} from '../support/inventoryFactories';

const SEARCH_LABEL = 'Search the inventory';

test.each([
  ['part of its IMEI', '94 77-7777'],
  ['its model', 'moto g24'],
  ['its customer reference, without the accent', 'pena-7'],
])('finds a device by %s', async (_description, searchText) => {
  const {
    devices: [otherDevice, device],
  } = await openInventory([
    {},
    { imei: buildImei(777_777), model: 'Moto G24', customerRef: 'PEÑA-7' },
  ]);

  await fillField(SEARCH_LABEL, searchText);

  await expectNoDeviceRow(otherDevice);
  expect(await findDeviceRow(device)).toBeOnTheScreen();
});

test('sends one request for a burst of keystrokes', async () => {
  const { proxy } = await openInventory([{}]);
  const field = screen.getByLabelText(SEARCH_LABEL);

  jest.useFakeTimers();
  for (const text of ['n', 'no', 'nok', 'nokia']) fireEvent.changeText(field, text);
  act(() => jest.advanceTimersByTime(SECOND_MS));
  jest.useRealTimers();

  await expectText('No matches');
  const searchRequests = proxy.getRequests(LIST_ROUTE).filter(({ url }) => url.includes('q='));
  expect(searchRequests).toMatchObject([{ url: expect.stringContaining('q=nokia') }]);
});

test('scrolls to the first result of a search', async () => {
  await openInventory([{}]);
  const scrollToOffset = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToOffset');

  await fillField(SEARCH_LABEL, 'galaxy');

  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false }));
});

test('announces the number of results', async () => {
  await openInventory([{}, { model: 'Moto G24' }]);

  await fillField(SEARCH_LABEL, 'moto');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 result'),
  );
});

test('widens a search that has no match under the selected chip', async () => {
  const {
    devices: [device],
  } = await openInventory([{}]);
  await pressControl('radio', 'Locked, 0');
  await fillField(SEARCH_LABEL, device.customerRef);

  await pressButton('Search all devices');

  expect(await findDeviceRow(device)).toBeOnTheScreen();
});
