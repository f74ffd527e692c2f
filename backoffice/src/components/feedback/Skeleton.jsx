import { useTranslation } from 'react-i18next';
import styles from './Skeleton.module.css';

export function SkeletonRows({ rowCount = 6 }) {
  const { t } = useTranslation();

  return (
    <div className={styles.pulse} role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className={styles.row}>
          <span />
          <span />
          <span />
        </div>
      ))}
    </div>
  );
}

export function SkeletonCard() {
  return (
    <div className={styles.card}>
      <span />
      <span />
      <span />
    </div>
  );
}
