import { useTranslation } from 'react-i18next';
import { useVerification } from '../../hooks/useVerification';
import { ContinueOfflineButton } from '../account/ContinueOfflineButton';
import { Button, EmptyView, ErrorView, Screen } from '../common';

/** The stores failed to load, or the user has none. */
export function StoresUnavailable({ header, query: { error, isFetching, refetch } }) {
  const { t } = useTranslation();
  const { canResumeVerification, resumeVerification } = useVerification();
  const footer = canResumeVerification ? (
    <Button label={t('common.verify')} onPress={resumeVerification} />
  ) : (
    <>
      <Button
        label={error ? t('common.retry') : t('common.checkAgain')}
        loading={isFetching}
        onPress={refetch}
      />
      <ContinueOfflineButton error={error} />
    </>
  );

  return (
    <Screen centered header={header} footer={footer}>
      {error ? (
        <ErrorView error={error} />
      ) : (
        <EmptyView
          icon="storefront-outline"
          title={t('stores.empty.title')}
          message={t('stores.empty.message')}
        />
      )}
    </Screen>
  );
}
