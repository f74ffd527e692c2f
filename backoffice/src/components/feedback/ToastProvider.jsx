import { alertCircle, checkmarkCircle, close } from 'ionicons/icons';
import { Toast } from 'radix-ui';
import { createContext, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/Button';
import { IconTile } from '../display/Icon';
import { Summary } from '../display/Summary';
import styles from './ToastProvider.module.css';

const TONE_ICONS = { success: checkmarkCircle, danger: alertCircle };
// A failure stays until it is dismissed.
const TONE_DURATIONS_MS = { success: 5000, danger: Infinity };

const ToastContext = createContext();

export function ToastProvider({ children }) {
  const { t } = useTranslation();
  const [toast, setToast] = useState(null);
  const showToast = useCallback((content) => setToast({ ...content, id: crypto.randomUUID() }), []);

  return (
    <Toast.Provider label={t('common.notification')}>
      <ToastContext value={showToast}>{children}</ToastContext>
      {toast && (
        <Toast.Root
          key={toast.id}
          className={styles.toast}
          duration={TONE_DURATIONS_MS[toast.tone]}
          onOpenChange={() => setToast(null)}
        >
          <Summary
            leading={<IconTile icon={TONE_ICONS[toast.tone]} tone={toast.tone} size="small" />}
            title={toast.title ?? t(toast.titleKey)}
            detail={toast.message}
          />
          <Toast.Close asChild>
            <IconButton icon={close} label={t('common.dismiss')} />
          </Toast.Close>
        </Toast.Root>
      )}
      <Toast.Viewport className={styles.viewport} label={t('common.notification')} />
    </Toast.Provider>
  );
}

/** Returns `showToast({ tone, title or titleKey, message })`, which replaces any previous toast. */
export function useToast() {
  return use(ToastContext);
}
