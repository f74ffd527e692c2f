import { useTranslation } from 'react-i18next';
import { TruncatedText } from '../../components/display/values';
import styles from './imports.module.css';

/** Messages about lines of a file. `items` are `{ line, message, value }`: the first of `totalCount`. */
export function LineList({ label, items, totalCount }) {
  const { t } = useTranslation();

  return (
    <ul className={styles.lines} tabIndex={0} aria-label={label}>
      {items.map(({ line, message, value }, index) => (
        <li key={index}>
          <strong>{t('csv.line', { line })}</strong>
          <div>
            {message}
            {value && (
              <code>
                <TruncatedText>{value}</TruncatedText>
              </code>
            )}
          </div>
        </li>
      ))}
      {totalCount > items.length && (
        <li>{t('csv.moreLines', { count: totalCount - items.length })}</li>
      )}
    </ul>
  );
}
