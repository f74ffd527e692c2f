import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { abandonDevice } from '../redux/draftThunks';
import { invalidateDevices } from '../services/deviceQueries';
import { showToast } from '../utils/showToast';
import { useDeviceAction } from './useDeviceAction';
import { useServices } from './useServices';

/** The state of the sheet that abandons an `enrolling` device, which frees its IMEI. */
export function useEnrollmentAbandonment(device) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { haptics } = useServices();

  return useDeviceAction({
    mutationFn: () => dispatch(abandonDevice(device)),
    async onSuccess() {
      await invalidateDevices(queryClient);
      haptics.playSuccess();
      showToast({ title: t('device.discard.done') });
    },
  });
}
