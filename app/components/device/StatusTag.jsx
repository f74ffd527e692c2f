import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCES } from '../../constants/deviceAppearance';
import { Tag } from '../common';

export function StatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag label={t(`device.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
