import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useWrite } from '../../api/useWrite';

/**
 * A form whose valid values go to `onSubmit`. `fieldErrors` maps an error's reason to the
 * `{ field, message }` that shows it. An error that belongs to no field becomes `formError`.
 */
export function useWriteForm({
  defaultValues = {},
  onSubmit,
  onSuccess,
  successMessageKey,
  fieldErrors = {},
}) {
  const form = useForm({ defaultValues });
  const write = useWrite({ mutationFn: (values) => onSubmit(values), successMessageKey });
  // A double click submits twice before `isPending` has rendered.
  const isSubmittingRef = useRef(false);

  function findFieldError({ status, reason, details }) {
    if (fieldErrors[reason]) return fieldErrors[reason];
    const isInvalidField = status === 400 && Object.hasOwn(defaultValues, details.field);
    return isInvalidField ? { field: details.field, message: 'validation.rejected' } : null;
  }

  function showFieldError(error) {
    const fieldError = findFieldError(error);
    if (fieldError) {
      form.setError(fieldError.field, { message: fieldError.message }, { shouldFocus: true });
    }
  }

  function sendValues(values) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    write.mutate(values, {
      onSuccess,
      onError: showFieldError,
      onSettled: () => (isSubmittingRef.current = false),
    });
  }

  return {
    form,
    submitForm: form.handleSubmit(sendValues),
    isPending: write.isPending,
    formError: write.error && !findFieldError(write.error) ? write.error : null,
  };
}
