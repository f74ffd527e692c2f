import { abandonDraft, getDeviceFields, uploadDraft } from '../services/offline/draftRequests';
import { getRejection } from '../services/offline/retryPolicy';
import { selectDraft, selectSendableDrafts } from './draftSelectors';
import { commitChange } from './draftThunks';
import {
  draftConfirmed,
  draftRemoved,
  submissionEnded,
  submissionStarted,
  uploadFailed,
  uploadProgressed,
  uploadSaveFailed,
  uploadStarted,
} from './slices/drafts';
import { deviceReceived } from './slices/inventoryCache';

/**
 * Gives every sendable draft one attempt, one draft at a time, including those queued meanwhile.
 * `onOutcome` receives `{ type, draft, device }`, where `type` is `confirmed`, `rejected`,
 * `abandoned` or `late_discard`.
 */
export function submitDrafts(onOutcome) {
  return async (dispatch, getState, { network }) => {
    if (getState().drafts.isSubmitting) return;
    dispatch(submissionStarted());

    const attemptedIds = new Set();
    try {
      while (network.isOnline()) {
        const draft = selectSendableDrafts(getState()).find(({ id }) => !attemptedIds.has(id));
        if (!draft) break;

        attemptedIds.add(draft.id);
        const attempt = draft.status === 'discarded' ? attemptAbandon : attemptUpload;
        const outcome = await dispatch(attempt(draft));
        if (outcome) onOutcome(outcome);
      }
    } finally {
      dispatch(submissionEnded());
    }
  };
}

function attemptUpload(draft) {
  const draftId = draft.id;
  return async (dispatch, getState, services) => {
    try {
      // On disk before the first request, so that a later discard knows to abandon the device.
      await dispatch(commitChange(uploadStarted({ draftId, sentFields: getDeviceFields(draft) })));
    } catch {
      dispatch(uploadSaveFailed({ draftId }));
      return null;
    }

    try {
      const device = await uploadDraft(services, draft, (progress) =>
        dispatch(uploadProgressed({ draftId, ...progress })),
      );
      const wasDiscarded = selectDraft(getState(), draftId)?.status === 'discarded';
      dispatch(deviceReceived(device));
      await dispatch(finishDraft(draftConfirmed({ draftId, device })));
      return { type: wasDiscarded ? 'late_discard' : 'confirmed', draft, device };
    } catch (error) {
      dispatch(uploadFailed({ draftId, rejection: getRejection(error) }));
      const failedDraft = selectDraft(getState(), draftId);
      return failedDraft?.status === 'rejected' ? { type: 'rejected', draft: failedDraft } : null;
    }
  };
}

function attemptAbandon(draft) {
  return async (dispatch, getState, services) => {
    let rejection;
    try {
      await abandonDraft(services, draft);
    } catch (error) {
      rejection = getRejection(error);
      if (!rejection) return null;
    }
    await dispatch(finishDraft(draftRemoved({ draftId: draft.id })));
    return {
      type: rejection?.reason === 'already_confirmed' ? 'late_discard' : 'abandoned',
      draft,
    };
  };
}

/** A failed write is harmless here: the next launch repeats the attempt with the same result. */
function finishDraft(action) {
  return (dispatch) => dispatch(commitChange(action)).catch(() => {});
}
