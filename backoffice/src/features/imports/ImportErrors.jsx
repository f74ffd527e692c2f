import { LIMITS } from '@tenlo/domain/limits';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../../components/feedback/Notice';
import styles from './imports.module.css';
import { LineList } from './LineList';

/** Describes the `error` of the form's file, until another file is chosen. */
export function ImportErrors({ error }) {
  const { t } = useTranslation();
  const file = useWatch({ name: 'file' });
  const [failedFile] = useState(file);
  if (file !== failedFile) return null;
  if (error.reason !== 'invalid_rows') return <ErrorNotice error={error} />;

  const { errors, errorCount } = error.details;
  const title = t('csv.errorCount', { count: errorCount });
  const items = errors.map(({ line, reason, column, value }) => ({
    line,
    value,
    message: t(`csv.rowErrors.${reason}`, {
      column: column && t(`csv.columns.${column}`),
      maxRowCount: LIMITS.csvRows,
    }),
  }));

  return (
    <div className={styles.stack}>
      <Notice tone="danger" title={title} message={t('errors.invalid_rows.message')} />
      <LineList label={title} items={items} totalCount={errorCount} />
    </div>
  );
}
