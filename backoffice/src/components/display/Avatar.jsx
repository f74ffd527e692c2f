import { getInitials } from '@tenlo/domain/text';
import { personOutline } from 'ionicons/icons';
import styles from './Avatar.module.css';
import { Icon } from './Icon';

/** `name` is null for a deleted account. */
export function Avatar({ name }) {
  return (
    <span className={styles.avatar} data-tone={name ? 'brand' : 'neutral'} aria-hidden="true">
      {name ? getInitials(name) : <Icon icon={personOutline} size="small" />}
    </span>
  );
}
