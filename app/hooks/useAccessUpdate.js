import { useDispatch } from 'react-redux';
import { accessReceived } from '../redux/slices/session';
import { useSubmit } from './useSubmit';

/** Submits a request that resolves with Access, and moves the session to its stage. */
export function useAccessUpdate(requestAccess) {
  const dispatch = useDispatch();
  return useSubmit({
    mutationFn: requestAccess,
    onSuccess: (access) => dispatch(accessReceived(access)),
  });
}
