import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { Button, EmptyView, Panel } from '../common';

export function NoDevicesView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, permissions } = useSession();

  return (
    <Panel>
      <EmptyView
        icon="phone-portrait-outline"
        title={t('inventory.empty.title')}
        message={t('inventory.empty.message', { storeName: store.name })}
      >
        {permissions.includes('enroll') && (
          <Button
            icon="add"
            label={t('inventory.empty.enroll')}
            onPress={() => navigation.navigate('Enroll')}
          />
        )}
      </EmptyView>
    </Panel>
  );
}
