import { RowList } from '../display/RowList';
import { QueryView } from '../feedback/QueryView';
import { NextPageButton } from './NextPageButton';

/** The rows of a `usePagedList` query inside a panel. */
export function PagedRowList({ query, emptyRow, renderRow }) {
  return (
    <QueryView query={query} skeletonRowCount={2}>
      {({ rows }) => (
        <>
          <RowList>{rows.length === 0 ? emptyRow : rows.map(renderRow)}</RowList>
          <NextPageButton query={query} />
        </>
      )}
    </QueryView>
  );
}
