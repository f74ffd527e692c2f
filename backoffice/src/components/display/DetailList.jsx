import styles from './DetailList.module.css';

export function DetailList({ children }) {
  return <dl>{children}</dl>;
}

export function DetailItem({ label, action, children }) {
  return (
    <div className={styles.row}>
      <dt>{label}</dt>
      <dd>
        <div>{children}</div>
        {action}
      </dd>
    </div>
  );
}
