import { useState } from 'react';

/**
 * The state of a ConfirmationSheet for a `submission` of `useSubmit`. The sheet stays open while
 * the request is pending, so that a failure is seen.
 */
export function useConfirmation(submission) {
  const [request, setRequest] = useState(null);

  /** `variables` are submitted on confirmation. */
  function requestConfirmation(variables) {
    submission.reset();
    setRequest({ variables });
  }

  function closeSheet() {
    if (!submission.isPending) setRequest(null);
  }

  return {
    requestConfirmation,
    sheetProps: {
      visible: request !== null && !submission.isSuccess,
      loading: submission.isPending,
      error: submission.error,
      onConfirm: () => submission.submit(request.variables),
      onClose: closeSheet,
    },
  };
}
