import { getAvailableCommandTypes, isStatusCommand } from '@tenlo/domain/commands';
import { isControllable } from '@tenlo/domain/devices';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMMAND_ICONS } from '../../constants/deviceAppearance';
import { spacingScale } from '../../constants/tokens';
import { useCommandOutcomes } from '../../hooks/useCommandOutcomes';
import { useCommandSubmission } from '../../hooks/useCommandSubmission';
import { useSession } from '../../hooks/useSession';
import { isPendingCommand, isUndeliveredCommand } from '../../utils/commandStates';
import { Notice, Spinner } from '../common';
import { CommandButton } from './CommandButton';
import { CommandNotice } from './CommandNotice';
import { CommandSheet } from './CommandSheet';

/** The latest status change and message, if pending or tracked. A failed status change stays. */
function selectNoticeCommands({ statusCommand, messages, isTracked }) {
  const showsStatusCommand =
    statusCommand &&
    (isPendingCommand(statusCommand) ||
      isUndeliveredCommand(statusCommand) ||
      isTracked(statusCommand));
  const message = messages.find(isPendingCommand) ?? messages.find(isTracked);
  return [showsStatusCommand && statusCommand, message].filter(Boolean);
}

/** The commands that the user may send to `device`, and the state of those in progress. */
export function CommandControls({ device, commands }) {
  const { t } = useTranslation();
  const { permissions } = useSession();

  // `commands` is empty offline, and holds only the loaded pages of the history.
  const statusCommand =
    commands.find(({ type }) => isStatusCommand(type)) ?? device.lastStatusCommand;
  const messages = commands.filter(({ type }) => !isStatusCommand(type));
  const { isTracked, trackCommand } = useCommandOutcomes(
    device.id,
    statusCommand ? [statusCommand, ...messages] : messages,
  );
  const submission = useCommandSubmission(device, trackCommand);

  const types = getAvailableCommandTypes(device.status, permissions);
  const isStatusChanging = [statusCommand, device.lastStatusCommand].some(isPendingCommand);
  const noticeCommands = isControllable(device.status)
    ? selectNoticeCommands({ statusCommand, messages, isTracked })
    : [];

  // The offer must not replace a sheet whose button the user is about to press.
  const canOfferUnlock =
    permissions.includes('unlock') && !submission.isOpen && !submission.isPending;
  const offerUnlock = () => submission.openSheet({ type: 'unlock', isAfterLateCancel: true });

  return (
    <>
      {types.length > 0 && (
        <View style={styles.buttons}>
          {types.map((type) => (
            <CommandButton
              key={type}
              type={type}
              buttonCount={types.length}
              disabled={submission.isPending || (isStatusChanging && isStatusCommand(type))}
              onPress={() => submission.openSheet({ type })}
            />
          ))}
        </View>
      )}
      {submission.isPending && !submission.isOpen && (
        <Notice
          tone="neutral"
          icon={COMMAND_ICONS[submission.type]}
          title={t(`commands.${submission.type}.sending`)}
          action={<Spinner />}
        />
      )}
      {noticeCommands.map((command) => (
        <CommandNotice
          key={command.id}
          deviceId={device.id}
          command={command}
          onOfferUnlock={canOfferUnlock ? offerUnlock : null}
        />
      ))}
      <CommandSheet device={device} submission={submission} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
});
