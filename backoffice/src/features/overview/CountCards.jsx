import { checkmarkCircle, lockClosed, ribbon, time } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { IconTile } from '../../components/display/Icon';
import { useFormatters } from '../../localization/useFormatters';
import styles from './OverviewPage.module.css';

export function CountCards({ overview }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { active, locked, released } = overview.statusCounts;
  const lockedRatio = locked === 0 ? 0 : locked / (active + locked);

  return (
    <div className={styles.cards}>
      <CountCard
        to="/devices?status=active"
        icon={checkmarkCircle}
        tone="success"
        label={t('devices.statusFilters.active')}
        count={active}
        detail={t('overview.counts.stores', { count: overview.storeCount })}
      />
      <CountCard
        to="/devices?status=locked"
        icon={lockClosed}
        tone="danger"
        label={t('devices.statusFilters.locked')}
        count={locked}
        detail={t('overview.counts.lockedRatio', { percent: formatPercent(lockedRatio) })}
      />
      <CountCard
        to="/devices?condition=command_pending"
        icon={time}
        tone="warning"
        label={t('overview.counts.pending')}
        count={overview.pendingCommandCount}
        detail={t('overview.counts.delayed', { count: overview.delayedCommandCount })}
      />
      <CountCard
        to="/devices?status=released"
        icon={ribbon}
        tone="info"
        label={t('devices.statusFilters.released')}
        count={released}
        detail={t('overview.counts.thisMonth', { count: overview.releasedThisMonthCount })}
      />
    </div>
  );
}

function CountCard({ to, icon, tone, label, count, detail }) {
  const { formatNumber } = useFormatters();

  return (
    <Link className={styles.card} to={to}>
      <span className={styles.cardLabel}>
        {label}
        <IconTile icon={icon} tone={tone} size="small" />
      </span>
      <strong>{formatNumber(count)}</strong>
      {detail}
    </Link>
  );
}
