import { createSelector, createSlice } from '@reduxjs/toolkit';
import { ACCESS_STAGES, getSessionStage } from '@tenlo/domain/access';
import { SECOND_MS, getExpiry } from '@tenlo/domain/durations';

export const sessionPersistence = {
  version: 1,
  whitelist: ['access', 'store', 'clockOffsetMs', 'codeRequest', 'acceptedInvitationCode'],
};

const STAGES_WITH_TABS = ['face_check', 'store_selection', 'ready'];

const initialState = {
  access: null,
  /** The store that this sign-in validated last, `{ id, name }`. It outlives its StoreSession. */
  store: null,
  /** The server's clock minus the phone's, which can be hours off. */
  clockOffsetMs: 0,
  /** Set by "Continue offline", until the user resumes the check or the stage advances. */
  isVerificationDeferred: false,
  /** `expired`, `disabled`, `revoked` or `deleted`; null when the user chose to sign out. */
  signOutReason: null,
  /**
   * `{ email, registration, sentAt }` while an email code is awaited. It is stored because a phone
   * that is short of memory ends the app while the user reads the email.
   */
  codeRequest: null,
  /** The code of the last invitation that created an account on this phone. It outlives sign-out. */
  acceptedInvitationCode: null,
};

function isEarlierStage(stage, otherStage) {
  return ACCESS_STAGES.indexOf(stage) < ACCESS_STAGES.indexOf(otherStage);
}

function lowerStage({ access }, stage) {
  if (access && isEarlierStage(stage, access.accessStage)) access.accessStage = stage;
}

function applyStoreSession(state, { storeId, storeName }) {
  if (state.store?.id !== storeId || state.store.name !== storeName) {
    state.store = { id: storeId, name: storeName };
  }
}

/** Gives `reducer` the phone's time as `meta.now`, so that it stays a pure function. */
function createTimedReducer(reducer) {
  return { reducer, prepare: (payload) => ({ payload, meta: { now: Date.now() } }) };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    codeRequested: createTimedReducer((state, { payload: { email, registration }, meta }) => {
      state.codeRequest = { email, registration, sentAt: meta.now };
    }),
    codeRequestClosed(state) {
      state.codeRequest = null;
    },
    invitationAccepted(state, { payload: invitationCode }) {
      state.acceptedInvitationCode = invitationCode;
    },
    accessReceived: createTimedReducer((state, { payload: access, meta }) => {
      if (state.access && isEarlierStage(state.access.accessStage, access.accessStage)) {
        state.isVerificationDeferred = false;
      }
      state.access = access;
      state.clockOffsetMs = Date.parse(access.serverTime) - meta.now;
      state.signOutReason = null;
      state.codeRequest = null;
      if (access.storeSession) applyStoreSession(state, access.storeSession);
    }),
    storeValidated(state, { payload: storeSession }) {
      state.access.storeSession = storeSession;
      state.access.accessStage = 'ready';
      state.isVerificationDeferred = false;
      applyStoreSession(state, storeSession);
    },
    /** The server refused a request because the stage in `payload` has not been passed. */
    stageRequired(state, { payload: stage }) {
      lowerStage(state, stage);
    },
    expiryChecked: createTimedReducer((state, { meta }) => {
      if (!state.access) return;
      lowerStage(state, getSessionStage(state.access, meta.now + state.clockOffsetMs));
    }),
    faceLockoutStarted: createTimedReducer((state, { payload: retryAfter, meta }) => {
      const lockedUntil = getExpiry(meta.now + state.clockOffsetMs, retryAfter * SECOND_MS);
      state.access.faceLockedUntil = lockedUntil.toISOString();
    }),
    verificationDeferred(state) {
      state.isVerificationDeferred = true;
    },
    verificationResumed(state) {
      state.isVerificationDeferred = false;
    },
    signedOut: ({ acceptedInvitationCode }, { payload: signOutReason }) => ({
      ...initialState,
      acceptedInvitationCode,
      signOutReason,
    }),
  },
});

export const {
  accessReceived,
  codeRequestClosed,
  codeRequested,
  expiryChecked,
  faceLockoutStarted,
  invitationAccepted,
  signedOut,
  stageRequired,
  storeValidated,
  verificationDeferred,
  verificationResumed,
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

export const selectCodeRequest = (state) => state.session.codeRequest;

export const selectAcceptedInvitationCode = (state) => state.session.acceptedInvitationCode;

export const selectIsVerificationDeferred = (state) => state.session.isVerificationDeferred;

/** The tabs stay mounted from the first store validation on. */
export function selectHasTabs(state) {
  const { accessStage, store } = selectSession(state);
  return store !== null && STAGES_WITH_TABS.includes(accessStage);
}

/** An expired check is presented over the tabs, unless the server cannot be reached to pass it. */
export function selectIsVerificationRequired(state, isOnline) {
  const { user, isReady } = selectSession(state);
  const isWorkingOffline =
    selectHasTabs(state) && (!isOnline || selectIsVerificationDeferred(state));
  return user !== null && !isReady && !isWorkingOffline;
}

export const selectSignOutReason = (state) => state.session.signOutReason;

function convertToPhoneTime({ clockOffsetMs }, serverTime) {
  return serverTime ? Date.parse(serverTime) - clockOffsetMs : 0;
}

/** When the current stage expires, in epoch milliseconds on the phone's clock, or 0. */
export function selectAccessDeadline({ session }) {
  const { accessStage, faceCheckExpiresAt, storeSession } = session.access ?? {};
  const faceCheckDeadline = convertToPhoneTime(session, faceCheckExpiresAt);
  if (accessStage !== 'ready') return faceCheckDeadline;
  return Math.min(faceCheckDeadline, convertToPhoneTime(session, storeSession.expiresAt));
}

export function selectFaceLockoutDeadline({ session }) {
  return convertToPhoneTime(session, session.access?.faceLockedUntil);
}
