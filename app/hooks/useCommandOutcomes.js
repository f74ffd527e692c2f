import { useQueryClient } from '@tanstack/react-query';
import { getCommandOutcome } from '@tenlo/domain/commands';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { describeCommand } from '../localization/describeCommand';
import { deviceKeys } from '../services/deviceQueries';
import { isPendingCommand, isUndeliveredCommand } from '../utils/commandStates';
import { useServices } from './useServices';

/**
 * Tracks each of `commands` that is seen pending or is passed to `trackCommand`. When a tracked
 * command ends, it announces the outcome, plays a haptic and reads the device again.
 */
export function useCommandOutcomes(deviceId, commands) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const [outcomesById, setOutcomesById] = useState({});

  function recordOutcome(command, outcome) {
    setOutcomesById((outcomes) => ({ ...outcomes, [command.id]: outcome }));
  }

  function reportOutcome(command) {
    AccessibilityInfo.announceForAccessibility(describeCommand(command, t));
    if (isUndeliveredCommand(command)) haptics.playError();
    else haptics.playSuccess();
    queryClient.invalidateQueries({ queryKey: deviceKeys.detail(deviceId) });
  }

  const handleCommand = useEffectEvent((command) => {
    const previousOutcome = outcomesById[command.id];
    if (isPendingCommand(command) && !previousOutcome) recordOutcome(command, 'pending');
    if (!isPendingCommand(command) && previousOutcome === 'pending') {
      recordOutcome(command, getCommandOutcome(command));
      reportOutcome(command);
    }
  });

  useEffect(() => {
    for (const command of commands) handleCommand(command);
  }, [commands, outcomesById]);

  return {
    isTracked: (command) => command.id in outcomesById,
    trackCommand: (command) => recordOutcome(command, 'pending'),
  };
}
