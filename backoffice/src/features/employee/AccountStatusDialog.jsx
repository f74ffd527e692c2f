import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { OwnAccessNotice } from './OwnAccessNotice';
import { updateEmployee } from './updateEmployee';

/** Confirms the change of an account to `status`: `active` or `disabled`. */
export function AccountStatusDialog({ employee, status, icon, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={icon}
      tone={status === 'disabled' ? 'danger' : 'brand'}
      title={t(`employee.statusChanges.${status}.title`)}
      description={t(`employee.statusChanges.${status}.description`, { name: employee.name })}
      submitLabel={t(`employee.statusChanges.${status}.action`)}
      successMessageKey={`employee.statusChanges.${status}.success`}
      onSubmit={() => updateEmployee(employee, { status })}
      onClose={onClose}
    >
      <OwnAccessNotice employee={employee} />
    </FormDialog>
  );
}
