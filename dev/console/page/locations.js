import { formatCoordinates, parseCoordinates } from '@tenlo/domain/coordinates';
import { sendRequest } from './devApi.js';
import { createHandler, getElement, showToast } from './dom.js';

export function setUpLocationForms(previewState, stores) {
  for (const select of document.querySelectorAll('select[name=storeId]')) {
    select.append(...stores.map(({ id, name }) => new Option(name, id)));
  }
  renderPreviewLocation(previewState, stores);
  setUpPreviewForm(stores);
  setUpStoreForm(stores, findStoreAt(stores, previewState.location) ?? stores[0]);
}

function renderPreviewLocation({ location, locationState }, stores) {
  const fields = getElement('location-form').elements;
  fields.storeId.value = findStoreAt(stores, location)?.id ?? '';
  fields.coordinates.value = formatCoordinates(location);
  fields.accuracyM.value = location.accuracyM;
  fields.mocked.checked = location.mocked;
  fields.locationState.value = locationState;
}

function setUpPreviewForm(stores) {
  const form = getElement('location-form');
  const { storeId, coordinates, accuracyM, mocked, locationState } = form.elements;

  form.onchange = createHandler(async ({ target }) => {
    if (target === storeId) {
      const store = stores.find(({ id }) => id === storeId.value);
      if (!store) return coordinates.select();
      coordinates.value = formatCoordinates(store);
    }
    const previewState = await sendRequest('PATCH', '/preview', {
      locationState: locationState.value,
      location: {
        ...readCoordinates(coordinates),
        accuracyM: accuracyM.valueAsNumber,
        mocked: mocked.checked,
      },
    });
    renderPreviewLocation(previewState, stores);
    showToast('Preview location updated');
  });
}

function setUpStoreForm(stores, initialStore) {
  const form = getElement('store-form');
  const { storeId, coordinates } = form.elements;
  storeId.value = initialStore.id;

  getElement('locate').onclick = createHandler(async () => {
    const { coords } = await new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(resolve, reject);
    });
    coordinates.value = formatCoordinates({ lat: coords.latitude, lng: coords.longitude });
  });

  form.onsubmit = createHandler(async () => {
    const store = stores.find(({ id }) => id === storeId.value);
    const path = `/stores/${store.id}/location`;
    Object.assign(store, await sendRequest('PUT', path, readCoordinates(coordinates)));
    renderPreviewLocation(await sendRequest('GET', '/preview'), stores);
    showToast(`${store.name} is now at ${formatCoordinates(store)}`);
  });
}

function findStoreAt(stores, { lat, lng }) {
  return stores.find((store) => store.lat === lat && store.lng === lng);
}

function readCoordinates({ value }) {
  const { error, ...coordinates } = parseCoordinates(value);
  if (error) throw new Error(`“${value}” is not a latitude and longitude, like 19.4326, -99.1332.`);
  return coordinates;
}
