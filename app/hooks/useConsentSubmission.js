import { useAccessUpdate } from './useAccessUpdate';
import { useServices } from './useServices';

export function useConsentSubmission() {
  const { accountService } = useServices();
  return useAccessUpdate(accountService.recordConsent);
}
