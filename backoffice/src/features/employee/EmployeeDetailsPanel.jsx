import { useTranslation } from 'react-i18next';
import { DetailList, DetailRow } from '../../components/display/DetailList';
import { Panel } from '../../components/display/Panel';
import { useFormatters } from '../../localization/useFormatters';
import { StoreNameList } from '../stores/StoreNames';

export function EmployeeDetailsPanel({ employee }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Panel title={t('common.details')}>
      <DetailList>
        <DetailRow label={t('common.email')}>{employee.email}</DetailRow>
        <DetailRow label={t('roles.role')}>{t(`roles.names.${employee.roleName}`)}</DetailRow>
        <DetailRow label={t('stores.title')}>
          <StoreNameList stores={employee.stores} />
        </DetailRow>
        <DetailRow label={t('employee.createdAt')}>{formatDate(employee.createdAt)}</DetailRow>
      </DetailList>
    </Panel>
  );
}
