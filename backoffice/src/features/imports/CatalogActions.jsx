import { add, cloudUploadOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ImportDialog } from './ImportDialog';

/** The Import and Add buttons of a `catalog`: `models` or `blocklist`. */
export function CatalogActions({ catalog, addLabel, AddDialog, openDialog }) {
  const { t } = useTranslation();

  return (
    <>
      <Button icon={cloudUploadOutline} onClick={() => openDialog(ImportDialog, { catalog })}>
        {t('csv.import')}
      </Button>
      <Button variant="primary" icon={add} onClick={() => openDialog(AddDialog)}>
        {addLabel}
      </Button>
    </>
  );
}
