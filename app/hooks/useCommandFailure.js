import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError } from '../localization/describeError';
import { invalidateDevices } from '../services/deviceQueries';
import { isConnectionError } from '../utils/isConnectionError';
import { showToast } from '../utils/showToast';

/** Returns a function that explains an `error` outside any sheet, and reads the device again. */
export function useCommandFailure() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return function reportFailure(error) {
    showToast({ tone: 'warning', ...describeError(error, t) });
    if (!isConnectionError(error)) invalidateDevices(queryClient);
  };
}
