import { useTranslation } from 'react-i18next';
import { CurrentStoreRow } from '../components/account/CurrentStoreRow';
import { PreferencesPanel } from '../components/account/PreferencesPanel';
import { PrivacyPanel } from '../components/account/PrivacyPanel';
import { SignOutButton } from '../components/account/SignOutButton';
import { UserRow } from '../components/account/UserRow';
import { ListRow, PageHeader, Panel, Screen } from '../components/common';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen header={<PageHeader title={t('common.tabs.Profile')} />}>
      <Panel dividers="tile">
        <UserRow />
        <CurrentStoreRow onChange={() => navigation.navigate('StoreChange')} />
      </Panel>
      <PreferencesPanel />
      <PrivacyPanel>
        <ListRow
          compact
          icon="key-outline"
          title={t('account.passkeys.title')}
          onPress={() => navigation.navigate('Passkeys')}
        />
      </PrivacyPanel>
      <SignOutButton />
    </Screen>
  );
}
