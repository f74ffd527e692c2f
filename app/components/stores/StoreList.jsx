import { normalizeSearchText } from '@tenlo/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { EmptyView, Icon, ListRow, Panel, SearchField, Text } from '../common';

const MAX_STORES_WITHOUT_SEARCH = 6;
// An administrator can have hundreds of stores. The search reaches the ones that are not listed.
const MAX_LISTED_STORES = 30;

function filterStores(stores, query) {
  const searchText = normalizeSearchText(query);
  return stores.filter(({ name }) => normalizeSearchText(name).includes(searchText));
}

export function StoreList({ stores, selectedStore, disabled, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [query, setQuery] = useState('');

  const isSearchable = stores.length > MAX_STORES_WITHOUT_SEARCH;
  const matches = isSearchable ? filterStores(stores, query) : stores;

  // The selection never stays on a store that the search hides.
  function changeQuery(text) {
    const [firstMatch, ...otherMatches] = filterStores(stores, text);
    setQuery(text);
    onSelect(firstMatch && otherMatches.length === 0 ? firstMatch.id : null);
  }

  function renderStore({ id, name, lastValidatedAt }) {
    const isSelected = id === selectedStore?.id;
    return (
      <ListRow
        key={id}
        role="radio"
        aria-checked={isSelected}
        disabled={disabled}
        icon="storefront-outline"
        tone={isSelected ? 'brand' : 'neutral'}
        title={name}
        subtitle={lastValidatedAt && t('stores.lastUsed', { date: formatDate(lastValidatedAt) })}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'brand' : 'hint'}
          />
        }
        onPress={() => onSelect(id)}
      />
    );
  }

  return (
    <>
      {isSearchable && (
        <SearchField
          label={t('stores.search')}
          placeholder={t('stores.search')}
          value={query}
          onChangeText={changeQuery}
          readOnly={disabled}
        />
      )}
      {matches.length > 0 ? (
        <Panel role="radiogroup" aria-label={t('stores.listLabel')} dividers="tile">
          {matches.slice(0, MAX_LISTED_STORES).map(renderStore)}
        </Panel>
      ) : (
        <Panel>
          <EmptyView
            icon="search-outline"
            tone="neutral"
            title={t('stores.noMatch.title')}
            message={t('stores.noMatch.message')}
          />
        </Panel>
      )}
      {matches.length > MAX_LISTED_STORES && (
        <Text variant="meta" centered>
          {t('stores.more', { count: matches.length - MAX_LISTED_STORES })}
        </Text>
      )}
    </>
  );
}
