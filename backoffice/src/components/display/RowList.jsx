import { Link, useLocation } from 'react-router';
import styles from './RowList.module.css';
import { Summary } from './Summary';

/** A multi-column list puts rows side by side when it is wide enough. */
export function RowList({ isMultiColumn, children }) {
  return <ul className={isMultiColumn ? styles.multiColumnList : styles.list}>{children}</ul>;
}

/** `children` are the row's trailing tags and controls. */
export function ListRow({ children, ...summary }) {
  return (
    <li className={styles.row}>
      <Summary {...summary} />
      {children}
    </li>
  );
}

/** A link whose click area is the whole list or table row that contains it. */
export function RowLink(props) {
  // A detail page's link back to its list restores the filters from `listSearch`.
  const { search } = useLocation();
  return <Link state={{ listSearch: search }} className={styles.link} data-row-link {...props} />;
}
