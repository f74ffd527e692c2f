import { useTranslation } from 'react-i18next';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { hasPhotos } from '../../utils/hasPhotos';
import { Notice } from '../common';

/** Introduces the photos step. Photos from before an IMEI correction may show another phone. */
export function PhotosNotice({ draft }) {
  const { t } = useTranslation();
  const isCompact = useIsShortWindow();
  if (isCompact && !hasPhotos(draft)) return null;

  const variant = hasPhotos(draft) ? 'kept' : 'next';
  return (
    <Notice
      title={t(`enroll.eligibility.photos.${variant}.title`)}
      message={t(`enroll.eligibility.photos.${variant}.message`)}
    />
  );
}
