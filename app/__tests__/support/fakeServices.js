import { randomUUID } from 'node:crypto';
import { SAMPLE_FRAMES } from '@tenlo/dev/testing/sampleJpeg.js';
import { act } from '@testing-library/react-native';
import { createFakeCamera } from './fakeCamera';
import { createFakeFileStorage } from './fakeFileStorage';

function createFakeStorage() {
  const items = new Map();
  const removeItem = async (key) => void items.delete(key);
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem,
    deleteItem: removeItem,
  };
}

function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(nextValue) {
      value = nextValue;
      act(() => listeners.forEach((listener) => listener()));
    },
  };
}

function createFakeNetwork(proxy) {
  const { getValue, setValue, subscribe } = createObservable(true);
  let restoreRequests;
  return {
    isOnline: getValue,
    subscribe,
    /** Offline, every request fails too. */
    setOnline(isOnline) {
      restoreRequests?.();
      if (!isOnline) restoreRequests = proxy.dropRequests(/./);
      setValue(isOnline);
    },
  };
}

function createFakeAppState() {
  const { getValue, setValue, subscribe } = createObservable(true);
  return { isForeground: getValue, setForeground: setValue, subscribe };
}

/** The services of one phone that is at `store`. Its storage lasts across renders of App. */
export function createFakeServices({ proxy, store }) {
  return {
    apiUrl: proxy.url,
    appState: createFakeAppState(),
    camera: createFakeCamera(),
    createId: randomUUID,
    fileStorage: createFakeFileStorage(),
    haptics: {
      playTap: jest.fn(),
      playSuccess: jest.fn(),
      playError: jest.fn(),
      playCue: jest.fn(),
    },
    images: {
      compressPhoto: jest.fn(async ({ uri }) => uri),
      encodeFrame: jest.fn(async () => SAMPLE_FRAMES[0]),
    },
    keyValueStorage: createFakeStorage(),
    location: {
      readFix: jest.fn(async () => ({
        lat: store.lat,
        lng: store.lng,
        accuracyM: 20,
        mocked: false,
      })),
    },
    network: createFakeNetwork(proxy),
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn(),
      getCredential: jest.fn(),
    },
    secureStore: createFakeStorage(),
    timer: { waitMs: jest.fn(async () => {}) },
    system: {
      applyTheme: jest.fn(),
      openBrowser: jest.fn(),
      openAppSettings: jest.fn(),
      openLocationSettings: jest.fn(),
    },
  };
}
