import { barChartOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/display/Panel';
import { Hint } from '../../components/display/values';
import { EmptyView } from '../../components/feedback/EmptyView';
import { useFormatters } from '../../localization/useFormatters';
import styles from './EnrollmentChart.module.css';
import { getAxisTicks } from './getAxisTicks';

/** `enrollments` has one `{ date, count }` per day, today last. */
export function EnrollmentChart({ enrollments }) {
  const { t } = useTranslation();
  const { formatCalendarDay, formatNumber } = useFormatters();
  const [hoveredDay, setHoveredDay] = useState(null);
  const counts = enrollments.map(({ count }) => count);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);

  if (totalCount === 0) {
    return (
      <Panel title={t('overview.chart.title')}>
        <EmptyView
          icon={barChartOutline}
          title={t('overview.chart.empty.title')}
          message={t('overview.chart.empty.message')}
        />
      </Panel>
    );
  }

  const ticks = getAxisTicks(Math.max(...counts));
  const highlightedDay = hoveredDay ?? enrollments.at(-1);
  const describeDay = ({ date, count }) =>
    t('overview.chart.day', { date: formatCalendarDay(date), count });
  const caption = hoveredDay
    ? describeDay(hoveredDay)
    : t('overview.chart.total', { count: totalCount });

  return (
    <Panel title={t('overview.chart.title')} action={<Hint>{caption}</Hint>}>
      <div className={styles.chart}>
        <div className={styles.countAxis} aria-hidden="true">
          {ticks.map((tick) => (
            <span key={tick}>{formatNumber(tick)}</span>
          ))}
        </div>
        <ol className={styles.bars} onMouseLeave={() => setHoveredDay(null)}>
          {enrollments.map((day) => (
            <li
              key={day.date}
              aria-label={describeDay(day)}
              data-highlighted={day === highlightedDay}
              onMouseEnter={() => setHoveredDay(day)}
            >
              <span style={{ height: `${(100 * day.count) / ticks[0]}%` }} />
            </li>
          ))}
        </ol>
        <div className={styles.dateAxis} aria-hidden="true">
          <span>{formatCalendarDay(enrollments[0].date)}</span>
          <span>{formatCalendarDay(enrollments[Math.floor(enrollments.length / 2)].date)}</span>
          <span>{t('overview.chart.today')}</span>
        </div>
      </div>
    </Panel>
  );
}
