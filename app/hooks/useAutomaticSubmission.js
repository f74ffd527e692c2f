import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSendableDrafts } from '../redux/draftSelectors';
import { deleteOrphanedPhotos } from '../redux/draftThunks';
import { getRetryDelayMs } from '../services/offline/retryPolicy';
import { useIsForeground } from './useAppState';
import { useIsOnline } from './useIsOnline';
import { useSubmitDrafts } from './useSubmitDrafts';

const selectQueueKey = (state) =>
  selectSendableDrafts(state)
    .map(({ id, status }) => `${id}:${status}`)
    .join();

/**
 * Mounted once per signed-in user. Submits on launch, on reconnection, on foreground and whenever
 * the sendable drafts change, then repeats with backoff for as long as any is left.
 */
export function useAutomaticSubmission() {
  const dispatch = useDispatch();
  const queueKey = useSelector(selectQueueKey);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const submitDrafts = useEffectEvent(useSubmitDrafts());

  useEffect(() => {
    // Whatever a failure leaves is deleted on the next launch.
    dispatch(deleteOrphanedPhotos()).catch(() => {});
  }, [dispatch]);

  useEffect(() => {
    if (queueKey === '' || !isOnline || !isForeground) return undefined;
    let isActive = true;
    let retryTimer;

    async function submitWithBackoff(retryIndex) {
      await submitDrafts();
      if (!isActive) return;
      retryTimer = setTimeout(() => submitWithBackoff(retryIndex + 1), getRetryDelayMs(retryIndex));
    }

    submitWithBackoff(0);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [queueKey, isOnline, isForeground]);
}
