import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

export function StorageErrorNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      title={t('enroll.storageError.title')}
      message={t('enroll.storageError.message')}
    />
  );
}
