import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeCommand } from '../localization/describeCommand';
import { storeCommand } from '../services/deviceQueries';
import { showToast } from '../utils/showToast';
import { useConnectionError } from './useConnectionError';
import { useFailureToast } from './useFailureToast';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

/** Submitting cancels `commandId`. If it was a lock that arrived first, `onOfferUnlock` is called. */
export function useCommandCancellation({ deviceId, commandId, onOfferUnlock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { deviceService, haptics } = useServices();
  const connectionError = useConnectionError();
  const reportFailure = useFailureToast();

  async function reportLateCancel(command) {
    await storeCommand(queryClient, command);
    const isLocked = command.type === 'lock' && command.state === 'delivered';
    if (isLocked && onOfferUnlock && navigation.isFocused()) {
      onOfferUnlock();
    } else {
      const message = describeCommand(command, t);
      showToast({ tone: 'warning', title: t('commands.lateCancel.toast'), message });
    }
  }

  return useSubmit({
    mutationFn() {
      if (connectionError) throw connectionError;
      return deviceService.cancelCommand(deviceId, commandId);
    },
    onSuccess: (command) => storeCommand(queryClient, command),
    onError(error) {
      haptics.playError();
      if (error.reason === 'invalid_transition') reportLateCancel(error.details.command);
      else reportFailure(error);
    },
  });
}
