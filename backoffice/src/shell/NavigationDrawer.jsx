import { menuOutline } from 'ionicons/icons';
import { Dialog, VisuallyHidden } from 'radix-ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/controls/Button';
import styles from './AppLayout.module.css';
import { Sidebar } from './Sidebar';

export function NavigationDrawer() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Dialog.Root open={isOpen} onOpenChange={setIsOpen}>
      <Dialog.Trigger asChild>
        <IconButton icon={menuOutline} label={t('shell.menu')} />
      </Dialog.Trigger>
      <Dialog.Portal>
        <Dialog.Overlay className={styles.drawerOverlay}>
          <Dialog.Content className={styles.drawer} aria-describedby={undefined}>
            <VisuallyHidden.Root asChild>
              <Dialog.Title>{t('shell.menu')}</Dialog.Title>
            </VisuallyHidden.Root>
            <Sidebar onNavigate={() => setIsOpen(false)} />
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
