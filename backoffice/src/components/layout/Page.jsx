import { chevronBack } from 'ionicons/icons';
import { Link, useLocation } from 'react-router';
import { Icon } from '../display/Icon';
import styles from './Page.module.css';

/** `parent` (`{ path, label }`) is the list that a detail page belongs to. */
export function Page({ title, badge, description, parent, actions, children }) {
  const { state } = useLocation();

  return (
    <>
      <title>{`${title} · Tenlo`}</title>
      {parent && (
        <Link
          className={styles.parentLink}
          to={{ pathname: parent.path, search: state?.listSearch }}
        >
          <Icon icon={chevronBack} size="small" />
          {parent.label}
        </Link>
      )}
      <header className={styles.header}>
        <div className={styles.heading}>
          <h1>{title}</h1>
          {badge}
        </div>
        {actions && <div className={styles.actions}>{actions}</div>}
        {description && <p className={styles.description}>{description}</p>}
      </header>
      {children}
    </>
  );
}

/** A detail page's wide column (`children`) and narrow column (`aside`), stacked on a tablet. */
export function PageColumns({ aside, children }) {
  return (
    <div className={styles.columns}>
      <div className={styles.column}>{aside}</div>
      <div className={styles.column}>{children}</div>
    </div>
  );
}
