import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useVerification } from '../../hooks/useVerification';
import { Button } from '../common';
import { ButtonRow } from './ButtonRow';

/** The footer of SubmissionStatus. `onClose` leaves `draft` as it is and opens the scanner. */
export function SubmissionActions({ draft, isSending, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit, editDraft } = useDraftActions();
  const { canResumeVerification, resumeVerification } = useVerification();
  const disabled = useDoubleTapGuard();
  const buildButton = (label, onPress) => ({ label, onPress, disabled });
  const closeButton = buildButton(t('enroll.submission.enrollAnother'), onClose);

  if (isSending) return <Button variant="secondary" {...closeButton} />;
  if (draft.status === 'rejected' && canEdit(draft)) {
    const correctButton = buildButton(t('drafts.actions.correct'), () => editDraft(draft));
    return <ButtonRow secondary={closeButton} primary={correctButton} />;
  }
  if (canResumeVerification) {
    const validateButton = buildButton(t('drafts.actions.validate'), resumeVerification);
    return <ButtonRow secondary={validateButton} primary={closeButton} />;
  }
  const draftsButton = buildButton(t('drafts.title'), () => navigation.navigate('Drafts'));
  return <ButtonRow secondary={draftsButton} primary={closeButton} />;
}
