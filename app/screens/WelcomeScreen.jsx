import { useTranslation } from 'react-i18next';
import { BrandGlow } from '../components/auth/BrandGlow';
import { BrandHeader } from '../components/auth/BrandHeader';
import { LanguageButton } from '../components/auth/LanguageButton';
import { ListRow, Notice, Panel, Screen } from '../components/common';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useSignOutReason } from '../hooks/useSignOutReason';

const SIGN_OUT_TONES = { expired: 'warning', disabled: 'danger', revoked: 'info', deleted: 'info' };

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const signOutReason = useSignOutReason();
  const isShortWindow = useIsShortWindow();

  return (
    <Screen background={<BrandGlow />} alwaysBounceVertical={false}>
      <BrandHeader compact={isShortWindow && signOutReason !== null} />
      {signOutReason && (
        <Notice
          tone={SIGN_OUT_TONES[signOutReason]}
          title={t(`auth.signedOut.${signOutReason}.title`)}
          message={t(`auth.signedOut.${signOutReason}.message`)}
          announcement={t(`auth.signedOut.${signOutReason}.title`)}
        />
      )}
      <Panel>
        <ListRow
          icon="log-in-outline"
          tone="brand"
          title={t('auth.welcome.signIn.title')}
          subtitle={t('auth.welcome.signIn.message')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Panel>
      <Panel>
        <ListRow
          icon="mail-open-outline"
          tone="brand"
          title={t('auth.welcome.invitation.title')}
          subtitle={t('auth.welcome.invitation.message')}
          onPress={() => navigation.navigate('Invitation')}
        />
      </Panel>
      <LanguageButton />
    </Screen>
  );
}
