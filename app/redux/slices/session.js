import { createSelector, createSlice } from '@reduxjs/toolkit';
import { ACCESS_STAGES } from '@tenlo/domain/access';
import { hasExpired } from '@tenlo/domain/durations';

export const sessionPersistence = { version: 1, whitelist: ['access', 'store', 'lastStores'] };

const initialState = {
  access: null,
  /** The store that this sign-in validated last, `{ id, name }`. It outlives its StoreSession. */
  store: null,
  /** Maps a user id to `{ storeId, validatedAt }`. It outlives the sign-in. */
  lastStores: {},
  isVerificationDeferred: false,
  /** `expired`, `disabled`, `revoked` or `deleted`; null when the user chose to sign out. */
  signOutReason: null,
};

function lowerStage({ access }, stage) {
  if (access && ACCESS_STAGES.indexOf(stage) < ACCESS_STAGES.indexOf(access.accessStage)) {
    access.accessStage = stage;
  }
}

function applyStoreSession(state, storeSession) {
  const { storeId, storeName, validatedAt } = storeSession;
  state.store = { id: storeId, name: storeName };
  state.lastStores[state.access.user.id] = { storeId, validatedAt };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accessReceived(state, { payload: access }) {
      state.access = access;
      state.isVerificationDeferred = false;
      state.signOutReason = null;
      if (access.storeSession) applyStoreSession(state, access.storeSession);
    },
    storeValidated(state, { payload: storeSession }) {
      state.access.storeSession = storeSession;
      state.access.accessStage = 'ready';
      applyStoreSession(state, storeSession);
    },
    /** The server refused a request because the stage in `payload` has not been passed. */
    stageRequired(state, { payload: stage }) {
      lowerStage(state, stage);
      state.isVerificationDeferred = false;
    },
    expiryChecked(state, { payload: now }) {
      const { faceCheckExpiresAt, storeSession } = state.access ?? {};
      if (hasExpired(storeSession?.expiresAt, now)) lowerStage(state, 'store_selection');
      if (hasExpired(faceCheckExpiresAt, now)) lowerStage(state, 'face_check');
    },
    verificationDeferred(state) {
      state.isVerificationDeferred = true;
    },
    signedOut: ({ lastStores }, { payload: signOutReason }) => ({
      ...initialState,
      lastStores,
      signOutReason,
    }),
  },
});

export const {
  accessReceived,
  expiryChecked,
  signedOut,
  stageRequired,
  storeValidated,
  verificationDeferred,
} = sessionSlice.actions;

export const selectSession = createSelector(
  [(state) => state.session.access, (state) => state.session.store],
  (access, store) => ({
    user: access?.user ?? null,
    company: access?.company ?? null,
    permissions: access?.permissions ?? [],
    accessStage: access?.accessStage ?? null,
    isReady: access?.accessStage === 'ready',
    storeSession: access?.storeSession ?? null,
    store,
  }),
);

export const selectIsVerificationDeferred = (state) => state.session.isVerificationDeferred;

export const selectSignOutReason = (state) => state.session.signOutReason;

export const selectLastStore = ({ session }) => session.lastStores[session.access?.user.id];

/** The time in epoch milliseconds at which the current stage ends, or 0 if it has no deadline. */
export function selectAccessDeadline({ session: { access } }) {
  if (access?.accessStage === 'store_selection') return Date.parse(access.faceCheckExpiresAt);
  if (access?.accessStage !== 'ready') return 0;
  return Math.min(Date.parse(access.faceCheckExpiresAt), Date.parse(access.storeSession.expiresAt));
}
