import { clsx } from 'clsx';
import { defineCustomElement } from 'ionicons/components/ion-icon.js';
import styles from './Icon.module.css';

defineCustomElement();

/** `icon` is an export of `ionicons/icons`. Icons are decorative: text carries the meaning. */
export function Icon({ icon, size = 'medium', className }) {
  return (
    <ion-icon
      icon={icon}
      aria-hidden="true"
      className={clsx(styles.icon, styles[size], className)}
    />
  );
}

export function IconTile({ icon, tone = 'neutral', size = 'medium' }) {
  return (
    <span className={clsx(styles.tile, styles[size])} data-tone={tone}>
      <Icon icon={icon} size={size} />
    </span>
  );
}
