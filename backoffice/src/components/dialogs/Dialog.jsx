import { clsx } from 'clsx';
import { close } from 'ionicons/icons';
import { Dialog as DialogPrimitive } from 'radix-ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/Button';
import { IconTile } from '../display/Icon';
import styles from './Dialog.module.css';

/** A modal that is open while it is mounted. Without `onClose` it cannot be dismissed. */
export function Dialog({
  icon,
  tone = 'brand',
  title,
  description,
  isWide,
  onClose,
  children,
  ...contentProps
}) {
  const { t } = useTranslation();
  const [openerElement] = useState(() => document.activeElement);

  return (
    <DialogPrimitive.Root open onOpenChange={() => onClose?.()}>
      <DialogPrimitive.Portal>
        <DialogPrimitive.Overlay className={styles.overlay}>
          <DialogPrimitive.Content
            className={clsx(styles.dialog, isWide && styles.wide)}
            onCloseAutoFocus={() => restoreFocus(openerElement)}
            {...contentProps}
          >
            <div className={styles.header}>
              <IconTile icon={icon} tone={tone} />
              <DialogPrimitive.Title>{title}</DialogPrimitive.Title>
              <DialogPrimitive.Description>{description}</DialogPrimitive.Description>
            </div>
            {children}
            {onClose && (
              <div className={styles.close}>
                <IconButton icon={close} label={t('common.close')} onClick={onClose} />
              </div>
            )}
          </DialogPrimitive.Content>
        </DialogPrimitive.Overlay>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}

export function DialogActions({ children }) {
  return <div className={styles.actions}>{children}</div>;
}

/** A write can remove or disable the opener. The dialog or page around it then takes the focus. */
function restoreFocus(openerElement) {
  openerElement.focus();
  if (document.activeElement !== document.body) return;
  const containers = [...document.querySelectorAll('main, [role=dialog]')];
  containers.at(-1).focus({ preventScroll: true });
}
