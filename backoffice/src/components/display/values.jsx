import { formatImei } from '@tenlo/domain/imei';
import { useFormatters } from '../../localization/useFormatters';
import styles from './values.module.css';

export function Digits({ children }) {
  return <span className={styles.digits}>{children}</span>;
}

export function Imei({ value }) {
  return <Digits>{formatImei(value)}</Digits>;
}

export function Hint({ children }) {
  return <span className={styles.hint}>{children}</span>;
}

/** One line that ends in an ellipsis when its table column is too narrow. */
export function TruncatedText({ children }) {
  return (
    <span className={styles.truncated} title={children}>
      {children}
    </span>
  );
}

/** Text that breaks inside a long word instead of widening its table column. */
export function WrappedText({ children }) {
  return <span className={styles.wrapped}>{children}</span>;
}

export function RelativeTime({ value }) {
  const { formatDateTime, formatRelativeTime } = useFormatters();
  return (
    <time className={styles.time} dateTime={value} title={formatDateTime(value)}>
      {formatRelativeTime(value)}
    </time>
  );
}

export function Timestamp({ value }) {
  const { formatDate, formatTime } = useFormatters();
  return (
    <time className={styles.time} dateTime={value}>
      {formatDate(value)}
      <br />
      <Hint>{formatTime(value)}</Hint>
    </time>
  );
}
