import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** Copies the phone's settings to the account, so that emails arrive in the app's language. */
export function usePreferenceSync() {
  const { accountService } = useServices();
  const { activeLanguage, theme } = useSettings();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({ mutationFn: accountService.updatePreferences });

  useEffect(() => {
    if (isOnline) mutate({ locale: activeLanguage, theme });
  }, [mutate, isOnline, activeLanguage, theme]);
}
