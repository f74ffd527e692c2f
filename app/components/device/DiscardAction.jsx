import { useTranslation } from 'react-i18next';
import { useEnrollmentAbandonment } from '../../hooks/useEnrollmentAbandonment';
import { useSession } from '../../hooks/useSession';
import { getDeviceName } from '../../utils/getDeviceName';
import { Button, ConfirmationSheet } from '../common';

export function DiscardAction({ device }) {
  const { t } = useTranslation();
  const { permissions } = useSession();
  const abandonment = useEnrollmentAbandonment(device);
  const canDiscard = device.status === 'enrolling' && permissions.includes('enroll');

  return (
    <>
      {canDiscard && (
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('device.discard.action')}
          onPress={abandonment.openSheet}
        />
      )}
      <ConfirmationSheet
        visible={abandonment.isOpen}
        icon="trash-outline"
        tone="danger"
        title={t('device.discard.title')}
        message={t('device.discard.message', {
          name: getDeviceName(device),
          customerRef: device.customerRef,
        })}
        confirmLabel={t('device.discard.confirm')}
        disabled={!canDiscard}
        loading={abandonment.isPending}
        error={abandonment.error}
        onConfirm={abandonment.submit}
        onClose={abandonment.closeSheet}
      />
    </>
  );
}
