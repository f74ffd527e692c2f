import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectText, pressButton } from '../support/interactions';
import {
  LIST_ROUTE,
  createDevice,
  createDevices,
  pullToRefresh,
  waitForStoredCache,
} from '../support/inventoryFactories';
import { createSignedInPhone, renderApp } from '../support/renderApp';

const getList = () => screen.getByTestId('device-list');

async function openTwoPageInventory() {
  const phone = await createSignedInPhone();
  createDevices(phone, 60);
  await renderApp(phone);
  await waitForStoredCache(phone);
  return phone;
}

test('appends the next page at the end of the list', async () => {
  await openTwoPageInventory();

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(60));
});

test('retries a page that failed to load', async () => {
  const { proxy } = await openTwoPageInventory();
  const restoreRequests = proxy.dropRequests(LIST_ROUTE);
  fireEvent(getList(), 'endReached');
  await expectText('No connection');
  restoreRequests();

  await pressButton('Retry');

  await waitFor(() => expect(getList().props.data).toHaveLength(60));
});

test('finishes a refresh that is in flight before it appends the next page', async () => {
  const phone = await openTwoPageInventory();
  createDevice(phone);

  pullToRefresh();
  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(61));
});
