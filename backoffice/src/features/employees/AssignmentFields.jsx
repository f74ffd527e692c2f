import { ROLE_NAMES } from '@tenlo/domain/permissions';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RadioCardsField } from '../../components/forms/RadioCardsField';
import { useRoles } from '../roles/roleQueries';
import { StoresField } from '../stores/StoresField';

/** The `roleName` and `storeIds` fields of an invitation or an employee. */
export function AssignmentFields({ validateStoreIds }) {
  const { t } = useTranslation();
  const { data: roles = [] } = useRoles();
  const roleName = useWatch({ name: 'roleName' });

  function describeRole(role) {
    if (!role) return null;
    const permissions = role.permissions.map((name) => t(`roles.permissions.${name}.shortName`));
    return permissions.length > 0 ? t('roles.summary', { permissions }) : t('roles.readOnly');
  }

  const options = ROLE_NAMES.map((value) => ({
    value,
    label: t(`roles.names.${value}`),
    description: describeRole(roles.find(({ name }) => name === value)),
  }));

  return (
    <>
      <RadioCardsField
        name="roleName"
        label={t('roles.role')}
        options={options}
        hint={roleName === 'admin' && t('employees.administratorHint')}
      />
      <StoresField validate={validateStoreIds} />
    </>
  );
}
