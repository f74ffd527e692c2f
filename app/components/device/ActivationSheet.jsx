import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, ErrorNotice, Sheet } from '../common';
import { ActivationCode } from './ActivationCode';

const STAGE_APPEARANCES = {
  warning: { icon: 'unlink-outline', tone: 'danger' },
  code: {},
  connected: { icon: 'checkmark-circle-outline', tone: 'success' },
};

export function ActivationSheet({ imei, activation }) {
  const { t } = useTranslation();
  const { isOpen, stage, code, isPending, error, issueCode, closeSheet } = activation;
  const title = t(`device.activation.stages.${stage}.title`);
  useAnnouncement(isOpen && stage === 'connected' && title);

  const footers = {
    warning: (
      <>
        <ErrorNotice error={error} />
        <Button
          variant="danger"
          label={t('device.activation.detach')}
          loading={isPending}
          onPress={issueCode}
        />
        <Button
          variant="plain"
          label={t('common.cancel')}
          disabled={isPending}
          onPress={closeSheet}
        />
      </>
    ),
    code: (
      <Button variant="plain" label={t('common.close')} disabled={isPending} onPress={closeSheet} />
    ),
    connected: <Button label={t('device.activation.done')} onPress={closeSheet} />,
  };

  return (
    <Sheet
      visible={isOpen}
      onClose={closeSheet}
      title={title}
      message={t(`device.activation.stages.${stage}.message`)}
      footer={footers[stage]}
      {...STAGE_APPEARANCES[stage]}
    >
      {stage === 'code' &&
        (error ? (
          <ErrorNotice error={error} onRetry={issueCode} />
        ) : (
          <ActivationCode imei={imei} code={code} />
        ))}
    </Sheet>
  );
}
