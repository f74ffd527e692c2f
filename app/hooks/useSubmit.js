import { useMutation } from '@tanstack/react-query';
import { useSingleFlight } from './useSingleFlight';

/**
 * A mutation that runs once at a time, whether a button or the return key starts it. Takes the
 * options of `useMutation`. `submit` never rejects: a failure is returned as `error`.
 */
export function useSubmit(options) {
  const { mutateAsync, variables, data, error, isPending, isSuccess, reset } = useMutation(options);
  const submit = useSingleFlight((nextVariables) => mutateAsync(nextVariables).catch(() => {}));
  return { submit, variables, data, error, isPending, isSuccess, reset };
}
