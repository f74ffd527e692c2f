import {
  alertCircleOutline,
  checkmarkDoneOutline,
  chevronForward,
  cloudOfflineOutline,
  hardwareChipOutline,
  hourglassOutline,
  linkOutline,
  mailUnreadOutline,
  scanOutline,
  trashOutline,
} from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Icon, IconTile } from '../../components/display/Icon';
import { Panel } from '../../components/display/Panel';
import { ListRow, RowLink, RowList } from '../../components/display/RowList';
import { EmptyView } from '../../components/feedback/EmptyView';

// Most urgent first.
const ATTENTION_ITEMS = [
  createDeviceItem('unlock_undelivered', alertCircleOutline, 'danger'),
  createDeviceItem('command_undelivered', hourglassOutline, 'warning'),
  createDeviceItem('never_connected', linkOutline, 'warning'),
  createDeviceItem('out_of_contact', cloudOfflineOutline, 'warning'),
  {
    name: 'faceApprovalCount',
    icon: scanOutline,
    tone: 'info',
    to: '/employees?faceStatus=approval_pending',
  },
  {
    name: 'openDeletionRequestCount',
    icon: trashOutline,
    tone: 'info',
    to: '/deletion-requests?state=open',
  },
  {
    name: 'undeliveredInvitationCount',
    icon: mailUnreadOutline,
    tone: 'info',
    to: '/invitations?status=undelivered',
  },
  { name: 'refusedTacCount', icon: hardwareChipOutline, tone: 'info', to: '/models' },
];

/** The items of `overview` whose count is above zero. */
export function getAttentionItems(overview) {
  const counts = { ...overview, ...overview.attentionCounts };
  return ATTENTION_ITEMS.map((item) => ({ ...item, count: counts[item.name] })).filter(
    ({ count }) => count > 0,
  );
}

export function AttentionPanel({ items, className }) {
  const { t } = useTranslation();

  return (
    <Panel className={className} title={t('overview.attention.title')}>
      {items.length === 0 && (
        <EmptyView
          icon={checkmarkDoneOutline}
          tone="success"
          title={t('overview.attention.empty.title')}
          message={t('overview.attention.empty.message')}
        />
      )}
      <RowList isMultiColumn>
        {items.map(({ name, count, icon, tone, to }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={
              <RowLink to={to}>{t(`overview.attention.items.${name}.title`, { count })}</RowLink>
            }
            detail={t(`overview.attention.items.${name}.detail`, { count })}
          >
            <Icon icon={chevronForward} size="small" />
          </ListRow>
        ))}
      </RowList>
    </Panel>
  );
}

function createDeviceItem(condition, icon, tone) {
  return { name: condition, icon, tone, to: `/devices?condition=${condition}` };
}
