import { IconTile } from '../display/Icon';
import styles from './EmptyView.module.css';

/** `children` are the buttons that say what to do next. */
export function EmptyView({ icon, tone = 'brand', title, message, children }) {
  return (
    <div className={styles.view} role={tone === 'danger' ? 'alert' : 'status'}>
      <IconTile icon={icon} tone={tone} size="large" />
      <strong>{title}</strong>
      <p>{message}</p>
      {children && <div className={styles.actions}>{children}</div>}
    </div>
  );
}
