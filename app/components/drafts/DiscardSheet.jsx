import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../common';

export function DiscardSheet(props) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      icon="trash-outline"
      tone="danger"
      title={t('drafts.discard.title')}
      message={t('drafts.discard.message')}
      confirmLabel={t('drafts.discard.confirm')}
      cancelLabel={t('drafts.discard.keep')}
      {...props}
    />
  );
}
