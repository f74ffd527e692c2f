import { getCommandOutcome } from '@tenlo/domain/commands';
import { COMMAND_OUTCOME_TONES } from '@tenlo/domain/palettes';
import {
  alertCircle,
  checkmarkDone,
  closeCircle,
  hourglass,
  paperPlaneOutline,
  time,
} from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/display/Icon';
import { Panel } from '../../components/display/Panel';
import { ListRow } from '../../components/display/RowList';
import { Tag } from '../../components/display/Tag';
import { RelativeTime } from '../../components/display/values';
import { PagedRowList } from '../../components/lists/PagedRowList';
import { useSession } from '../session/useSession';
import { COMMAND_ICONS } from './commandIcons';
import { useDeviceCommands } from './deviceQueries';
import { CancelCommandDialog } from './dialogs/CancelCommandDialog';

const OUTCOME_ICONS = {
  pending: time,
  delivered: checkmarkDone,
  failed: alertCircle,
  cancelled: closeCircle,
  expired: hourglass,
};

export function CommandsPanel({ device, openDialog }) {
  const { t } = useTranslation();
  const query = useDeviceCommands(device.id);

  return (
    <Panel title={t('commands.title')}>
      <PagedRowList
        query={query}
        emptyRow={
          <ListRow
            leading={<IconTile icon={paperPlaneOutline} />}
            title={t('commands.empty.title')}
            detail={t('commands.empty.message')}
          />
        }
        renderRow={(command) => (
          <CommandRow
            key={command.id}
            command={command}
            onCancel={() => openDialog(CancelCommandDialog, { command })}
          />
        )}
      />
    </Panel>
  );
}

function CommandRow({ command, onCancel }) {
  const { t } = useTranslation();
  const { permissions } = useSession();
  const { type, text, error, issuedByName, issuedAt } = command;
  const outcome = getCommandOutcome(command);

  const detail = (
    <>
      {text && (
        <p>
          <q>{text}</q>
        </p>
      )}
      {outcome === 'failed' && error && (
        <p>
          {error === 'device_released'
            ? t('commands.deviceReleased')
            : t('commands.agentError', { error })}
        </p>
      )}
      {issuedByName ?? t('common.deletedAccount')} · <RelativeTime value={issuedAt} />
    </>
  );

  return (
    <ListRow
      leading={<IconTile icon={COMMAND_ICONS[type]} />}
      title={t(`commands.types.${type}.name`)}
      detail={detail}
    >
      {outcome === 'pending' && permissions.includes(type) && (
        <Button variant="text" onClick={onCancel}>
          {t('common.cancel')}
        </Button>
      )}
      <span role="status">
        <Tag tone={COMMAND_OUTCOME_TONES[outcome]} icon={OUTCOME_ICONS[outcome]}>
          {t(`commands.outcomes.${outcome}`)}
        </Tag>
      </span>
    </ListRow>
  );
}
