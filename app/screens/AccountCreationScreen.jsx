import { LIMITS } from '@tenlo/domain/limits';
import { isValidText, normalizeText } from '@tenlo/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PasskeyNotice } from '../components/auth/PasskeyNotice';
import {
  Button,
  ErrorNotice,
  Introduction,
  Notice,
  Screen,
  TextField,
  TopBar,
} from '../components/common';
import { useSignInMethods } from '../hooks/useSignInMethods';

export function AccountCreationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { invitationCode, email } = route.params;
  const [name, setName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { arePasskeysSupported, passkeySignIn, codeRequest } = useSignInMethods({
    invitationCode,
    name: normalizeText(name),
  });
  const isNameValid = isValidText(name, LIMITS.nameLength);
  const hasNotice = !arePasskeysSupported || passkeySignIn.error || codeRequest.error;

  function submitMethod(method) {
    setHasSubmitted(true);
    if (!isNameValid) return;
    Keyboard.dismiss();
    method.submit(email);
  }

  const footer = (
    <>
      {arePasskeysSupported && (
        <Button
          icon="key-outline"
          label={t('auth.creation.passkey')}
          loading={passkeySignIn.isPending}
          disabled={codeRequest.isPending}
          onPress={() => submitMethod(passkeySignIn)}
        />
      )}
      <Button
        variant={arePasskeysSupported ? 'secondary' : 'primary'}
        icon="mail-outline"
        label={t('auth.sendCode')}
        loading={codeRequest.isPending}
        disabled={passkeySignIn.isPending}
        onPress={() => submitMethod(codeRequest)}
      />
    </>
  );

  return (
    <Screen header={<TopBar onBack={navigation.goBack} />} footer={footer}>
      <Introduction
        icon="person-add-outline"
        title={t('auth.creation.title')}
        message={t('auth.creation.message')}
        value={email}
      />
      <TextField
        label={t('auth.creation.name')}
        error={hasSubmitted && !isNameValid && t('auth.creation.nameRequired')}
        placeholder={t('auth.creation.namePlaceholder')}
        icon="person-outline"
        value={name}
        onChangeText={setName}
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <PasskeyNotice isSupported={arePasskeysSupported} error={passkeySignIn.error} />
      <ErrorNotice error={codeRequest.error} />
      {!hasNotice && (
        <Notice
          tone="brand"
          icon="finger-print"
          title={t('auth.creation.passkeyTip.title')}
          message={t('auth.creation.passkeyTip.message')}
        />
      )}
    </Screen>
  );
}
