import { randomUUID } from 'node:crypto';
import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { SAMPLE_JPEG } from '@tenlo/dev/testing/sampleJpeg.js';
import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { openEnrollTab } from './enrollmentSteps';
import { pressButton } from './interactions';
import { createSignedInPhone, renderApp } from './renderApp';

const STORAGE_KEY = 'tenlo:drafts';

export const PHOTO_UPLOADS = /^PUT .*\/photos\//;

export function readStoredDrafts({ services }) {
  const { drafts = '[]' } = JSON.parse(services.keyValueStorage.items.get(STORAGE_KEY) ?? '{}');
  return JSON.parse(drafts);
}

/** Stores a queued draft of `phone.employee` and its photos, in version 1 of the stored format. */
export function storeDraft(phone, { photoKinds = PHOTO_KINDS, ...fields } = {}) {
  const { employee, services } = phone;
  const draft = {
    id: randomUUID(),
    userId: employee.user.id,
    storeId: employee.store.id,
    storeName: employee.store.name,
    imei: generateImei(),
    createdAt: Date.now(),
    status: 'queued',
    step: 'review',
    brand: 'Samsung',
    model: 'Galaxy A15',
    customerRef: 'CR-204518',
    photos: Object.fromEntries(photoKinds.map((kind) => [kind, `${randomUUID()}.jpg`])),
    retakenKinds: [],
    sentFields: null,
    rejection: null,
    ...fields,
  };
  Object.values(draft.photos).forEach((name) => services.fileStorage.photos.set(name, SAMPLE_JPEG));
  const storedState = {
    drafts: JSON.stringify([draft, ...readStoredDrafts(phone)]),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  };
  services.keyValueStorage.items.set(STORAGE_KEY, JSON.stringify(storedState));
  return draft;
}

export async function createPhoneWithDraft(fields) {
  const phone = await createSignedInPhone();
  return { ...phone, draft: storeDraft(phone, fields) };
}

/** A new phone whose wizard shows an unfinished draft, by default at its filled review. */
export async function resumeDraft(fields) {
  const phone = await createPhoneWithDraft({ status: 'editing', ...fields });
  await openEnrollTab(phone);
  await pressButton('Resume');
  return phone;
}

export async function openDrafts(phone) {
  await renderApp(phone);
  await pressButton(/^\d+ enrollments? (waiting|was|were)/);
}

/** Makes `methodName` of the storage fail for the drafts until the returned function is called. */
function failStorageCalls({ services }, methodName) {
  const method = services.keyValueStorage[methodName];
  const implementation = method.getMockImplementation();
  // redux-persist logs each failure.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  method.mockImplementation(async (key, value) => {
    if (key === STORAGE_KEY) throw new Error(`${methodName} failed for the key ${key}`);
    return implementation(key, value);
  });
  return () => method.mockImplementation(implementation);
}

export const failStorageReads = (phone) => failStorageCalls(phone, 'getItem');

export const failStorageWrites = (phone) => failStorageCalls(phone, 'setItem');
