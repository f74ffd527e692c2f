import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCountdown } from '../../utils/formatCountdown';
import { AccountBar } from '../account/AccountBar';
import { SignOutButton } from '../account/SignOutButton';
import { EmptyView, Screen, Text } from '../common';

export function FaceLockout({ seconds }) {
  const { t } = useTranslation();
  useAnnouncement(t('face.lockout.title'));

  return (
    <Screen centered header={<AccountBar />} footer={<SignOutButton />}>
      <EmptyView
        icon="lock-closed-outline"
        tone="danger"
        title={t('face.lockout.title')}
        message={t('face.lockout.message')}
      >
        <Text role="timer" variant="display" centered tabular>
          {formatCountdown(seconds)}
        </Text>
      </EmptyView>
    </Screen>
  );
}
