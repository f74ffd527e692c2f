import { alertCircleOutline, cloudOfflineOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { useErrorDescription } from '../../localization/useErrorDescription';
import { Button } from '../controls/Button';
import { EmptyView } from './EmptyView';
import { SkeletonRows } from './Skeleton';

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
export function QueryView({ query, errorAction, skeletonRowCount, children }) {
  if (query.data) return children(query.data);
  return query.isError ? (
    <QueryErrorView query={query}>{errorAction}</QueryErrorView>
  ) : (
    <SkeletonRows rowCount={skeletonRowCount} />
  );
}

export function QueryErrorView({ query, children }) {
  const { t } = useTranslation();
  const describeError = useErrorDescription();
  const icon = query.error.status === null ? cloudOfflineOutline : alertCircleOutline;

  return (
    <EmptyView icon={icon} tone="danger" {...describeError(query.error)}>
      <Button onClick={() => query.refetch()}>{t('common.retry')}</Button>
      {children}
    </EmptyView>
  );
}
