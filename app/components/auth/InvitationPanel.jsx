import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRowLayout } from '../../hooks/useRowLayout';
import { ValueRow, ListRow, Panel, Skeleton, SkeletonDetailRow, SkeletonRow, Tag } from '../common';

export function InvitationPanel({ invitation: { companyName, email, roleName } }) {
  const { t } = useTranslation();
  const { isStacked } = useRowLayout();
  const tag = <Tag tone="success" icon="checkmark-circle" label={t('auth.invitation.valid')} />;
  useAnnouncement(`${companyName} ${t('auth.invitation.invitedYou')}`);

  return (
    <Panel dividers="text">
      <ListRow
        icon="business-outline"
        tone="brand"
        title={companyName}
        subtitle={t('auth.invitation.invitedYou')}
        tag={isStacked && tag}
        trailing={!isStacked && tag}
      />
      <ValueRow label={t('auth.email')} value={email} />
      <ValueRow label={t('auth.invitation.role')} value={t(`account.roles.${roleName}`)} />
    </Panel>
  );
}

export function InvitationSkeleton() {
  return (
    <Skeleton>
      <Panel dividers="text">
        <SkeletonRow />
        <SkeletonDetailRow />
        <SkeletonDetailRow />
      </Panel>
    </Skeleton>
  );
}
