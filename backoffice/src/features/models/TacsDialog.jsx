import { barcodeOutline, trashOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { sendRequest } from '../../api/sendRequest';
import { Button, IconButton } from '../../components/controls/Button';
import { Dialog, DialogActions } from '../../components/dialogs/Dialog';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Digits } from '../../components/display/values';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { NextPageButton } from '../../components/lists/NextPageButton';
import { useDialog } from '../../hooks/useDialog';
import { formatModelName } from '../devices/deviceDisplay';
import styles from './TacsDialog.module.css';

export function TacsDialog({ modelKey, onClose }) {
  const { t } = useTranslation();
  const { dialog, openDialog } = useDialog();
  const query = usePagedList('/models/tacs', { listName: 'tacs', query: modelKey });

  function renderTacs({ rows: tacs }) {
    if (tacs.length === 0) return <Notice tone="neutral" title={t('models.tacList.empty')} />;
    return (
      <div className={styles.scrollArea}>
        <ul className={styles.tacs}>
          {tacs.map((tac) => (
            <li key={tac}>
              <Digits>{tac}</Digits>
              <IconButton
                icon={trashOutline}
                label={t('common.removeNamed', { name: tac })}
                onClick={() => openDialog(RemoveTacDialog, { tac })}
              />
            </li>
          ))}
        </ul>
        <NextPageButton query={query} />
      </div>
    );
  }

  return (
    <Dialog
      isWide
      icon={barcodeOutline}
      title={formatModelName(modelKey)}
      description={t('models.tacList.description')}
      onClose={onClose}
    >
      <QueryView query={query} skeletonRowCount={1}>
        {renderTacs}
      </QueryView>
      <DialogActions>
        <Button variant="primary" onClick={onClose}>
          {t('common.done')}
        </Button>
      </DialogActions>
      {dialog}
    </Dialog>
  );
}

function RemoveTacDialog({ tac, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={trashOutline}
      tone="danger"
      title={t('models.removeTac.title', { tac })}
      description={t('models.removeTac.description')}
      submitLabel={t('common.remove')}
      onSubmit={() => sendRequest('DELETE', `/models/tacs/${tac}`)}
      onClose={onClose}
    />
  );
}
