import { CODE_LENGTH } from '@tenlo/domain/codes';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { CodeField } from '../components/auth/CodeField';
import { InvitationErrorActions } from '../components/auth/InvitationErrorActions';
import { InvitationPanel, InvitationSkeleton } from '../components/auth/InvitationPanel';
import { Button, ErrorNotice, Introduction, Screen, TopBar } from '../components/common';
import { useInvitation } from '../hooks/useInvitation';

// Both have letters and digits, and neither suggests words.
const KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' });

/** A second link that arrives while the screen is open starts the form again with its code. */
export function InvitationScreen({ navigation, route }) {
  const linkCode = route.params?.code;
  return <InvitationForm key={linkCode} navigation={navigation} linkCode={linkCode} />;
}

function InvitationForm({ navigation, linkCode }) {
  const { t } = useTranslation();
  const { code, changeCode, invitation, error, isChecking, recheckCode } = useInvitation(linkCode);
  const fieldRef = useRef(null);
  const isComplete = code.length === CODE_LENGTH;

  useEffect(() => {
    if (isComplete) Keyboard.dismiss();
  }, [isComplete]);

  function openAccountCreation() {
    navigation.navigate('AccountCreation', { invitationCode: code, email: invitation.email });
  }

  function clearCode() {
    changeCode('');
    fieldRef.current.focus();
  }

  const footer = error ? (
    <InvitationErrorActions
      error={error}
      onRetry={recheckCode}
      onClearCode={clearCode}
      onSignIn={() => navigation.replace('SignIn')}
    />
  ) : (
    <Button
      label={t('auth.invitation.createAccount')}
      disabled={!invitation}
      onPress={openAccountCreation}
    />
  );

  return (
    <Screen header={<TopBar onBack={navigation.goBack} />} footer={footer}>
      <Introduction
        icon="mail-open-outline"
        title={t('auth.invitation.title')}
        message={t('auth.invitation.message')}
      />
      <CodeField
        ref={fieldRef}
        label={t('auth.invitation.codeLabel')}
        length={CODE_LENGTH}
        value={code}
        onChangeText={changeCode}
        invalid={error?.reason === 'invitation_not_found'}
        autoFocus={!linkCode}
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="done"
      />
      {isChecking && <InvitationSkeleton />}
      {invitation && <InvitationPanel invitation={invitation} />}
      <ErrorNotice error={error} />
    </Screen>
  );
}
