import { linkOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/sendRequest';
import { Button } from '../../components/controls/Button';
import { CopyButton } from '../../components/controls/CopyButton';
import { TextInput } from '../../components/controls/inputs';
import { Dialog, DialogActions } from '../../components/dialogs/Dialog';
import { FormDialog } from '../../components/dialogs/FormDialog';

export function SetupLinkDialog({ employee: { id, name }, onClose }) {
  const { t } = useTranslation();
  const [url, setUrl] = useState(null);

  if (!url) {
    return (
      <FormDialog
        icon={linkOutline}
        title={t('employee.setupLink.action')}
        description={t('employee.setupLink.description', { name })}
        submitLabel={t('employee.setupLink.submit')}
        onSubmit={() => sendRequest('POST', `/employees/${id}/setup-link`)}
        onSuccess={(link) => setUrl(link.url)}
        onClose={onClose}
      />
    );
  }

  return (
    <Dialog
      icon={linkOutline}
      tone="success"
      title={t('employee.setupLink.readyTitle')}
      description={t('employee.setupLink.readyDescription', { name })}
      // The link is shown once, so a click beside the dialog must not close it.
      onInteractOutside={(event) => event.preventDefault()}
      onClose={onClose}
    >
      <TextInput
        readOnly
        rows={3}
        aria-label={t('employee.setupLink.label')}
        value={url}
        onFocus={(event) => event.target.select()}
      />
      <DialogActions>
        <Button onClick={onClose}>{t('common.done')}</Button>
        <CopyButton variant="primary" text={url} />
      </DialogActions>
    </Dialog>
  );
}
