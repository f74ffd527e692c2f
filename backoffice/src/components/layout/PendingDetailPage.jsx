import { searchOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Button } from '../controls/Button';
import { Panel } from '../display/Panel';
import { EmptyView } from '../feedback/EmptyView';
import { QueryErrorView } from '../feedback/QueryView';
import { SkeletonRows } from '../feedback/Skeleton';
import { Page, PageColumns } from './Page';

// The server answers invalid_request to an id that is not a UUID.
const MISSING_RECORD_REASONS = ['not_found', 'invalid_request'];

/** A detail page whose `query` has no data: loading, not found or failed. */
export function PendingDetailPage({ query, title, parent }) {
  return (
    <Page title={title} parent={parent}>
      {query.isError ? (
        <Panel>
          <DetailErrorView query={query} parent={parent} />
        </Panel>
      ) : (
        <PageColumns
          aside={
            <Panel>
              <SkeletonRows />
            </Panel>
          }
        >
          <Panel>
            <SkeletonRows rowCount={4} />
          </Panel>
        </PageColumns>
      )}
    </Page>
  );
}

function DetailErrorView({ query, parent }) {
  const { t } = useTranslation();
  if (!MISSING_RECORD_REASONS.includes(query.error.reason)) return <QueryErrorView query={query} />;

  return (
    <EmptyView
      icon={searchOutline}
      title={t('errors.not_found.title')}
      message={t('errors.not_found.message')}
    >
      <Button as={Link} to={parent.path}>
        {t('common.backToList')}
      </Button>
    </EmptyView>
  );
}
