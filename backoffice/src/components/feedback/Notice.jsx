import { alertCircle, checkmarkCircle, informationCircle, warning } from 'ionicons/icons';
import { useErrorDescription } from '../../localization/useErrorDescription';
import { Icon } from '../display/Icon';
import styles from './Notice.module.css';

const TONE_ICONS = { success: checkmarkCircle, warning, danger: alertCircle };

/** `children` are the notice's buttons. */
export function Notice({
  tone,
  icon = TONE_ICONS[tone] ?? informationCircle,
  title,
  message,
  children,
}) {
  return (
    <div className={styles.notice} data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <div className={styles.content}>
        <Icon icon={icon} />
        <div>
          <strong>{title}</strong>
          {message && <p>{message}</p>}
        </div>
      </div>
      {children}
    </div>
  );
}

export function ErrorNotice({ error }) {
  const describeError = useErrorDescription();
  return error && <Notice tone="danger" {...describeError(error)} />;
}
