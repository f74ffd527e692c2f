import { createEnrolledAccount } from '@tenlo/dev/testing/accountFactories.js';
import { ApiError } from '@tenlo/domain/errors';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import { createSignedInPhone, renderApp } from '../support/renderApp';

/** `stores` replaces the list that the API returns. */
async function openStoreSelection(stores) {
  const phone = await createSignedInPhone({ createEmployee: createEnrolledAccount });
  if (stores) phone.proxy.stubResponses('GET /stores', 200, { stores });
  await renderApp(phone);
  return phone;
}

function buildBranches(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${index}`,
    name: `Sucursal ${index}`,
  }));
}

async function validateStore(name = 'Plaza Centro') {
  await pressControl('radio', name);
  await pressButton('Validate presence');
}

async function failToLocate(reason) {
  const phone = await openStoreSelection();
  phone.services.location.readFix.mockRejectedValueOnce(new ApiError(reason));
  await validateStore();
  return phone;
}

test('reads one fix and opens the tabs', async () => {
  const { services } = await openStoreSelection();

  await validateStore();

  expect(await screen.findByRole('tab', { name: 'Inventory' })).toBeSelected();
  expect(services.location.readFix).toHaveBeenCalledTimes(1);
});

test('starts with the store used last selected', async () => {
  await openStoreSelection([
    { id: '2', name: 'Galerías Norte', lastValidatedAt: new Date() },
    { id: '1', name: 'Plaza Centro', lastValidatedAt: null },
  ]);

  expect(await screen.findByRole('radio', { name: /^Galerías Norte/ })).toBeChecked();
});

test('finds one of 500 stores, ignoring accents', async () => {
  await openStoreSelection([...buildBranches(499), { id: 'last', name: 'Coyoacán' }]);

  await fillField('Search your stores', 'coyoacan');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Coyoacán');
});

test('clears a selection that the search hides', async () => {
  await openStoreSelection(buildBranches(7));
  await pressControl('radio', 'Sucursal 3');

  await fillField('Search your stores', 'Polanco');

  expect(screen.getByRole('button', { name: 'Validate presence' })).toBeDisabled();
});

test('says whom to ask when no store is assigned', async () => {
  await openStoreSelection([]);

  await expectText(/^Ask your administrator to assign you one/);
});

test('shows a long distance in kilometres', async () => {
  await openStoreSelection();

  await validateStore('Galerías Norte');

  await expectText('You are 5.8 km from Galerías Norte');
});

test('reports an imprecise fix instead of a distance that is within its error', async () => {
  const { api, services } = await openStoreSelection();
  const { lat, lng } = api.state.stores[0];
  services.location.readFix.mockResolvedValue({ lat: lat + 0.008, lng, accuracyM: 1500 });

  await validateStore();

  await expectText('Your location is not precise enough');
});

test('explains a refused mock location', async () => {
  const { api, services } = await openStoreSelection();
  const { lat, lng } = api.state.stores[0];
  services.location.readFix.mockResolvedValue({ lat, lng, accuracyM: 5, mocked: true });

  await validateStore();

  await expectText('Your location is simulated');
});

test("shows this platform's steps when the permission is denied", async () => {
  await failToLocate('location_denied');

  await expectText(
    Platform.select({ ios: /While Using the App/, android: /Allow only while using the app/ }),
  );
});

test('opens the location settings when location is off', async () => {
  const { services } = await failToLocate('location_disabled');

  await pressButton('Open settings');

  expect(services.system.openLocationSettings).toHaveBeenCalled();
});

test('validates on Retry after the location times out', async () => {
  await failToLocate('location_timeout');

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Inventory' })).toBeSelected();
});
