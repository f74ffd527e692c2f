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

test('does not request a next page at the end of the skeleton', async () => {
  const phone = await createSignedInPhone();
  createDevices(phone, 60);
  const releaseResponses = phone.proxy.holdResponses(LIST_ROUTE);
  await renderApp(phone);

  fireEvent(getList(), 'endReached');
  releaseResponses();

  await waitForStoredCache(phone);
  const requests = phone.proxy.getRequests(LIST_ROUTE);
  expect(requests.filter(({ url }) => url.includes('cursor='))).toEqual([]);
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
