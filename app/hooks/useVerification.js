import { useDispatch, useSelector } from 'react-redux';
import { selectIsVerificationDeferred, verificationDeferred } from '../redux/slices/session';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

const STAGES_WITH_TABS = ['face_check', 'store_selection', 'ready'];

/**
 * Decides what a signed-in user sees. The tabs stay mounted from the first store validation on.
 * An expired check is presented over them, unless the server cannot be reached to pass it.
 */
export function useVerification() {
  const dispatch = useDispatch();
  const { user, accessStage, isReady, store } = useSession();
  const isDeferred = useSelector(selectIsVerificationDeferred);
  const isOnline = useIsOnline();

  const hasTabs = store !== null && STAGES_WITH_TABS.includes(accessStage);
  const isWorkingOffline = hasTabs && (!isOnline || isDeferred);

  return {
    hasTabs,
    isVerificationRequired: user !== null && !isReady && !isWorkingOffline,
    deferVerification: () => dispatch(verificationDeferred()),
  };
}
