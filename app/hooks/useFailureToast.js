import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError } from '../localization/describeError';
import { invalidateDevices } from '../services/deviceQueries';
import { showToast } from '../utils/showToast';

/**
 * Returns a function that explains an `error` outside any sheet. It reads the device again: either
 * the screen was out of date, or the server may have applied a request whose response was lost.
 */
export function useFailureToast() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return function reportFailure(error) {
    showToast({ tone: 'warning', ...describeError(error, t) });
    invalidateDevices(queryClient);
  };
}
