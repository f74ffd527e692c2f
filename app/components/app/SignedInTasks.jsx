import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccessRefresh } from '../../hooks/useAccessRefresh';
import { useDraftSubmission } from '../../hooks/useDraftSubmission';
import { usePreferenceSync } from '../../hooks/usePreferenceSync';

/** Mounted once per signed-in user. Unmounting discards the server data that the user loaded. */
export function SignedInTasks() {
  const queryClient = useQueryClient();

  useAccessRefresh();
  useDraftSubmission();
  usePreferenceSync();
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return null;
}
