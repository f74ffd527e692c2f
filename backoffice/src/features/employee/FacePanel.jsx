import { closeCircleOutline, refreshOutline, scanOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/sendRequest';
import { Button } from '../../components/controls/Button';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Panel } from '../../components/display/Panel';
import { Hint } from '../../components/display/values';
import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../localization/useFormatters';
import { FaceStatusTag } from '../employees/employeeDisplay';

// With no face to erase, a reset only ends the approval and signs every phone out.
const OPERATIONS = {
  approval: { route: 'face-approval', icon: scanOutline, tone: 'brand', variant: 'primary' },
  rejection: { route: 'face-reset', icon: closeCircleOutline, tone: 'danger' },
  withdrawal: { route: 'face-reset', icon: closeCircleOutline, tone: 'danger' },
  reset: { route: 'face-reset', icon: refreshOutline, tone: 'danger' },
};

export function FacePanel({ employee, openDialog }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const { faceStatus, faceLockedUntil, waitingInstallationCount } = employee;
  const statusTime = employee.approvalRequestedAt ?? employee.faceApprovalExpiresAt;
  const time = statusTime && formatDateTime(statusTime);

  return (
    <Panel isPadded title={t('employees.face')} action={<FaceStatusTag faceStatus={faceStatus} />}>
      <Hint>{t(`employee.face.explanations.${faceStatus}`, { time })}</Hint>
      {waitingInstallationCount > 1 && (
        <Notice
          tone="warning"
          title={t('employee.face.severalPhones.title', { phoneCount: waitingInstallationCount })}
          message={t('employee.face.severalPhones.message')}
        />
      )}
      {faceLockedUntil && (
        <Notice
          tone="warning"
          title={t('employee.face.locked.title')}
          message={t('employee.face.locked.message', { time: formatTime(faceLockedUntil) })}
        />
      )}
      {getOperationNames(employee).map((name) => (
        <Button
          key={name}
          variant={OPERATIONS[name].variant}
          icon={OPERATIONS[name].icon}
          onClick={() => openDialog(FaceDialog, { operationName: name })}
        >
          {t(`employee.face.operations.${name}.action`)}
        </Button>
      ))}
    </Panel>
  );
}

function getOperationNames({ faceStatus, waitingInstallationCount }) {
  if (faceStatus === 'enrolled') return ['reset'];
  if (faceStatus === 'approved') return ['withdrawal'];
  if (waitingInstallationCount === 1) return ['approval', 'rejection'];
  return waitingInstallationCount > 1 ? ['rejection'] : [];
}

function FaceDialog({ employee, operationName, onClose }) {
  const { t } = useTranslation();
  const { route, icon, tone } = OPERATIONS[operationName];

  return (
    <FormDialog
      icon={icon}
      tone={tone}
      title={t(`employee.face.operations.${operationName}.title`)}
      description={t(`employee.face.operations.${operationName}.description`, {
        name: employee.name,
      })}
      submitLabel={t(`employee.face.operations.${operationName}.action`)}
      successMessageKey={`employee.face.operations.${operationName}.success`}
      onSubmit={() => sendRequest('POST', `/employees/${employee.id}/${route}`)}
      onClose={onClose}
    />
  );
}
