import { Popover } from 'radix-ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList, useResource } from '../../api/queries';
import { Summary } from '../../components/display/Summary';
import { Hint, TruncatedText } from '../../components/display/values';
import { QueryView } from '../../components/feedback/QueryView';
import { FilterPopover } from '../../components/lists/FilterPopover';
import { SearchFilter } from '../../components/lists/filters';
import { NextPageButton } from '../../components/lists/NextPageButton';
import styles from './filters.module.css';

/** Searches on the server, because a company can have more employees than a select can list. */
export function PersonFilter({ value: userId, onChange }) {
  const { t } = useTranslation();
  const query = useResource(`/employees/${encodeURIComponent(userId)}`, { enabled: userId !== '' });
  const selectedName = userId ? (query.data?.name ?? t('audit.person')) : t('audit.allPeople');

  return (
    <FilterPopover label={t('audit.person')} summary={selectedName} isActive={userId !== ''}>
      <PersonSearch onSelect={onChange} />
    </FilterPopover>
  );
}

function PersonSearch({ onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedList('/employees', { listName: 'employees', query: { q: searchText } });

  function renderOptions({ rows }) {
    if (rows.length === 0) {
      return (
        <p>
          <Hint>{t('common.noMatch.title')}</Hint>
        </p>
      );
    }
    return rows.map(({ id, name, email }) => (
      <Popover.Close key={id} className={styles.option} onClick={() => onSelect(id)}>
        <Summary
          title={<TruncatedText>{name}</TruncatedText>}
          detail={<TruncatedText>{email}</TruncatedText>}
        />
      </Popover.Close>
    ));
  }

  return (
    <>
      <SearchFilter label={t('employees.search')} value={searchText} onChange={setSearchText} />
      <div className={styles.options}>
        <Popover.Close className={styles.option} onClick={() => onSelect('')}>
          <Summary title={t('audit.allPeople')} />
        </Popover.Close>
        <QueryView query={query} skeletonRowCount={3}>
          {renderOptions}
        </QueryView>
        <NextPageButton query={query} />
      </div>
    </>
  );
}
