import { useSelector } from 'react-redux';
import { selectSignOutReason } from '../redux/slices/session';

export function useSignOutReason() {
  return useSelector(selectSignOutReason);
}
