import { EMAIL_CODE_LENGTH } from '@tenlo/domain/access';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CodeField } from '../components/auth/CodeField';
import {
  Button,
  ErrorNotice,
  ErrorView,
  Introduction,
  Screen,
  Text,
  TextButton,
  TopBar,
} from '../components/common';
import { useEmailCode } from '../hooks/useEmailCode';
import { formatCountdown } from '../utils/formatCountdown';

export function EmailCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useEmailCode(route.params);
  const canResend = form.resendSeconds === 0;

  if (form.isErrorFinal) {
    const footer = <Button label={t('auth.code.backToStart')} onPress={navigation.popToTop} />;
    return (
      <Screen centered footer={footer}>
        <ErrorView error={form.error} />
      </Screen>
    );
  }

  return (
    <Screen
      keepVisible="result"
      header={<TopBar onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('common.continue')}
          disabled={!form.canVerify}
          loading={form.isVerifying}
          onPress={form.verifyCode}
        />
      }
    >
      <Introduction
        icon="mail-unread-outline"
        title={t('auth.code.title')}
        message={t('auth.code.message')}
        value={route.params.email}
      />
      <CodeField
        label={t('auth.code.label')}
        length={EMAIL_CODE_LENGTH}
        value={form.code}
        onChangeText={form.changeCode}
        invalid={form.isCodeRejected}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      {form.error ? (
        <ErrorNotice error={form.error} />
      ) : (
        <Text variant="meta">{t('auth.code.hint')}</Text>
      )}
      <TextButton
        label={
          canResend
            ? t('auth.code.resend')
            : t('auth.code.resendIn', { time: formatCountdown(form.resendSeconds) })
        }
        disabled={!canResend || form.isResending}
        onPress={form.resendCode}
        style={styles.resend}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  resend: { alignSelf: 'flex-start' },
});
