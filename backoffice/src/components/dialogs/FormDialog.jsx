import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { ErrorNotice } from '../feedback/Notice';
import { useWriteForm } from '../forms/useWriteForm';
import { Dialog, DialogActions } from './Dialog';
import styles from './Dialog.module.css';
import { DiscardDialog } from './DiscardDialog';
import { NavigationGuard } from './NavigationGuard';

/**
 * A dialog that sends one write, with `children` as its fields or, without any, as a confirmation.
 * It stays open with its values after a failure, and asks before discarding them.
 */
export function FormDialog({
  defaultValues,
  onSubmit,
  onClose,
  onSuccess = onClose,
  successMessageKey,
  fieldErrors,
  submitLabel,
  cancelLabel,
  ErrorView = ErrorNotice,
  confirmsDiscard = true,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { form, submitForm, isPending, formError } = useWriteForm({
    defaultValues,
    onSubmit,
    onSuccess,
    successMessageKey,
    fieldErrors,
  });
  const isDirty = confirmsDiscard && form.formState.isDirty;

  function requestClose() {
    if (isPending) return;
    if (isDirty) setIsDiscarding(true);
    else onClose();
  }

  return (
    <Dialog onClose={requestClose} {...dialogProps}>
      <FormProvider {...form}>
        <form className={styles.form} noValidate onSubmit={submitForm}>
          {children}
          {formError && <ErrorView error={formError} />}
          <DialogActions>
            <Button disabled={isPending} onClick={requestClose}>
              {cancelLabel ?? t('common.cancel')}
            </Button>
            <Button
              type="submit"
              variant={dialogProps.tone === 'danger' ? 'danger' : 'primary'}
              isBusy={isPending}
            >
              {submitLabel}
            </Button>
          </DialogActions>
        </form>
      </FormProvider>
      {isDirty && <NavigationGuard />}
      {isDiscarding && <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </Dialog>
  );
}
