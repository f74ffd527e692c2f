import { RELEASE_CONFIRMATION_WORD, isReleaseConfirmed } from '@tenlo/domain/commands';
import { LIMITS } from '@tenlo/domain/limits';
import { isValidText } from '@tenlo/domain/text';
import { useTranslation } from 'react-i18next';
import { COMMAND_ICONS } from '../../constants/deviceAppearance';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVerification } from '../../hooks/useVerification';
import { getDeviceName } from '../../utils/getDeviceName';
import { ConfirmationSheet, Notice, TextButton, TextField } from '../common';
import { MessageField } from './MessageField';

const TONES = { lock: 'danger', unlock: 'brand', message: 'brand', release: 'danger' };

function isInputValid({ type, messageText, confirmationText }) {
  if (type === 'message') return isValidText(messageText, LIMITS.messageLength);
  return type !== 'release' || isReleaseConfirmed(confirmationText);
}

export function CommandSheet({ device, submission }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { canResumeVerification, resumeVerification } = useVerification();
  const { type, messageText, isAfterLateCancel, isPending } = submission;
  const canSubmit = isOnline && !canResumeVerification && isInputValid(submission);

  function getTexts() {
    const names = { name: getDeviceName(device), customerRef: device.customerRef };
    if (!isAfterLateCancel) {
      return { title: t(`commands.${type}.title`), message: t(`commands.${type}.message`, names) };
    }
    return {
      title: t('commands.lateCancel.title'),
      message: t('commands.lateCancel.message', names),
      cancelLabel: t('commands.lateCancel.keepLocked'),
    };
  }

  return (
    <ConfirmationSheet
      visible={submission.isOpen}
      icon={COMMAND_ICONS[type]}
      tone={TONES[type]}
      {...getTexts()}
      confirmLabel={t(`commands.${type}.confirm`)}
      disabled={!canSubmit}
      loading={isPending}
      error={isOnline ? submission.error : null}
      onConfirm={submission.submit}
      onClose={submission.closeSheet}
    >
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('commands.offline.title')}
          message={t('commands.offline.message')}
          announcement={t('commands.offline.title')}
        />
      )}
      {canResumeVerification && (
        <Notice
          tone="warning"
          title={t('commands.unverified.title')}
          message={t('commands.unverified.message')}
          announcement={t('commands.unverified.title')}
          action={<TextButton label={t('common.verify')} onPress={resumeVerification} />}
        />
      )}
      {isOnline && !device.connectedAt && (
        <Notice
          tone="warning"
          icon="unlink"
          title={t('commands.notConnected.title')}
          message={t('commands.notConnected.message')}
        />
      )}
      {type === 'message' && (
        <MessageField value={messageText} onChangeText={submission.setMessageText} />
      )}
      {type === 'release' && (
        <TextField
          label={t('commands.release.field', { word: RELEASE_CONFIRMATION_WORD })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          value={submission.confirmationText}
          onChangeText={submission.setConfirmationText}
        />
      )}
    </ConfirmationSheet>
  );
}
