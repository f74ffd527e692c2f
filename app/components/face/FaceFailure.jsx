import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinSentences } from '../../utils/joinSentences';
import { AccountBar } from '../account/AccountBar';
import { ContinueOfflineButton } from '../account/ContinueOfflineButton';
import { Button, EmptyView, ErrorView, Screen, Tag } from '../common';

export function FaceFailure({ failure: { response, error }, onRetry }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('common.retry')} onPress={onRetry} />
      <ContinueOfflineButton error={error} />
    </>
  );

  return (
    <Screen centered header={<AccountBar />} footer={footer}>
      {response ? <RejectionView response={response} /> : <ErrorView error={error} />}
    </Screen>
  );
}

function RejectionView({ response: { result, failureReason, remainingAttempts } }) {
  const { t } = useTranslation();
  const title = t(`face.results.${result}.title`);
  const message = t([`face.advice.${failureReason}`, `face.results.${result}.message`]);
  const attempts = t('face.remainingAttempts', { count: remainingAttempts });
  useAnnouncement(joinSentences(title, message, attempts));

  return (
    <EmptyView
      icon={result === 'spoof' ? 'shield-outline' : 'scan-outline'}
      tone="danger"
      title={title}
      message={message}
    >
      <Tag tone="warning" icon="refresh" label={attempts} style={styles.attempts} />
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  attempts: { alignSelf: 'center', borderWidth: 1 },
});
