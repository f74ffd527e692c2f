import { isValidEmail } from '@tenlo/domain/text';
import { personAddOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/sendRequest';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { SelectField } from '../../components/forms/SelectField';
import { FieldRow, TextField } from '../../components/forms/TextField';
import { AssignmentFields } from '../employees/AssignmentFields';
import { fetchRoleId } from '../roles/roleQueries';
import { useSession } from '../session/useSession';
import { useDeliveryToast } from './useDeliveryToast';

const FIELD_ERRORS = {
  email_in_use: { field: 'email', message: 'errors.email_in_use.message' },
  duplicate_entry: { field: 'email', message: 'invitations.form.duplicate' },
};

export function InvitationDialog({ onClose }) {
  const { t } = useTranslation();
  const { company } = useSession();
  const showDeliveryToast = useDeliveryToast();

  function handleSuccess(invitation) {
    showDeliveryToast(invitation);
    onClose();
  }

  return (
    <FormDialog
      isWide
      icon={personAddOutline}
      title={t('invitations.invite')}
      description={t('invitations.form.description')}
      submitLabel={t('invitations.form.submit')}
      defaultValues={{ email: '', locale: company.locales[0], roleName: 'associate', storeIds: [] }}
      fieldErrors={FIELD_ERRORS}
      onSubmit={createInvitation}
      onSuccess={handleSuccess}
      onClose={onClose}
    >
      <FieldRow>
        <TextField
          name="email"
          label={t('common.email')}
          inputMode="email"
          autoCapitalize="none"
          spellCheck={false}
          validate={(text) => isValidEmail(text) || 'validation.email'}
        />
        <SelectField
          name="locale"
          label={t('invitations.form.language')}
          options={company.locales.map((value) => ({
            value,
            label: t(`preferences.languages.${value}`),
          }))}
        />
      </FieldRow>
      <AssignmentFields validateStoreIds={validateStoreIds} />
    </FormDialog>
  );
}

/** An administrator may work in the back office alone, and then needs no store. */
function validateStoreIds(storeIds, { roleName }) {
  return storeIds.length > 0 || roleName === 'admin' || 'validation.stores';
}

async function createInvitation({ roleName, ...values }) {
  const body = { ...values, roleId: await fetchRoleId(roleName) };
  return sendRequest('POST', '/invitations', { body });
}
