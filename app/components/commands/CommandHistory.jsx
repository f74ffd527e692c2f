import { hasCompletedEnrollment } from '@tenlo/domain/devices';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useRowLayout } from '../../hooks/useRowLayout';
import { Button, ErrorNotice, ListRow, Panel, Skeleton, Text } from '../common';
import { RowsSkeleton } from '../device/RowsSkeleton';
import { CommandRow } from './CommandRow';
import { HistoryRow } from './HistoryRow';

export function CommandHistory({ device, history, isUnavailable }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="subheading" style={styles.heading}>
        {t('commands.history.title')}
      </Text>
      {history.hasData && <HistoryPanel device={device} history={history} />}
      {!history.hasData && isUnavailable && (
        <Panel padded>
          <Text variant="meta" centered>
            {t('commands.history.unavailable')}
          </Text>
        </Panel>
      )}
      {!history.hasData && !isUnavailable && (
        <Skeleton>
          <RowsSkeleton rowCount={2} />
        </Skeleton>
      )}
      <ErrorNotice error={history.pageError} />
    </>
  );
}

function HistoryPanel({ device, history }) {
  const { t } = useTranslation();
  const { hasTile, dividerInset } = useRowLayout();
  const { commands, hasMore, isLoadingMore, loadMore } = history;
  const isUnfinished = !hasCompletedEnrollment(device.status);
  // A cached summary does not say who enrolled the device.
  const showsEnrollment = !hasMore && device.enrolledByName !== undefined;

  return (
    <Panel dividers={dividerInset}>
      {commands.map((command) => (
        <CommandRow key={command.id} command={command} />
      ))}
      {hasMore && (
        <Button
          variant="plain"
          label={t('commands.history.more')}
          loading={isLoadingMore}
          onPress={loadMore}
        />
      )}
      {commands.length === 0 && !isUnfinished && (
        <ListRow
          icon={hasTile && 'time-outline'}
          title={t('commands.history.empty.title')}
          subtitle={t('commands.history.empty.message')}
        />
      )}
      {showsEnrollment && (
        <HistoryRow
          icon="add-circle-outline"
          title={
            isUnfinished ? t('commands.history.enrollmentStarted') : t('commands.history.enrolled')
          }
          authorName={device.enrolledByName}
          time={device.enrolledAt}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacingScale.xs },
});
