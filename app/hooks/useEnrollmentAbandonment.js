import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { abandonDevice } from '../redux/draftThunks';
import { invalidateDevices } from '../services/deviceQueries';
import { showToast } from '../utils/showToast';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

/** The state of the sheet that abandons an `enrolling` device, which frees its IMEI. */
export function useEnrollmentAbandonment(device) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  const { submit, isPending, error, reset } = useSubmit({
    mutationFn: () => dispatch(abandonDevice(device)),
    async onSuccess() {
      await invalidateDevices(queryClient);
      setIsOpen(false);
      haptics.playSuccess();
      showToast({ title: t('device.discard.done') });
    },
    onError({ reason }) {
      haptics.playError();
      if (reason === 'invalid_transition') invalidateDevices(queryClient);
    },
  });

  function openSheet() {
    if (error) reset();
    setIsOpen(true);
  }

  return { isOpen, isPending, error, submit, openSheet, closeSheet: () => setIsOpen(false) };
}
