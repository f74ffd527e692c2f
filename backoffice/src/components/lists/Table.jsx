import { clsx } from 'clsx';
import { VisuallyHidden } from 'radix-ui';
import styles from './Table.module.css';

/**
 * A column is `{ header, renderCell, width, variant, hideBelow }`. `variant` is `number`, `center`
 * or `actions`. `hideBelow` is the table width that the column needs: `small`, `medium` or `large`.
 */
export function Table({ label, columns, rows, getRowKey = (row) => row.id, isStale }) {
  const classNames = columns.map(({ variant, hideBelow }) =>
    clsx(styles[variant], styles[hideBelow]),
  );

  return (
    <div className={styles.container} aria-busy={isStale}>
      <table className={styles.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, width, variant }, index) => (
              <th key={index} scope="col" className={classNames[index]} style={{ width }}>
                {variant === 'actions' ? (
                  <VisuallyHidden.Root>{header}</VisuallyHidden.Root>
                ) : (
                  header
                )}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={getRowKey(row)}>
              {columns.map(({ renderCell }, index) => (
                <td key={index} className={classNames[index]}>
                  {renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
