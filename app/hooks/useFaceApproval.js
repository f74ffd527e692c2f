import { SECOND_MS } from '@tenlo/domain/durations';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { refreshAccess } from '../redux/sessionThunks';
import { useAccessUpdate } from './useAccessUpdate';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Polls for an administrator's approval, and returns the submission of a manual check. */
export function useFaceApproval() {
  const dispatch = useDispatch();
  const { accountService } = useServices();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    const timer = setInterval(() => dispatch(refreshAccess()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isVisible]);

  return useAccessUpdate(accountService.getAccess);
}
