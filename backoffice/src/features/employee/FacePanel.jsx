import { hasExpired } from '@tenlo/domain/durations';
import { scanOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/sendRequest';
import { Button } from '../../components/controls/Button';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Panel } from '../../components/display/Panel';
import { Hint } from '../../components/display/values';
import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../localization/useFormatters';
import { FaceStatusTag } from '../employees/employeeDisplay';

const OPERATIONS_BY_FACE_STATUS = {
  not_enrolled: 'approval',
  approval_pending: 'approval',
  enrolled: 'reset',
};

export function FacePanel({ employee, openDialog }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const { faceStatus, faceApprovalExpiresAt, faceLockedUntil } = employee;
  const operation = OPERATIONS_BY_FACE_STATUS[faceStatus];
  const expiry = faceApprovalExpiresAt && formatDateTime(faceApprovalExpiresAt);

  return (
    <Panel isPadded title={t('employees.face')} action={<FaceStatusTag faceStatus={faceStatus} />}>
      <Hint>{t(`employee.face.explanations.${faceStatus}`, { expiry })}</Hint>
      {!hasExpired(faceLockedUntil, new Date()) && (
        <Notice
          tone="warning"
          title={t('employee.face.locked.title')}
          message={t('employee.face.locked.message', { time: formatTime(faceLockedUntil) })}
        />
      )}
      {operation && (
        <Button
          variant={faceStatus === 'approval_pending' ? 'primary' : 'secondary'}
          icon={scanOutline}
          onClick={() => openDialog(FaceDialog, { operation })}
        >
          {t(`employee.face.operations.${operation}.action`)}
        </Button>
      )}
    </Panel>
  );
}

function FaceDialog({ employee, operation, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={scanOutline}
      tone={operation === 'reset' ? 'danger' : 'brand'}
      title={t(`employee.face.operations.${operation}.title`)}
      description={t(`employee.face.operations.${operation}.description`, { name: employee.name })}
      submitLabel={t(`employee.face.operations.${operation}.action`)}
      successMessageKey={`employee.face.operations.${operation}.success`}
      onSubmit={() => sendRequest('POST', `/employees/${employee.id}/face-${operation}`)}
      onClose={onClose}
    />
  );
}
