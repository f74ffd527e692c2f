import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshAccess } from '../redux/sessionThunks';
import { selectAccessDeadline } from '../redux/slices/session';
import { useIsForeground } from './useAppState';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

// A timer can fire slightly early, when the check has not expired yet.
const TIMER_MARGIN_MS = 250;

/** Keeps Access current: on launch, on foreground, on reconnection and when a check expires. */
export function useAccessRefresh() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { isReady } = useSession();
  const deadline = useSelector(selectAccessDeadline);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground) dispatch(refreshAccess());
  }, [dispatch, isForeground, isOnline]);

  useEffect(() => {
    const delayMs = deadline + TIMER_MARGIN_MS - Date.now();
    if (!isForeground || delayMs <= 0) return undefined;
    const timer = setTimeout(() => dispatch(refreshAccess()), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, deadline, isForeground]);

  // Queries that the server refused while a check was expired can succeed again.
  useEffect(() => {
    if (isReady) queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [queryClient, isReady]);
}
