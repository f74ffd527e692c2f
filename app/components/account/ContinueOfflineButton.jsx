import { useTranslation } from 'react-i18next';
import { useVerification } from '../../hooks/useVerification';
import { isConnectionError } from '../../utils/isConnectionError';
import { Button } from '../common';

/** Returns to the tabs when an expired check cannot be passed because of a connection `error`. */
export function ContinueOfflineButton({ error }) {
  const { t } = useTranslation();
  const { hasTabs, isVerificationRequired, deferVerification } = useVerification();
  if (!hasTabs || !isVerificationRequired || !isConnectionError(error)) return null;

  return (
    <Button variant="plain" label={t('account.continueOffline')} onPress={deferVerification} />
  );
}
