import { formatImei } from '@tenlo/domain/imei';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useDraftState } from '../../hooks/useDraftState';
import { describeRejection } from '../../localization/describeDraft';
import { getDeviceName } from '../../utils/getDeviceName';
import { ValueRow, Panel, Screen } from '../common';
import { HandoverWarning } from '../drafts/HandoverWarning';
import { UploadProgress } from '../drafts/UploadProgress';
import { EnrollHeader } from './EnrollHeader';
import { ResultView } from './ResultView';
import { SubmissionActions } from './SubmissionActions';

/** Follows a submitted draft until the server confirms it or the user moves on. */
export function SubmissionStatus({ draft, wizard, onDiscard }) {
  const { t } = useTranslation();
  const { state, photoCount } = useDraftState(draft);
  const isSending = state === 'queued' || state === 'uploading';
  const isRejected = state === 'rejected';

  return (
    <Screen
      header={<EnrollHeader storeName={draft.storeName} onDiscard={isRejected && onDiscard} />}
      footer={<SubmissionActions draft={draft} isSending={isSending} onClose={wizard.closeDraft} />}
    >
      {!isSending && !isRejected && <HandoverWarning />}
      <Panel dividers="text">
        <SubmissionResult
          draft={draft}
          state={state}
          isSending={isSending}
          photoCount={photoCount}
        />
        {draft.model && <ValueRow label={t('enroll.fields.model')} value={getDeviceName(draft)} />}
        <ValueRow tabular label={t('device.imei')} value={formatImei(draft.imei)} />
        <ValueRow label={t('device.customerRef')} value={draft.customerRef} />
      </Panel>
    </Screen>
  );
}

function SubmissionResult({ draft, state, isSending, photoCount }) {
  const { t } = useTranslation();
  if (state === 'rejected') {
    return <ResultView tone="danger" icon="close" {...describeRejection(draft.rejection, t)} />;
  }
  if (isSending) {
    return (
      <ResultView
        tone="brand"
        title={t('enroll.submission.sending')}
        message={t('enroll.submission.keepOpen')}
      >
        <UploadProgress photoCount={photoCount} style={styles.progress} />
      </ResultView>
    );
  }
  return (
    <ResultView
      tone="brand"
      icon="cloud-upload-outline"
      title={t('enroll.submission.saved')}
      message={t(`drafts.explanations.${state}`, { store: draft.storeName })}
    />
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacingScale.lg },
});
