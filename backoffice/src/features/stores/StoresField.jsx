import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { ChecklistField } from '../../components/forms/ChecklistField';
import { useStoreOptions } from './useStoreOptions';

export function StoresField({ validate }) {
  const { t } = useTranslation();
  const query = useStoreOptions();

  return (
    <QueryView query={query} skeletonRowCount={3}>
      {(options) => (
        <ChecklistField
          name="storeIds"
          label={t('stores.title')}
          searchLabel={t('stores.search')}
          options={options}
          validate={validate}
          emptyView={
            <Notice tone="warning" title={t('stores.empty.title')} message={t('stores.addFirst')}>
              <Button as={Link} to="/stores">
                {t('stores.add')}
              </Button>
            </Notice>
          }
        />
      )}
    </QueryView>
  );
}
