import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useToast } from '../components/feedback/ToastProvider';
import { useErrorDescription } from '../localization/useErrorDescription';

/**
 * A mutation that stays pending until the data on screen has been reloaded. A refusal reloads it
 * too, since stale data is the usual cause. The caller shows the error.
 */
export function useWrite({ successMessageKey, ...options }) {
  const queryClient = useQueryClient();
  const showToast = useToast();

  return useMutation({
    ...options,
    async onSettled(result, error) {
      const hasResponse = !error || error.status !== null;
      if (hasResponse) await queryClient.invalidateQueries();
      if (!error && successMessageKey) showToast({ tone: 'success', titleKey: successMessageKey });
    },
  });
}

/** A write from a control outside any form. Its error appears as a toast. */
export function useInlineWrite(options) {
  const showToast = useToast();
  const describeError = useErrorDescription();
  return useWrite({
    ...options,
    onError: (error) => showToast({ tone: 'danger', ...describeError(error) }),
  });
}
