import { PERMISSIONS } from '@tenlo/domain/permissions';
import { Switch } from 'radix-ui';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Button } from '../../components/controls/Button';
import { NavigationGuard } from '../../components/dialogs/NavigationGuard';
import { IconTile } from '../../components/display/Icon';
import { Summary } from '../../components/display/Summary';
import { Table } from '../../components/lists/Table';
import { PERMISSION_ICONS } from './permissionIcons';
import styles from './PermissionMatrix.module.css';
import { useRoleEdits } from './useRoleEdits';

export function PermissionMatrix({ roles }) {
  const { t } = useTranslation();
  const edits = useRoleEdits(roles);

  const permissionColumn = {
    header: t('roles.permission'),
    renderCell: (permission) => (
      <Summary
        leading={<IconTile icon={PERMISSION_ICONS[permission]} />}
        title={t(`roles.permissions.${permission}.name`)}
        detail={t(`roles.permissions.${permission}.description`)}
      />
    ),
  };

  const roleColumns = roles.map((role) => ({
    header: <RoleHeading role={role} />,
    variant: 'center',
    width: '18%',
    renderCell: (permission) => (
      <Switch.Root
        className={styles.switch}
        aria-label={`${t(`roles.names.${role.name}`)}: ${t(`roles.permissions.${permission}.name`)}`}
        checked={edits.getPermissions(role).includes(permission)}
        disabled={edits.isSaving}
        onCheckedChange={(isGranted) => edits.setPermission(role, permission, isGranted)}
      >
        <Switch.Thumb className={styles.thumb} />
      </Switch.Root>
    ),
  }));

  return (
    <>
      <Table
        label={t('roles.title')}
        columns={[permissionColumn, ...roleColumns]}
        rows={PERMISSIONS}
        getRowKey={(permission) => permission}
      />
      <div className={styles.footer}>
        <p role="status">{t(edits.isDirty ? 'roles.unsaved' : 'roles.overridesHint')}</p>
        {edits.isDirty && (
          <Button disabled={edits.isSaving} onClick={edits.discardEdits}>
            {t('common.discard.confirm')}
          </Button>
        )}
        <Button
          variant="primary"
          disabled={!edits.isDirty}
          isBusy={edits.isSaving}
          onClick={edits.saveEdits}
        >
          {t('common.save')}
        </Button>
      </div>
      {edits.isDirty && <NavigationGuard />}
    </>
  );
}

function RoleHeading({ role }) {
  const { t } = useTranslation();

  return (
    <div className={styles.roleHeading}>
      <strong>{t(`roles.names.${role.name}`)}</strong>
      <Link to={`/employees?roleId=${role.id}&status=active`}>
        {t('employees.count', { count: role.employeeCount })}
      </Link>
    </div>
  );
}
