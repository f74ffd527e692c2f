import { checkmarkCircleOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Dialog, DialogActions } from '../../components/dialogs/Dialog';
import { formatModelName } from '../devices/deviceDisplay';
import { LineList } from './LineList';

/** The `result` of a models import in which listed TACs kept a model other than the file's. */
export function TacConflictsDialog({
  result: { importedCount, conflicts, conflictCount },
  onClose,
}) {
  const { t } = useTranslation();
  const items = conflicts.map((conflict) => ({
    line: conflict.line,
    message: t('csv.conflicts.line', { tac: conflict.tac, name: formatModelName(conflict) }),
  }));

  return (
    <Dialog
      isWide
      icon={checkmarkCircleOutline}
      tone="success"
      title={t('csv.catalogs.models.imported', { count: importedCount })}
      description={t('csv.conflicts.description', { count: conflictCount })}
      onClose={onClose}
    >
      <LineList label={t('models.tacs')} items={items} totalCount={conflictCount} />
      <DialogActions>
        <Button autoFocus variant="primary" onClick={onClose}>
          {t('common.done')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
