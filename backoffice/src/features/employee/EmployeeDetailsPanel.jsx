import { useTranslation } from 'react-i18next';
import { DetailList, DetailItem } from '../../components/display/DetailList';
import { Panel } from '../../components/display/Panel';
import { useFormatters } from '../../localization/useFormatters';
import { StoreNameList } from '../stores/StoreNames';

export function EmployeeDetailsPanel({ employee }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Panel title={t('common.details')}>
      <DetailList>
        <DetailItem label={t('common.email')}>{employee.email}</DetailItem>
        <DetailItem label={t('roles.role')}>{t(`roles.names.${employee.roleName}`)}</DetailItem>
        <DetailItem label={t('stores.title')}>
          <StoreNameList stores={employee.stores} />
        </DetailItem>
        <DetailItem label={t('employee.createdAt')}>{formatDate(employee.createdAt)}</DetailItem>
      </DetailList>
    </Panel>
  );
}
