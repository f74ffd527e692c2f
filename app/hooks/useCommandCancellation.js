import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeCommand } from '../localization/describeCommand';
import { storeCommand } from '../services/deviceQueries';
import { showToast } from '../utils/showToast';
import { useCommandFailure } from './useCommandFailure';
import { useConnectionError } from './useConnectionError';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSubmit } from './useSubmit';

/** Submitting a pending command cancels it. If a lock arrived first, `onOfferUnlock` is called. */
export function useCommandCancellation(onOfferUnlock) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { deviceService, haptics } = useServices();
  const { permissions } = useSession();
  const connectionError = useConnectionError();
  const reportFailure = useCommandFailure();

  async function reportLateCancel(command) {
    await storeCommand(queryClient, command);
    const isLocked = command.type === 'lock' && command.state === 'delivered';
    if (isLocked && permissions.includes('unlock')) onOfferUnlock();
    else
      showToast({
        tone: 'warning',
        title: t('commands.lateCancel.toast'),
        message: describeCommand(command, t),
      });
  }

  return useSubmit({
    mutationFn(command) {
      if (connectionError) throw connectionError;
      return deviceService.cancelCommand(command.deviceId, command.id);
    },
    onSuccess: (command) => storeCommand(queryClient, command),
    onError(error) {
      haptics.playError();
      if (error.reason === 'invalid_transition') reportLateCancel(error.details.command);
      else reportFailure(error);
    },
  });
}
