import { useTranslation } from 'react-i18next';
import { Button, EmptyView, Panel } from '../common';

/** The store has devices, and none of them passes the filters. */
export function NoMatchView({ status, searchText, isPartial, onShowAll }) {
  const { t } = useTranslation();

  function getMessage() {
    if (isPartial) return t('inventory.noMatch.partial');
    if (!searchText) return t(`inventory.noStatus.${status}.message`);
    if (!status) return t('inventory.noMatch.message', { searchText });
    return t('inventory.noMatch.inStatus', {
      searchText,
      filter: t(`inventory.filters.${status}`),
    });
  }

  const isStatusEmpty = !searchText && !isPartial;
  return (
    <Panel>
      <EmptyView
        icon={searchText ? 'search-outline' : 'file-tray-outline'}
        tone="neutral"
        title={
          isStatusEmpty ? t(`inventory.noStatus.${status}.title`) : t('inventory.noMatch.title')
        }
        message={getMessage()}
      >
        {status && (
          <Button
            variant="secondary"
            label={searchText ? t('inventory.noMatch.searchAll') : t('inventory.noMatch.showAll')}
            onPress={onShowAll}
          />
        )}
      </EmptyView>
    </Panel>
  );
}
