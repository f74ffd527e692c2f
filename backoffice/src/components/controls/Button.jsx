import { clsx } from 'clsx';
import { Icon } from '../display/Icon';
import styles from './Button.module.css';

/**
 * `variant` is `primary`, `secondary`, `danger`, `text` or `plain`. `as` makes it a link.
 * A busy button ignores clicks but keeps the focus, which `disabled` would drop.
 */
export function Button({
  as: Element = 'button',
  variant = 'secondary',
  icon,
  isBusy,
  onClick,
  className,
  children,
  ...props
}) {
  return (
    <Element
      type={Element === 'button' ? 'button' : undefined}
      className={clsx(styles.button, styles[variant], className)}
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isBusy ? <span className={styles.spinner} /> : icon && <Icon icon={icon} />}
      {children}
    </Element>
  );
}

export function IconButton({ label, variant = 'plain', ...props }) {
  return (
    <Button
      variant={variant}
      className={styles.square}
      aria-label={label}
      title={label}
      {...props}
    />
  );
}
