import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsImeiSent, selectUnsentDrafts } from '../redux/draftSelectors';
import { modelIdentified } from '../redux/slices/drafts';
import { selectManagedDeviceByImei } from '../redux/slices/inventoryCache';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSession } from './useSession';

/**
 * `result` is `checking`, `eligible`, `ineligible` (with `reason`), `duplicate_draft`, or `deferred`
 * when the server cannot be asked. `cachedDevice` is the store's device that has the IMEI.
 */
export function useEligibility({ id: draftId, imei }) {
  const dispatch = useDispatch();
  const { enrollmentService, haptics } = useServices();
  const { isReady } = useSession();
  const canRequestEligibility = useIsOnline() && isReady;
  const cachedDevice = useSelector((state) => selectManagedDeviceByImei(state, imei));
  const isImeiSent = useSelector((state) => selectIsImeiSent(state, imei));
  const isDuplicateDraft = useSelector(selectUnsentDrafts).some(
    (other) => other.id !== draftId && other.imei === imei,
  );

  const { data, isError, isLoading, refetch } = useQuery({
    queryKey: ['eligibility', draftId, imei],
    queryFn: () => enrollmentService.checkEligibility(imei),
    enabled: canRequestEligibility && !isDuplicateDraft,
    gcTime: 0,
  });

  const reason = data ? data.reason : cachedDevice && 'already_enrolled';
  // Submission continues or abandons a device that a corrected or discarded draft left.
  const isOwnDevice = reason === 'already_enrolled' && isImeiSent;

  function getResult() {
    if (isDuplicateDraft) return 'duplicate_draft';
    if (isLoading && canRequestEligibility) return 'checking';
    if (reason && !isOwnDevice) return 'ineligible';
    return data?.eligible ? 'eligible' : 'deferred';
  }
  const result = getResult();

  useEffect(() => {
    if (data?.eligible) dispatch(modelIdentified({ draftId, ...data }));
  }, [data, dispatch, draftId]);

  useEffect(() => {
    if (result === 'ineligible') haptics.playError();
  }, [haptics, result]);

  return {
    result,
    reason,
    cachedDevice,
    retryCheck: isError && canRequestEligibility ? refetch : null,
  };
}
