import { LIMITS } from '@tenlo/domain/limits';
import { countCharacters } from '@tenlo/domain/text';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { queueDraft } from '../redux/draftThunks';
import { customerRefChanged } from '../redux/slices/drafts';
import { useSubmit } from './useSubmit';

function validateCustomerRef(customerRef) {
  const length = countCharacters(customerRef);
  if (length === 0) return 'required';
  return length > LIMITS.customerRefLength ? 'too_long' : null;
}

/** The last step of the wizard. An empty reference is an error only after Submit is pressed. */
export function useReviewForm({ id: draftId, customerRef }) {
  const dispatch = useDispatch();
  const inputRef = useRef(null);
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);
  const saving = useSubmit({ mutationFn: () => dispatch(queueDraft(draftId)) });
  const fieldError = validateCustomerRef(customerRef);

  async function submitForm() {
    setIsSubmitAttempted(true);
    if (fieldError) {
      inputRef.current.focus();
      return;
    }
    Keyboard.dismiss();
    await saving.submit();
  }

  return {
    inputRef,
    fieldError: fieldError === 'required' && !isSubmitAttempted ? null : fieldError,
    changeCustomerRef: (text) => dispatch(customerRefChanged({ draftId, customerRef: text })),
    submitForm,
    isSaving: saving.isPending,
    hasSaveFailed: saving.error !== null,
  };
}
