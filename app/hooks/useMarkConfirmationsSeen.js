import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUnseenConfirmations } from '../redux/draftSelectors';
import { confirmationSeen } from '../redux/slices/drafts';
import { useIsScreenVisible } from './useIsScreenVisible';

/** While the screen is visible, marks the store's confirmations as seen, or only that of `deviceId`. */
export function useMarkConfirmationsSeen(deviceId) {
  const dispatch = useDispatch();
  const confirmations = useSelector(selectUnseenConfirmations);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return;
    for (const { draftId, device } of confirmations) {
      if (!deviceId || device.id === deviceId) dispatch(confirmationSeen({ draftId }));
    }
  }, [confirmations, deviceId, dispatch, isVisible]);
}
