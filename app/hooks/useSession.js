import { useSelector } from 'react-redux';
import { selectSession } from '../redux/slices/session';

/** Returns `{ user, company, permissions, accessStage, isReady, store, storeSession }`. */
export function useSession() {
  return useSelector(selectSession);
}
