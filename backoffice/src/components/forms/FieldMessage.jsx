import { alertCircle } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Icon } from '../display/Icon';
import styles from './fields.module.css';

/** The line under a field. `error.message` is a translation key, interpolated with `errorValues`. */
export function FieldMessage({ id, error, errorValues, hint }) {
  const { t } = useTranslation();

  if (!error) {
    return (
      hint && (
        <p id={id} className={styles.hint}>
          {hint}
        </p>
      )
    );
  }
  return (
    <p id={id} className={styles.error} role="alert">
      <Icon icon={alertCircle} size="small" />
      {t(error.message, errorValues)}
    </p>
  );
}
