import { compassOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Button } from '../components/controls/Button';
import { Panel } from '../components/display/Panel';
import { EmptyView } from '../components/feedback/EmptyView';
import { Page } from '../components/layout/Page';

export function NotFoundPage() {
  const { t } = useTranslation();

  return (
    <Page title={t('shell.notFound.pageTitle')}>
      <Panel>
        <EmptyView
          icon={compassOutline}
          title={t('shell.notFound.title')}
          message={t('shell.notFound.message')}
        >
          <Button as={Link} to="/" variant="primary">
            {t('shell.goToOverview')}
          </Button>
        </EmptyView>
      </Panel>
    </Page>
  );
}
