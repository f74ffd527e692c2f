import { useTranslation } from 'react-i18next';
import { SelectFilter } from '../../components/lists/filters';
import { useStoreOptions } from './useStoreOptions';

export function StoreFilter(props) {
  const { t } = useTranslation();
  const { data: options = [] } = useStoreOptions();
  return (
    <SelectFilter
      label={t('devices.fields.store')}
      allLabel={t('stores.all')}
      options={options}
      {...props}
    />
  );
}
