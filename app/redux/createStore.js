import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { draftsPersistence, draftsSlice } from './slices/drafts';
import { inventoryCachePersistence, inventoryCacheSlice } from './slices/inventoryCache';
import { sessionPersistence, sessionSlice } from './slices/session';
import { settingsPersistence, settingsSlice } from './slices/settings';

const KEY_PREFIX = 'tenlo:';

const PERSISTED_SLICES = [
  [draftsSlice, draftsPersistence],
  [inventoryCacheSlice, inventoryCachePersistence],
  [sessionSlice, sessionPersistence],
  [settingsSlice, settingsPersistence],
];

/**
 * Each slice is stored under its own key, so a large one cannot make another unreadable. Thunks
 * receive `services` and `flushSlice` as their extra argument. `rehydration` resolves once the
 * stored state is loaded.
 */
export function createStore(services) {
  const { storage, getLastWrite } = trackWrites(services.keyValueStorage);

  /** Resolves once the slice is on disk. Unlike `persistor.flush`, it rejects if the write fails. */
  async function flushSlice(name) {
    await persistor.flush();
    await getLastWrite(KEY_PREFIX + name);
  }

  const store = configureStore({
    reducer: Object.fromEntries(
      PERSISTED_SLICES.map(([{ name, reducer }, persistence]) => {
        // Without `timeout: 0`, a slow read is replaced by empty state after 5 s.
        const config = { ...persistence, key: name, keyPrefix: KEY_PREFIX, storage, timeout: 0 };
        return [name, persistReducer(config, reducer)];
      }),
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, flushSlice } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });

  return { store, rehydration };
}

function trackWrites(keyValueStorage) {
  const reads = new Map();
  const lastWrites = new Map();

  // redux-persist takes a failed read for empty state, which must not replace the stored value.
  async function writeItem(key, value) {
    await reads.get(key);
    await keyValueStorage.setItem(key, value);
  }

  const storage = {
    getItem(key) {
      reads.set(key, keyValueStorage.getItem(key));
      return reads.get(key);
    },
    removeItem: (key) => keyValueStorage.removeItem(key),
    setItem(key, value) {
      lastWrites.set(key, writeItem(key, value));
      return lastWrites.get(key);
    },
  };
  return { storage, getLastWrite: (key) => lastWrites.get(key) };
}
