import { cloudOfflineOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { StandalonePage } from '../../components/layout/StandalonePage';
import { useErrorDescription } from '../../localization/useErrorDescription';

export function LoadErrorPage({ query }) {
  const { t } = useTranslation();
  const describeError = useErrorDescription();

  return (
    <StandalonePage icon={cloudOfflineOutline} tone="danger" {...describeError(query.error)}>
      <Button variant="primary" onClick={() => query.refetch()}>
        {t('common.retry')}
      </Button>
    </StandalonePage>
  );
}
