import { createOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Dialog, DialogActions } from './Dialog';

export function DiscardDialog({ onDiscard, onClose }) {
  const { t } = useTranslation();

  return (
    <Dialog
      role="alertdialog"
      icon={createOutline}
      tone="warning"
      title={t('common.discard.title')}
      description={t('common.discard.message')}
      onClose={onClose}
    >
      <DialogActions>
        <Button onClick={onClose}>{t('common.discard.keepEditing')}</Button>
        <Button variant="danger" onClick={onDiscard}>
          {t('common.discard.confirm')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
