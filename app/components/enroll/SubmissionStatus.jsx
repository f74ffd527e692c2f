import { useNavigation } from '@react-navigation/native';
import { formatImei } from '@tenlo/domain/imei';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useDraftState } from '../../hooks/useDraftState';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { describeRejection } from '../../localization/describeDraft';
import { Button, DetailRow, Panel, Screen } from '../common';
import { HandoverWarning } from '../drafts/HandoverWarning';
import { UploadProgress } from '../drafts/UploadProgress';
import { ButtonRow } from './ButtonRow';
import { EnrollHeader } from './EnrollHeader';
import { ResultView } from './ResultView';

const DOUBLE_TAP_MS = 500;

const isSending = (state) => state === 'queued' || state === 'uploading';

/** Follows a submitted draft until the server confirms it or the user moves on. */
export function SubmissionStatus({ draft, wizard }) {
  const { t } = useTranslation();
  const { state, photoCount } = useDraftState(draft);

  return (
    <Screen
      header={<EnrollHeader storeName={draft.storeName} />}
      footer={<SubmissionActions draft={draft} state={state} onClose={wizard.closeDraft} />}
    >
      {!isSending(state) && <HandoverWarning />}
      <Panel dividers="text">
        <SubmissionResult draft={draft} state={state} photoCount={photoCount} />
        {draft.model && <DetailRow label={t('enroll.fields.model')} value={draft.model} />}
        <DetailRow tabular label={t('device.imei')} value={formatImei(draft.imei)} />
        <DetailRow label={t('device.customerRef')} value={draft.customerRef} />
      </Panel>
    </Screen>
  );
}

function SubmissionResult({ draft, state, photoCount }) {
  const { t } = useTranslation();
  if (state === 'rejected') {
    return <ResultView tone="danger" icon="close" {...describeRejection(draft.rejection, t)} />;
  }
  if (isSending(state)) {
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

function SubmissionActions({ draft, state, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit, editDraft } = useDraftActions();
  // These buttons take the place of Submit, where the second tap of a double tap lands.
  const disabled = !useHasElapsed(DOUBLE_TAP_MS);
  const buildButton = (label, onPress) => ({ label, onPress, disabled });
  const closeButton = buildButton(t('enroll.submission.enrollAnother'), onClose);

  if (isSending(state)) return <Button variant="secondary" {...closeButton} />;
  if (state === 'rejected' && canEdit(draft)) {
    const correctButton = buildButton(t('drafts.actions.correct'), () => editDraft(draft));
    return <ButtonRow secondary={closeButton} primary={correctButton} />;
  }
  const draftsButton = buildButton(t('drafts.title'), () => navigation.navigate('Drafts'));
  return <ButtonRow secondary={draftsButton} primary={closeButton} />;
}

const styles = StyleSheet.create({
  progress: { marginTop: spacingScale.lg },
});
