import styles from './Summary.module.css';

/** A title over a line of detail, after an optional tile or avatar. */
export function Summary({ leading, title, detail }) {
  return (
    <div className={styles.summary}>
      {leading}
      <div className={styles.text}>
        <div className={styles.title}>{title}</div>
        {detail && <div className={styles.detail}>{detail}</div>}
      </div>
    </div>
  );
}

export function SummaryCard(props) {
  return (
    <div className={styles.card}>
      <Summary {...props} />
    </div>
  );
}
