import { trashOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { sendRequest } from '../../api/sendRequest';
import { Button } from '../../components/controls/Button';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Notice } from '../../components/feedback/Notice';
import { PersonCard } from '../employees/employeeDisplay';

/** Says why an account with `status` cannot sign in, and offers the next step of its deletion. */
export function AccountNotice({ status, openDialog }) {
  const { t } = useTranslation();
  if (status === 'active') return null;

  return (
    <Notice
      tone={status === 'disabled' ? 'neutral' : 'warning'}
      title={t(`employee.notices.${status}.title`)}
      message={t(`employee.notices.${status}.message`)}
    >
      {status === 'disabled' ? (
        <Button onClick={() => openDialog(DeletionDialog)}>{t('employee.deletion.action')}</Button>
      ) : (
        <Button as={Link} to="/deletion-requests">
          {t('employee.deletion.viewRequests')}
        </Button>
      )}
    </Notice>
  );
}

function DeletionDialog({ employee, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={trashOutline}
      tone="danger"
      title={t('employee.deletion.title')}
      description={t('employee.deletion.description')}
      submitLabel={t('employee.deletion.action')}
      successMessageKey="employee.deletion.success"
      onSubmit={() => sendRequest('POST', `/employees/${employee.id}/deletion`)}
      onClose={onClose}
    >
      <PersonCard person={employee} />
    </FormDialog>
  );
}
