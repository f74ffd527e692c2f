import { useSelector } from 'react-redux';
import { selectFailureCause, selectUpload } from '../redux/draftSelectors';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

/**
 * `state` is what the user is told about `draft`. A retry stays `retrying` until the server
 * answers it; `isInFlight` covers that time too.
 */
export function useDraftState(draft) {
  const { isReady, permissions, store } = useSession();
  const isOnline = useIsOnline();
  const upload = useSelector(selectUpload);
  const failureCause = useSelector((state) => selectFailureCause(state, draft.id));
  const isInFlight = upload?.draftId === draft.id;

  function getState() {
    if (draft.status === 'editing') return 'unfinished';
    if (draft.status === 'rejected') return 'rejected';
    if (!permissions.includes('enroll')) return 'needs_permission';
    if (!isReady || draft.storeId !== store.id) return 'needs_validation';
    if (!isOnline) return 'offline';
    if (failureCause === 'storage') return 'needs_storage';
    if (failureCause === 'request') return 'retrying';
    return isInFlight ? 'uploading' : 'queued';
  }

  return { state: getState(), isInFlight, photoCount: isInFlight ? upload.photoCount : 0 };
}
