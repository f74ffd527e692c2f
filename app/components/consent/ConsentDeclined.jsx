import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSignOut } from '../../hooks/useSignOut';
import { Button, EmptyView, Screen, TextButton } from '../common';

export function ConsentDeclined({ onReview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  useHardwareBack(onReview);
  useAnnouncement(t('consent.declined.title'));

  const footer = (
    <>
      <Button label={t('consent.declined.review')} onPress={onReview} />
      <Button variant="secondary" label={t('consent.declined.exit')} onPress={signOut} />
      <TextButton
        color="danger"
        label={t('account.requestDeletion')}
        onPress={() => navigation.navigate('Deletion')}
      />
    </>
  );

  return (
    <Screen centered footer={footer}>
      <EmptyView
        icon="hand-left-outline"
        tone="warning"
        title={t('consent.declined.title')}
        message={t('consent.declined.message')}
      />
    </Screen>
  );
}
