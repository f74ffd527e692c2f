import { createSelector } from '@reduxjs/toolkit';
import { hasPhotos } from '../utils/hasPhotos';
import { selectSession } from './slices/session';

/** The drafts of every user of this phone, newest first. */
export const selectAllDrafts = (state) => state.drafts.drafts;

export const selectDraft = (state, draftId) =>
  selectAllDrafts(state).find(({ id }) => id === draftId);

export const selectUpload = (state) => state.drafts.upload;

export const selectFailureCause = (state, draftId) => state.drafts.failureCauses[draftId];

const selectConfirmations = (state) => state.drafts.confirmations;

export const selectStoreConfirmations = createSelector(
  [selectConfirmations, selectSession],
  (confirmations, { store }) => confirmations.filter(({ device }) => device.storeId === store?.id),
);

export const selectUnseenConfirmations = createSelector(
  [selectStoreConfirmations],
  (confirmations) => confirmations.filter(({ isSeen }) => !isSeen),
);

export const selectOwnDrafts = createSelector(
  [selectAllDrafts, (state) => state.drafts.savingDraftId, selectSession],
  (drafts, savingDraftId, { user }) =>
    drafts
      .filter((draft) => draft.userId === user?.id)
      .map((draft) => (draft.id === savingDraftId ? { ...draft, status: 'editing' } : draft)),
);

/** The user's enrollments, at any store, that have a photo and that the server has not confirmed. */
export const selectUnsentDrafts = createSelector([selectOwnDrafts], (drafts) =>
  drafts.filter(hasPhotos),
);

export const selectUnsentDraftCount = (state) => selectUnsentDrafts(state).length;

const selectStoreDrafts = createSelector([selectOwnDrafts, selectSession], (drafts, { store }) =>
  drafts.filter((draft) => draft.storeId === store?.id),
);

/**
 * Whether an `enrolling` device of one of the user's drafts, discarded or not, may hold `imei`.
 * Another store's draft does not count, because this store's session cannot abandon its device.
 */
export const selectIsImeiSent = (state, imei) =>
  selectStoreDrafts(state).some(({ sentFields }) => sentFields?.imei === imei);

export const selectOpenDraft = (state) =>
  selectStoreDrafts(state).find(
    ({ id, status }) => id === state.drafts.openDraftId && status !== 'discarded',
  );

export const selectOpenConfirmation = (state) =>
  selectConfirmations(state).find(({ draftId }) => draftId === state.drafts.openDraftId);

export const selectUnfinishedDraft = (state) =>
  selectStoreDrafts(state).find(({ status }) => status === 'editing');

/** The drafts that the current session may submit or abandon, newest first. */
export const selectSendableDrafts = createSelector(
  [selectStoreDrafts, selectSession],
  (drafts, { isReady, permissions }) => {
    if (!isReady || !permissions.includes('enroll')) return [];

    // The device of a discarded draft holds its IMEI until it is abandoned.
    const discarded = drafts.filter(({ status }) => status === 'discarded');
    const heldImeis = discarded.map(({ sentFields }) => sentFields.imei);
    const queued = drafts.filter(
      ({ status, imei }) => status === 'queued' && !heldImeis.includes(imei),
    );
    return [...discarded, ...queued];
  },
);
