import { useTranslation } from 'react-i18next';
import { Button, EmptyView, Screen } from '../components/common';
import { useAnnouncement } from '../hooks/useAnnouncement';

export function DeletionFiledScreen({ navigation }) {
  const { t } = useTranslation();
  useAnnouncement(t('account.deletion.filed.title'));

  return (
    <Screen
      centered
      footer={
        <Button
          label={t('account.deletion.filed.done')}
          onPress={() => navigation.replace('Welcome')}
        />
      }
    >
      <EmptyView
        icon="checkmark"
        tone="success"
        title={t('account.deletion.filed.title')}
        message={t('account.deletion.filed.message')}
      />
    </Screen>
  );
}
