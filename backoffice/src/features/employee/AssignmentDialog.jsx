import { createOutline } from 'ionicons/icons';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { AssignmentFields } from '../employees/AssignmentFields';
import { fetchRoleId } from '../roles/roleQueries';
import { OwnAccessNotice } from './OwnAccessNotice';
import { updateEmployee } from './updateEmployee';

export function AssignmentDialog({ employee, onClose }) {
  const { t } = useTranslation();

  async function saveAssignment({ roleName, storeIds }) {
    return updateEmployee(employee, { roleId: await fetchRoleId(roleName), storeIds });
  }

  return (
    <FormDialog
      isWide
      icon={createOutline}
      title={t('employee.assignment.title')}
      description={t('employee.assignment.description', { name: employee.name })}
      submitLabel={t('common.save')}
      successMessageKey="common.saved"
      defaultValues={{ roleName: employee.roleName, storeIds: employee.stores.map(({ id }) => id) }}
      fieldErrors={{
        last_administrator: { field: 'roleName', message: 'errors.last_administrator.message' },
      }}
      onSubmit={saveAssignment}
      onClose={onClose}
    >
      <AssignmentFields />
      <DemotionNotice employee={employee} />
    </FormDialog>
  );
}

function DemotionNotice({ employee }) {
  const roleName = useWatch({ name: 'roleName' });
  return roleName !== 'admin' && <OwnAccessNotice employee={employee} />;
}
