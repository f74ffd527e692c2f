import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCES } from '../../constants/deviceAppearance';
import { Notice } from '../common';

/** Explains a `status` that takes no commands: `enrolling`, `released` or `rejected`. */
export function StatusNotice({ status }) {
  const { t } = useTranslation();
  return (
    <Notice
      title={t(`device.notices.${status}.title`)}
      message={t(`device.notices.${status}.message`)}
      {...STATUS_APPEARANCES[status]}
    />
  );
}
