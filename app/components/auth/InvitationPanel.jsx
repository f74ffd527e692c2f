import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  DetailRow,
  ListRow,
  Panel,
  Skeleton,
  SkeletonDetailRow,
  SkeletonRow,
  Tag,
} from '../common';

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
