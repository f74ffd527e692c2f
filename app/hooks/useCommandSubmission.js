import { useQueryClient } from '@tanstack/react-query';
import { normalizeText } from '@tenlo/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { describeCommand } from '../localization/describeCommand';
import { storeCommand } from '../services/deviceQueries';
import { useDeviceAction } from './useDeviceAction';
import { useIdempotentCommand } from './useIdempotentCommand';
import { useServices } from './useServices';

/** The state of the sheet that confirms a command. A typed message is kept until it is sent. */
export function useCommandSubmission(device, onIssued) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const issueCommand = useIdempotentCommand(device);
  const [{ type, isAfterLateCancel }, setSelection] = useState({ type: 'lock' });
  const [messageText, setMessageText] = useState('');
  const [confirmationText, setConfirmationText] = useState('');

  const action = useDeviceAction({
    mutationFn: () =>
      issueCommand({ type, text: type === 'message' ? normalizeText(messageText) : null }),
    async onSuccess(command) {
      await storeCommand(queryClient, command);
      onIssued(command);
      if (command.type === 'message') setMessageText('');
      haptics.playTap();
      AccessibilityInfo.announceForAccessibility(describeCommand(command, t));
    },
  });

  /** `isAfterLateCancel` marks the unlock that is offered when a lock could not be cancelled. */
  function openSheet(selection) {
    setSelection(selection);
    setConfirmationText('');
    action.openSheet();
  }

  return {
    ...action,
    type,
    isAfterLateCancel,
    messageText,
    setMessageText,
    confirmationText,
    setConfirmationText,
    openSheet,
  };
}
