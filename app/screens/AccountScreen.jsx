import { useTranslation } from 'react-i18next';
import { PreferencesPanel } from '../components/account/PreferencesPanel';
import { PrivacyPanel } from '../components/account/PrivacyPanel';
import { SignOutButton } from '../components/account/SignOutButton';
import { UserRow } from '../components/account/UserRow';
import { Panel, Screen, TopBar } from '../components/common';

/** The part of Profile that needs neither a face check nor a store. */
export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('account.title')} onBack={navigation.goBack} />}>
      <Panel>
        <UserRow />
      </Panel>
      <PreferencesPanel />
      <PrivacyPanel />
      <SignOutButton />
    </Screen>
  );
}
