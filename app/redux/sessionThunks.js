import { LIFETIMES_MS } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import {
  accessReceived,
  codeRequestClosed,
  expiryChecked,
  selectCodeRequest,
  selectSession,
  signedOut,
  stageRequired,
} from './slices/session';

const SIGN_OUT_REASONS = { unauthenticated: 'expired', account_disabled: 'disabled' };

const REQUIRED_STAGES = {
  consent_required: 'consent',
  face_approval_required: 'face_approval',
  face_check_required: 'face_check',
  store_session_required: 'store_selection',
};

const STALE_ACCESS_REASONS = ['permission_denied', 'face_already_enrolled'];

/** A sign-in needs both halves: on iOS the token survives a reinstall, and Access does not. */
export function restoreSession() {
  return async (dispatch, getState, { credentialStore }) => {
    const token = await credentialStore.loadToken();
    const { user } = selectSession(getState());
    if (!user) await credentialStore.clearToken();
    else if (!token) await dispatch(endSession('expired'));
    else dispatch(expiryChecked());

    const codeRequest = selectCodeRequest(getState());
    if (codeRequest && Date.now() - codeRequest.sentAt >= LIFETIMES_MS.emailCode) {
      dispatch(codeRequestClosed());
    }
  };
}

export function endSession(signOutReason) {
  return async (dispatch, getState, { credentialStore }) => {
    dispatch(signedOut(signOutReason));
    await credentialStore.clearToken();
  };
}

/** The phone's clock decides until the server answers. A failed request leaves Access as it is. */
export function refreshAccess() {
  return async (dispatch, getState, { accountService }) => {
    dispatch(expiryChecked());
    const { access } = getState().session;
    try {
      const currentAccess = await accountService.getAccess();
      // A slow response must not undo a step that the user passed in the meantime.
      if (getState().session.access === access) dispatch(accessReceived(currentAccess));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  };
}

/** Runs for every failed request, and moves the session to the stage that the error implies. */
export function handleApiError({ reason, details }) {
  return (dispatch, getState) => {
    const { user, store } = selectSession(getState());
    // A request for a device that moved to another store says nothing about this store's session.
    const isAboutOtherStore = details.storeId !== undefined && details.storeId !== store?.id;
    if (!user || isAboutOtherStore) return;
    if (reason in SIGN_OUT_REASONS) dispatch(endSession(SIGN_OUT_REASONS[reason]));
    if (reason in REQUIRED_STAGES) dispatch(stageRequired(REQUIRED_STAGES[reason]));
    if (reason in REQUIRED_STAGES || STALE_ACCESS_REASONS.includes(reason)) {
      dispatch(refreshAccess());
    }
  };
}
