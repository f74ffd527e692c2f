import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

export function usePasskeys() {
  const { t } = useTranslation();
  const { accountService, passkeys } = useServices();
  const passkeysQuery = useQuery({ queryKey: ['passkeys'], queryFn: accountService.listPasskeys });

  const addition = useSubmit({
    async mutationFn() {
      const { challengeId, options } = await accountService.getPasskeyOptions();
      const credential = await passkeys.createCredential(options);
      await accountService.addPasskey({ challengeId, credential });
      await passkeysQuery.refetch();
      showToast({ title: t('account.passkeys.added') });
    },
  });

  const removal = useSubmit({
    async mutationFn(passkeyId) {
      await accountService.removePasskey(passkeyId);
      await passkeysQuery.refetch();
      showToast({ title: t('account.passkeys.removed') });
    },
  });

  return { arePasskeysSupported: passkeys.isSupported(), passkeysQuery, addition, removal };
}
