import { PERMISSIONS } from '@tenlo/domain/permissions';
import { useTranslation } from 'react-i18next';
import { useInlineWrite } from '../../api/useWrite';
import { ToggleGroup } from '../../components/controls/ToggleGroup';
import { IconTile } from '../../components/display/Icon';
import { Panel } from '../../components/display/Panel';
import { ListRow, RowList } from '../../components/display/RowList';
import { PERMISSION_ICONS } from '../roles/permissionIcons';
import { updateEmployee } from './updateEmployee';

const OVERRIDES_BY_SETTING = { inherit: undefined, allow: true, deny: false };
const SETTING_TONES = { allow: 'success', deny: 'danger' };
const SETTINGS = Object.keys(OVERRIDES_BY_SETTING);

export function PermissionsPanel({ employee }) {
  const { t } = useTranslation();
  // Each request replaces all overrides, so requests run in order and build on the pending one.
  const write = useInlineWrite({
    scope: { id: employee.id },
    mutationFn: (permissionOverrides) => updateEmployee(employee, { permissionOverrides }),
    successMessageKey: 'employee.permissions.success',
  });
  const overrides = write.isPending ? write.variables : employee.permissionOverrides;

  return (
    <Panel
      title={t('employee.permissions.title')}
      description={t('employee.permissions.description')}
    >
      <RowList>
        {PERMISSIONS.map((permission) => (
          <PermissionRow
            key={permission}
            permission={permission}
            isGranted={employee.permissions.includes(permission)}
            override={overrides[permission]}
            onChange={(override) => write.mutate({ ...overrides, [permission]: override })}
          />
        ))}
      </RowList>
    </Panel>
  );
}

function PermissionRow({ permission, isGranted, override, onChange }) {
  const { t } = useTranslation();
  const name = t(`roles.permissions.${permission}.name`);

  return (
    <ListRow
      leading={
        <IconTile icon={PERMISSION_ICONS[permission]} tone={isGranted ? 'success' : 'neutral'} />
      }
      title={name}
      detail={t(isGranted ? 'employee.permissions.granted' : 'employee.permissions.denied')}
    >
      <ToggleGroup
        variant="segments"
        label={name}
        options={SETTINGS.map((value) => ({
          value,
          label: t(`employee.permissions.settings.${value}`),
          tone: SETTING_TONES[value],
        }))}
        value={SETTINGS.find((setting) => OVERRIDES_BY_SETTING[setting] === override)}
        onChange={(setting) => onChange(OVERRIDES_BY_SETTING[setting])}
      />
    </ListRow>
  );
}
