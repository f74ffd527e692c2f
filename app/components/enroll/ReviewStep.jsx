import { LIMITS } from '@tenlo/domain/limits';
import { useTranslation } from 'react-i18next';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReviewForm } from '../../hooks/useReviewForm';
import { Tag, TextField } from '../common';
import { HandoverWarning } from '../drafts/HandoverWarning';
import { ButtonRow } from './ButtonRow';
import { DraftSummary } from './DraftSummary';
import { StorageErrorNotice } from './StorageErrorNotice';
import { WizardStep } from './WizardStep';

// A longer reference can overflow its field, so the summary repeats it in full.
const MAX_VISIBLE_CHARACTERS = 20;

export function ReviewStep({ draft, wizard, onDiscard }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isGuarded = useDoubleTapGuard();
  const form = useReviewForm(draft);
  const maxLength = LIMITS.customerRefLength;

  const footer = (
    <>
      {form.hasSaveFailed && <StorageErrorNotice />}
      <ButtonRow
        secondary={{ label: t('common.back'), disabled: form.isSaving, onPress: wizard.goBack }}
        primary={{
          icon: 'checkmark',
          label: t('enroll.review.submit'),
          disabled: isGuarded,
          loading: form.isSaving,
          onPress: form.submitForm,
        }}
      />
    </>
  );

  return (
    <WizardStep step="review" onDiscard={onDiscard} footer={footer}>
      <TextField
        ref={form.inputRef}
        icon="document-text-outline"
        label={t('enroll.fields.customerRef')}
        hint={t('enroll.review.hint')}
        error={form.fieldError && t(`enroll.review.errors.${form.fieldError}`, { maxLength })}
        value={draft.customerRef}
        onChangeText={form.changeCustomerRef}
        autoFocus={draft.customerRef === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {(!isOnline || !draft.model) && <HandoverWarning />}
      <DraftSummary
        draft={draft}
        tag={<Tag tone="success" icon="checkmark-circle" label={t('enroll.review.eligible')} />}
        showsCustomerRef={draft.customerRef.length > MAX_VISIBLE_CHARACTERS}
        onEditPhotos={wizard.goBack}
      />
    </WizardStep>
  );
}
