import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccessRefresh } from '../../hooks/useAccessRefresh';
import { useAutomaticSubmission } from '../../hooks/useAutomaticSubmission';
import { usePreferenceSync } from '../../hooks/usePreferenceSync';

/** Mounted once per signed-in user. Unmounting discards the server data that the user loaded. */
export function SignedInTasks() {
  const queryClient = useQueryClient();

  useAccessRefresh();
  useAutomaticSubmission();
  usePreferenceSync();
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return null;
}
