import { keyOutline, linkOutline, trashOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/sendRequest';
import { Button, IconButton } from '../../components/controls/Button';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { IconTile } from '../../components/display/Icon';
import { Panel } from '../../components/display/Panel';
import { ListRow, RowList } from '../../components/display/RowList';
import { useFormatters } from '../../localization/useFormatters';
import { SetupLinkDialog } from './SetupLinkDialog';

export function PasskeysPanel({ employee, openDialog }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeTime } = useFormatters();
  const passkeys = employee.backOfficePasskeys;

  return (
    <Panel
      title={t('employee.passkeys.title')}
      action={
        <Button icon={linkOutline} onClick={() => openDialog(SetupLinkDialog)}>
          {t('employee.setupLink.action')}
        </Button>
      }
    >
      <RowList>
        {passkeys.length === 0 && (
          <ListRow
            leading={<IconTile icon={keyOutline} tone="warning" />}
            title={t('employee.passkeys.empty.title')}
            detail={t('employee.passkeys.empty.message')}
          />
        )}
        {passkeys.map(({ id, createdAt, lastUsedAt }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={keyOutline} tone="brand" />}
            title={t('employee.passkeys.createdAt', { date: formatDate(createdAt) })}
            detail={t('employee.passkeys.lastUsedAt', {
              time: formatRelativeTime(lastUsedAt ?? createdAt),
            })}
          >
            <IconButton
              icon={trashOutline}
              label={t('employee.passkeys.remove.action')}
              onClick={() => openDialog(RemovePasskeyDialog, { passkeyId: id })}
            />
          </ListRow>
        ))}
      </RowList>
    </Panel>
  );
}

function RemovePasskeyDialog({ employee, passkeyId, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={keyOutline}
      tone="danger"
      title={t('employee.passkeys.remove.title')}
      description={t('employee.passkeys.remove.description', { name: employee.name })}
      submitLabel={t('employee.passkeys.remove.action')}
      successMessageKey="employee.passkeys.remove.success"
      onSubmit={() => sendRequest('DELETE', `/employees/${employee.id}/passkeys/${passkeyId}`)}
      onClose={onClose}
    />
  );
}
