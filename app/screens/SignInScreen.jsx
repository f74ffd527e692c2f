import { isValidEmail, normalizeEmail } from '@tenlo/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MethodSeparator } from '../components/auth/MethodSeparator';
import { PasskeyNotice } from '../components/auth/PasskeyNotice';
import {
  Button,
  ErrorNotice,
  Introduction,
  ListRow,
  Panel,
  Screen,
  Spinner,
  TextField,
  TopBar,
} from '../components/common';
import { useSignInMethods } from '../hooks/useSignInMethods';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { arePasskeysSupported, passkeySignIn, codeRequest } = useSignInMethods();

  function requestCode() {
    setHasSubmitted(true);
    if (isValidEmail(email)) codeRequest.submit(normalizeEmail(email));
  }

  const footer = (
    <>
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={t('auth.sendCode')}
        loading={codeRequest.isPending}
        disabled={passkeySignIn.isPending}
        onPress={requestCode}
      />
    </>
  );

  return (
    <Screen header={<TopBar onBack={navigation.goBack} />} footer={footer}>
      <Introduction
        icon="log-in-outline"
        title={t('auth.signIn.title')}
        message={t('auth.signIn.message')}
      />
      {arePasskeysSupported && (
        <Panel>
          <ListRow
            icon="key-outline"
            tone="brand"
            title={t('auth.signIn.passkey.title')}
            subtitle={t('auth.signIn.passkey.message')}
            trailing={passkeySignIn.isPending ? <Spinner /> : undefined}
            disabled={codeRequest.isPending}
            onPress={passkeySignIn.submit}
          />
        </Panel>
      )}
      <PasskeyNotice isSupported={arePasskeysSupported} error={passkeySignIn.error} />
      {arePasskeysSupported && <MethodSeparator />}
      <TextField
        label={t('auth.email')}
        error={hasSubmitted && !isValidEmail(email) && t('auth.signIn.emailInvalid')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        icon="mail-outline"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={requestCode}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
      />
    </Screen>
  );
}
