import { alertCircleOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/controls/Button';
import { StandalonePage } from '../components/layout/StandalonePage';

export function RenderErrorPage() {
  const { t } = useTranslation();

  return (
    <StandalonePage
      icon={alertCircleOutline}
      tone="danger"
      title={t('shell.renderError.title')}
      message={t('shell.renderError.message')}
    >
      <Button variant="primary" onClick={() => window.location.reload()}>
        {t('shell.renderError.reload')}
      </Button>
      <Button as="a" href={import.meta.env.BASE_URL}>
        {t('shell.goToOverview')}
      </Button>
    </StandalonePage>
  );
}
