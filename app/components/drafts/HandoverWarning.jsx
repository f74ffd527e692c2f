import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

/** A phone that the server has not confirmed cannot be locked, and may turn out ineligible. */
export function HandoverWarning({ count = 1 }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="hand-left"
      title={t('drafts.handover.title', { count })}
      message={t('drafts.handover.message', { count })}
    />
  );
}
