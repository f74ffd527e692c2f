import { createSlice } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import { mayHaveEnrollingDevice } from '../../services/offline/retryPolicy';
import { signedOut } from './session';

const unseenConfirmationsTransform = createTransform(
  (confirmations) => confirmations.filter(({ isSeen }) => !isSeen),
  (storedConfirmations) => storedConfirmations,
  { whitelist: ['confirmations'] },
);

/** A change to the fields of a draft needs a new `version` and a `migrate` function. */
export const draftsPersistence = {
  version: 1,
  whitelist: ['drafts', 'confirmations'],
  transforms: [unseenConfirmationsTransform],
};

const SIGN_IN_STATE = {
  /** The draft in the wizard. */
  openDraftId: null,
  /** A queued draft whose write to disk has not finished. It still counts as `editing`. */
  savingDraftId: null,
  /** `{ draftId, photoCount }` of the submission in flight. */
  upload: null,
  /** Maps the id of a draft whose attempt will be repeated to the cause, `request` or `storage`. */
  failureCauses: {},
  /** `{ draftId, device, isSeen }`, newest first. Only the unseen ones survive a restart. */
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
  /** The last body of POST /devices, or null if no `enrolling` device can exist for this draft. */
  sentFields: null,
  /** `{ reason, photoKind }` while the status is `rejected`. */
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

function rejectDraft(draft, rejection) {
  Object.assign(draft, { status: 'rejected', rejection });
  if (!mayHaveEnrollingDevice(rejection)) draft.sentFields = null;
}

function clearFailure(state, draftId) {
  delete state.failureCauses[draftId];
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { drafts: [], isSubmitting: false, ...SIGN_IN_STATE },
  reducers: {
    /** `payload` is `{ id, userId, storeId, storeName, imei, createdAt }`. */
    draftStarted(state, { payload }) {
      state.drafts.unshift({ ...EMPTY_DRAFT, ...payload });
      state.openDraftId = payload.id;
    },
    draftOpened: createDraftReducer((draft, { step = draft.step }, state) => {
      if (state.upload?.draftId === draft.id) return;
      if (draft.rejection?.photoKind) delete draft.photos[draft.rejection.photoKind];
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
      // A slow phone can finish saving a photo after the draft was submitted or discarded.
      if (draft.status !== 'editing') return;
      draft.photos[kind] = fileName;
      if (draft.sentFields && !draft.retakenKinds.includes(kind)) draft.retakenKinds.push(kind);
    }),
    customerRefChanged: createDraftReducer((draft, { customerRef }) => {
      draft.customerRef = customerRef;
    }),
    draftQueued: createDraftReducer((draft, { draftId }, state) => {
      Object.assign(draft, { status: 'queued', rejection: null });
      state.savingDraftId = draftId;
      clearFailure(state, draftId);
    }),
    saveSucceeded(state) {
      state.savingDraftId = null;
    },
    saveFailed: createDraftReducer((draft, { status, rejection }, state) => {
      Object.assign(draft, { status, rejection });
      state.savingDraftId = null;
    }),
    submissionStarted(state) {
      state.isSubmitting = true;
    },
    submissionEnded(state) {
      state.isSubmitting = false;
    },
    uploadStarted: createDraftReducer((draft, { draftId, sentFields }, state) => {
      draft.sentFields = sentFields;
      state.upload = { draftId, photoCount: 0 };
    }),
    uploadProgressed: createDraftReducer((draft, { draftId, device, uploadedKind }, state) => {
      Object.assign(draft, { brand: device.brand, model: device.model });
      draft.retakenKinds = draft.retakenKinds.filter((kind) => kind !== uploadedKind);
      state.upload = { draftId, photoCount: device.photos.length };
      clearFailure(state, draftId);
    }),
    uploadFailed: createDraftReducer((draft, { draftId, rejection }, state) => {
      state.upload = null;
      if (draft.status === 'discarded') return;

      clearFailure(state, draftId);
      if (rejection) rejectDraft(draft, rejection);
      else state.failureCauses[draftId] = 'request';
    }),
    uploadSaveFailed(state, { payload: { draftId } }) {
      state.upload = null;
      state.failureCauses[draftId] = 'storage';
    },
    draftConfirmed(state, { payload: { draftId, device } }) {
      removeDraft(state, draftId);
      state.confirmations.unshift({ draftId, device, isSeen: false });
      state.upload = null;
    },
    confirmationSeen(state, { payload }) {
      const confirmation = state.confirmations.find(({ draftId }) => draftId === payload.draftId);
      if (confirmation) confirmation.isSeen = true;
    },
    draftDiscarded: createDraftReducer((draft, { draftId }, state) => {
      if (draft.sentFields) Object.assign(draft, { status: 'discarded', photos: {} });
      else removeDraft(state, draftId);
    }),
    draftRemoved: (state, { payload }) => removeDraft(state, payload.draftId),
    userDraftsRemoved(state, { payload: userId }) {
      state.drafts = state.drafts.filter((draft) => draft.userId !== userId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => ({ ...state, ...SIGN_IN_STATE })),
});

export const {
  confirmationSeen,
  customerRefChanged,
  draftClosed,
  draftConfirmed,
  draftDiscarded,
  draftOpened,
  draftQueued,
  draftRemoved,
  draftStarted,
  imeiEntered,
  modelIdentified,
  photoTaken,
  saveFailed,
  saveSucceeded,
  stepChanged,
  submissionEnded,
  submissionStarted,
  uploadFailed,
  uploadProgressed,
  uploadSaveFailed,
  uploadStarted,
  userDraftsRemoved,
} = draftsSlice.actions;
