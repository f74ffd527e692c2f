import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DetailRow, ListRow, Panel, Skeleton, SkeletonBlock, SkeletonRow, Tag } from '../common';

export function InvitationPanel({ invitation: { companyName, email, roleName } }) {
  const { t } = useTranslation();
  useAnnouncement(`${companyName} ${t('auth.invitation.invitedYou')}`);

  return (
    <Panel dividers="text">
      <ListRow
        icon="business-outline"
        tone="brand"
        title={companyName}
        subtitle={t('auth.invitation.invitedYou')}
        trailing={<Tag tone="success" icon="checkmark-circle" label={t('auth.invitation.valid')} />}
      />
      <DetailRow label={t('auth.email')} value={email} />
      <DetailRow label={t('auth.invitation.role')} value={t(`account.roles.${roleName}`)} />
    </Panel>
  );
}

export function InvitationSkeleton() {
  const detailRow = (
    <View style={styles.detailRow}>
      <SkeletonBlock style={styles.label} />
      <SkeletonBlock style={styles.value} />
    </View>
  );
  return (
    <Skeleton>
      <Panel dividers="text">
        <SkeletonRow />
        {detailRow}
        {detailRow}
      </Panel>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  detailRow: {
    height: 45,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.rowPadding,
  },
  label: { width: '18%' },
  value: { width: '45%' },
});
