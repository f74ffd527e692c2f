import { useTranslation } from 'react-i18next';
import { PageHeader } from '../common';
import { DiscardButton } from './DiscardButton';

/** The header of the Enroll tab before and after the wizard's steps. */
export function EnrollHeader({ storeName, onDiscard }) {
  const { t } = useTranslation();
  return (
    <PageHeader
      caption={storeName}
      captionIcon="storefront-outline"
      title={t('common.tabs.Enroll')}
      action={onDiscard && <DiscardButton onPress={onDiscard} />}
    />
  );
}
