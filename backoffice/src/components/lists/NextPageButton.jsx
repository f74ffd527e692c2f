import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { ErrorNotice } from '../feedback/Notice';
import styles from './NextPageButton.module.css';

export function NextPageButton({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;

  return (
    <div className={styles.footer}>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      <Button
        variant="text"
        isBusy={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}
      >
        {t('common.showMore')}
      </Button>
    </div>
  );
}
