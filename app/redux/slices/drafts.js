import { createSlice } from '@reduxjs/toolkit';
import { INELIGIBILITY_REASONS } from '@tenlo/domain/devices';
import { signedOut } from './session';

/** A change to the fields of a draft needs a new `version` and a `migrate` function. */
export const draftsPersistence = { version: 1, whitelist: ['drafts'] };

const TRANSIENT_STATE = {
  /** The draft in the wizard. */
  openDraftId: null,
  /** A queued draft whose write to disk has not finished. It still counts as `editing`. */
  savingDraftId: null,
  /** `{ draftId, photoCount }` of the submission in flight. */
  upload: null,
  /** The drafts whose last attempt failed and will be repeated. */
  failedDraftIds: [],
  /** `{ draftId, device }` of each enrollment confirmed since the launch, newest first. */
  confirmations: [],
};

const EMPTY_DRAFT = {
  /** `editing`, `queued`, `rejected`, or `discarded` until its device is abandoned. */
  status: 'editing',
  step: 'eligibility',
  /** Null while the eligibility check is deferred. */
  brand: null,
  model: null,
  customerRef: '',
  /** Maps a photo kind to a file name in `fileStorage`. */
  photos: {},
  /** The kinds of which the server may hold an older photo. */
  retakenKinds: [],
  /** The last body of POST /devices, or null if the server has no device for this draft. */
  sentFields: null,
  /** `{ reason, photoKind, deviceId }` while the status is `rejected`. */
  rejection: null,
};

/** A reducer for the draft `payload.draftId`. It ignores a draft that no longer exists. */
function createDraftReducer(updateDraft) {
  return (state, { payload }) => {
    const draft = state.drafts.find(({ id }) => id === payload.draftId);
    if (draft) updateDraft(draft, payload, state);
  };
}

function removeDraft(state, draftId) {
  state.drafts = state.drafts.filter(({ id }) => id !== draftId);
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { drafts: [], ...TRANSIENT_STATE },
  reducers: {
    /** `payload` is `{ id, userId, storeId, storeName, imei, createdAt }`. */
    draftStarted(state, { payload }) {
      state.drafts.unshift({ ...EMPTY_DRAFT, ...payload });
      state.openDraftId = payload.id;
    },
    draftOpened: createDraftReducer((draft, { step = draft.step }, state) => {
      Object.assign(draft, { status: 'editing', rejection: null, step });
      state.openDraftId = draft.id;
    }),
    draftClosed(state) {
      state.openDraftId = null;
    },
    stepChanged: createDraftReducer((draft, { step }) => {
      draft.step = step;
    }),
    imeiEntered: createDraftReducer((draft, { imei }) => {
      if (imei !== draft.imei) Object.assign(draft, { imei, brand: null, model: null });
      draft.step = 'eligibility';
    }),
    modelIdentified: createDraftReducer((draft, { brand, model }) => {
      Object.assign(draft, { brand, model });
    }),
    photoTaken: createDraftReducer((draft, { kind, fileName }) => {
      draft.photos[kind] = fileName;
      if (draft.sentFields && !draft.retakenKinds.includes(kind)) draft.retakenKinds.push(kind);
    }),
    customerRefChanged: createDraftReducer((draft, { customerRef }) => {
      draft.customerRef = customerRef;
    }),
    draftQueued: createDraftReducer((draft, { draftId }, state) => {
      Object.assign(draft, { status: 'queued', rejection: null });
      state.savingDraftId = draftId;
      state.failedDraftIds = state.failedDraftIds.filter((id) => id !== draftId);
    }),
    saveSucceeded(state) {
      state.savingDraftId = null;
    },
    saveFailed: createDraftReducer((draft, { status, rejection }, state) => {
      Object.assign(draft, { status, rejection });
      state.savingDraftId = null;
    }),
    uploadStarted: createDraftReducer((draft, { draftId, sentFields }, state) => {
      draft.sentFields = sentFields;
      state.upload = { draftId, photoCount: 0 };
    }),
    uploadProgressed: createDraftReducer((draft, { draftId, device }, state) => {
      Object.assign(draft, { brand: device.brand, model: device.model });
      state.upload = { draftId, photoCount: device.photos.length };
      state.failedDraftIds = state.failedDraftIds.filter((id) => id !== draftId);
    }),
    attemptFailed(state, { payload: { draftId } }) {
      if (!state.failedDraftIds.includes(draftId)) state.failedDraftIds.push(draftId);
      state.upload = null;
    },
    draftRejected: createDraftReducer((draft, { rejection }, state) => {
      Object.assign(draft, { status: 'rejected', rejection });
      if (INELIGIBILITY_REASONS.includes(rejection.reason)) draft.sentFields = null;
      state.upload = null;
    }),
    draftConfirmed(state, { payload: { draftId, device } }) {
      removeDraft(state, draftId);
      state.confirmations.unshift({ draftId, device });
      state.upload = null;
    },
    draftDiscarded: createDraftReducer((draft, { draftId }, state) => {
      if (draft.sentFields) Object.assign(draft, { status: 'discarded', photos: {} });
      else removeDraft(state, draftId);
    }),
    draftRemoved: (state, { payload }) => removeDraft(state, payload.draftId),
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, ({ drafts }) => ({ drafts, ...TRANSIENT_STATE })),
});

export const {
  attemptFailed,
  customerRefChanged,
  draftClosed,
  draftConfirmed,
  draftDiscarded,
  draftOpened,
  draftQueued,
  draftRejected,
  draftRemoved,
  draftStarted,
  imeiEntered,
  modelIdentified,
  photoTaken,
  saveFailed,
  saveSucceeded,
  stepChanged,
  uploadProgressed,
  uploadStarted,
} = draftsSlice.actions;
