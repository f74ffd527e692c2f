import { Icon } from './Icon';
import styles from './Tag.module.css';

export function Tag({ tone = 'neutral', icon, children }) {
  return (
    <span className={styles.tag} data-tone={tone}>
      {icon && <Icon icon={icon} size="small" />}
      {children}
    </span>
  );
}

/** A tag without its pill, for a line under a title. */
export function TonedText({ tone, icon, children }) {
  return (
    <span className={styles.tonedText} data-tone={tone}>
      <Icon icon={icon} size="small" />
      {children}
    </span>
  );
}

export function TagList({ children }) {
  return <div className={styles.list}>{children}</div>;
}
