import { useTranslation } from 'react-i18next';
import { PasskeyList } from '../components/account/PasskeyList';
import { PasskeyNotice } from '../components/auth/PasskeyNotice';
import { Button, ConfirmationSheet, Screen, TopBar } from '../components/common';
import { useConfirmation } from '../hooks/useConfirmation';
import { usePasskeys } from '../hooks/usePasskeys';

export function PasskeysScreen({ navigation }) {
  const { t } = useTranslation();
  const { arePasskeysSupported, passkeysQuery, addition, removal } = usePasskeys();
  const { requestConfirmation, sheetProps } = useConfirmation(removal);

  const footer = (
    <>
      <PasskeyNotice isSupported={arePasskeysSupported} error={addition.error} />
      <Button
        icon="add"
        label={t('account.passkeys.add')}
        disabled={!arePasskeysSupported || passkeysQuery.isError}
        loading={addition.isPending}
        onPress={addition.submit}
      />
    </>
  );

  return (
    <Screen
      header={<TopBar title={t('account.passkeys.title')} onBack={navigation.goBack} />}
      footer={footer}
    >
      <PasskeyList query={passkeysQuery} onRemove={requestConfirmation} />
      <ConfirmationSheet
        icon="key-outline"
        tone="danger"
        title={t('account.passkeys.remove.title')}
        message={t('account.passkeys.remove.message')}
        confirmLabel={t('account.passkeys.remove.confirm')}
        {...sheetProps}
      />
    </Screen>
  );
}
