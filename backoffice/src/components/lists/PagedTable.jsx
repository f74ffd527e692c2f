import { searchOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Panel } from '../display/Panel';
import { EmptyView } from '../feedback/EmptyView';
import { QueryView } from '../feedback/QueryView';
import { NextPageButton } from './NextPageButton';
import { Table } from './Table';

/** `query` comes from `usePagedList` and `filters` from `useUrlFilters`. */
export function PagedTable({ query, filters, emptyView, ...tableProps }) {
  const { t } = useTranslation();

  const clearButton = filters.isActive && (
    <Button onClick={filters.clearFilters}>{t('common.clearFilters')}</Button>
  );
  const noMatchView = (
    <EmptyView
      icon={searchOutline}
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
    >
      {clearButton}
    </EmptyView>
  );

  function renderRows({ rows }) {
    if (rows.length === 0) return filters.isActive ? noMatchView : emptyView;
    return (
      <>
        <Table rows={rows} isStale={query.isPlaceholderData} {...tableProps} />
        <NextPageButton query={query} />
      </>
    );
  }

  return (
    <Panel>
      <QueryView query={query} errorAction={clearButton}>
        {renderRows}
      </QueryView>
    </Panel>
  );
}
