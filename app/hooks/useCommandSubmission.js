import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { describeCommand } from '../localization/describeCommand';
import { invalidateDevices, storeCommand } from '../services/deviceQueries';
import { useCommandFailure } from './useCommandFailure';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

// The screen was out of date, so repeating the request cannot succeed.
const FINAL_REASONS = ['permission_denied', 'command_pending', 'invalid_transition', 'not_found'];

/** A command keeps its Idempotency-Key until the server confirms it, so a retry never sends twice. */
function useIdempotentIssue(device) {
  const { createId, deviceService } = useServices();
  const [keysByAttempt] = useState(() => new Map());

  return async function issueCommand({ type, text }) {
    // After any other status change, the same type is a new command and not a retry.
    const attempt = `${type}:${text ?? device.lastStatusCommand?.id}`;
    if (!keysByAttempt.has(attempt)) keysByAttempt.set(attempt, createId());
    const command = await deviceService.issueCommand(
      device.id,
      { type, text },
      keysByAttempt.get(attempt),
    );
    keysByAttempt.delete(attempt);
    return command;
  };
}

/** The state of the sheet that confirms a command. A typed message is kept until it is sent. */
export function useCommandSubmission(device, onIssued) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const reportFailure = useCommandFailure();
  const [sheet, setSheet] = useState({ type: 'lock', isOpen: false });
  const [messageText, setMessageText] = useState('');
  const [confirmationText, setConfirmationText] = useState('');

  const hideSheet = () => setSheet((current) => ({ ...current, isOpen: false }));

  const { submit, isPending, error, reset } = useSubmit({
    mutationFn: useIdempotentIssue(device),
    async onSuccess(command) {
      await storeCommand(queryClient, command);
      onIssued(command);
      hideSheet();
      if (command.type === 'message') setMessageText('');
      haptics.playTap();
      AccessibilityInfo.announceForAccessibility(describeCommand(command, t));
    },
    onError(failure) {
      haptics.playError();
      if (sheet.isOpen && !FINAL_REASONS.includes(failure.reason)) return;
      hideSheet();
      reportFailure(failure);
    },
  });

  /** `isAfterLateCancel` marks the unlock that is offered when a lock could not be cancelled. */
  function openSheet(type, { isAfterLateCancel = false } = {}) {
    if (error) reset();
    setConfirmationText('');
    setSheet({ type, isAfterLateCancel, isOpen: true });
  }

  function closeSheet() {
    hideSheet();
    // The server may have accepted a command whose response was lost.
    if (error) invalidateDevices(queryClient);
  }

  return {
    ...sheet,
    messageText,
    setMessageText,
    confirmationText,
    setConfirmationText,
    isPending,
    error,
    submit,
    openSheet,
    closeSheet,
  };
}
