import { clsx } from 'clsx';
import { useId } from 'react';
import styles from './Panel.module.css';

/** A card. Its content reaches the edges unless `isPadded`. */
export function Panel({ title, description, action, isPadded, className, children }) {
  const titleId = useId();

  return (
    <section className={clsx(styles.panel, className)} aria-labelledby={title && titleId}>
      {title && (
        <header className={styles.header}>
          <div>
            <h2 id={titleId}>{title}</h2>
            {description && <p>{description}</p>}
          </div>
          {action}
        </header>
      )}
      {isPadded ? <div className={styles.body}>{children}</div> : children}
    </section>
  );
}
