import { getAvailableCommandTypes, isStatusCommand } from '@tenlo/domain/commands';
import { isControllable } from '@tenlo/domain/devices';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useCommandCancellation } from '../../hooks/useCommandCancellation';
import { useCommandOutcomes } from '../../hooks/useCommandOutcomes';
import { useCommandSubmission } from '../../hooks/useCommandSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { isPendingCommand, isUndeliveredCommand } from '../../utils/commandStates';
import { CommandButton } from './CommandButton';
import { CommandNotice } from './CommandNotice';
import { CommandSheet } from './CommandSheet';

/** The latest status change and message, if pending or tracked. A failed status change stays. */
function selectNoticeCommands(commands, isTracked) {
  const statusCommand = commands.find(({ type }) => isStatusCommand(type));
  const messages = commands.filter(({ type }) => !isStatusCommand(type));
  const message = messages.find(isPendingCommand) ?? messages.find(isTracked);
  const showsStatusCommand =
    statusCommand &&
    (isPendingCommand(statusCommand) ||
      isUndeliveredCommand(statusCommand) ||
      isTracked(statusCommand));
  return [showsStatusCommand && statusCommand, message].filter(Boolean);
}

/** The commands that the user may send to `device`, and the state of those in progress. */
export function CommandControls({ device, commands }) {
  const { permissions } = useSession();
  const isOnline = useIsOnline();
  const { isTracked, trackCommand } = useCommandOutcomes(commands);
  const submission = useCommandSubmission(device, trackCommand);
  const cancellation = useCommandCancellation(() =>
    submission.openSheet('unlock', { isAfterLateCancel: true }),
  );

  const types = getAvailableCommandTypes(device.status, permissions);
  const noticeCommands = isControllable(device.status)
    ? selectNoticeCommands(commands, isTracked)
    : [];
  const isStatusChanging = [device.lastStatusCommand, ...commands].some(
    (command) => isPendingCommand(command) && isStatusCommand(command.type),
  );

  return (
    <>
      {types.length > 0 && (
        <View style={styles.buttons}>
          {types.map((type) => (
            <CommandButton
              key={type}
              type={type}
              disabled={isStatusChanging && isStatusCommand(type)}
              isOffline={!isOnline}
              onPress={() => submission.openSheet(type)}
            />
          ))}
        </View>
      )}
      {noticeCommands.map((command) => (
        <CommandNotice
          key={command.id}
          command={command}
          isCancelling={cancellation.isPending}
          onCancel={cancellation.submit}
        />
      ))}
      <CommandSheet device={device} submission={submission} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
});
