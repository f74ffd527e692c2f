import { LIMITS } from '@tenlo/domain/limits';
import { useTranslation } from 'react-i18next';
import { TruncatedText } from '../../components/display/values';
import { ErrorNotice, Notice } from '../../components/feedback/Notice';
import styles from './imports.module.css';

export function ImportErrors({ error }) {
  const { t } = useTranslation();
  if (error.reason !== 'invalid_rows') return <ErrorNotice error={error} />;

  const { errors, errorCount } = error.details;
  const title = t('csv.errorCount', { count: errorCount });

  return (
    <div className={styles.stack}>
      <Notice tone="danger" title={title} message={t('errors.invalid_rows.message')} />
      <ul className={styles.errors} tabIndex={0} aria-label={title}>
        {errors.map(({ line, reason, column, value }, index) => (
          <li key={index}>
            <strong>{t('csv.line', { line })}</strong>
            <div>
              {t(`csv.rowErrors.${reason}`, {
                column: column && t(`csv.columns.${column}`),
                maxRowCount: LIMITS.csvRows,
              })}
              {value && (
                <code>
                  <TruncatedText>{value}</TruncatedText>
                </code>
              )}
            </div>
          </li>
        ))}
        {errorCount > errors.length && (
          <li>{t('csv.moreErrors', { count: errorCount - errors.length })}</li>
        )}
      </ul>
    </div>
  );
}
