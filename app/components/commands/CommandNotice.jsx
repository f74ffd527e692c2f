import { getCommandOutcome } from '@tenlo/domain/commands';
import { useTranslation } from 'react-i18next';
import { OUTCOME_APPEARANCES } from '../../constants/deviceAppearance';
import { useCommandCancellation } from '../../hooks/useCommandCancellation';
import { useSession } from '../../hooks/useSession';
import { describeCommand } from '../../localization/describeCommand';
import { isUndeliveredCommand } from '../../utils/commandStates';
import { Notice, Spinner, TextButton } from '../common';

export function CommandNotice({ deviceId, command, onOfferUnlock }) {
  const { t } = useTranslation();
  const { permissions } = useSession();
  const cancellation = useCommandCancellation({ deviceId, commandId: command.id, onOfferUnlock });
  const outcome = getCommandOutcome(command);
  const { icon, tone } = OUTCOME_APPEARANCES[outcome];
  const canCancel = outcome === 'pending' && permissions.includes(command.type);

  const cancelAction = cancellation.isPending ? (
    <Spinner />
  ) : (
    <TextButton
      label={t('common.cancel')}
      aria-label={t(`commands.${command.type}.cancel`)}
      onPress={cancellation.submit}
    />
  );

  return (
    <Notice
      title={describeCommand(command, t)}
      message={t(`commands.explanations.${outcome}`)}
      announcement={null}
      action={canCancel && cancelAction}
      icon={icon}
      tone={isUndeliveredCommand(command) ? 'danger' : tone}
    />
  );
}
