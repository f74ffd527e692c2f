import { useTranslation } from 'react-i18next';
import { TruncatedText } from '../../components/display/values';
import { useFormatters } from '../../localization/useFormatters';

const MAX_LISTED_STORE_COUNT = 8;

/** One line: the name of the only store, or the number of stores. */
export function StoreNames({ stores }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const names = stores.map(({ name }) => name);

  if (names.length === 0) return t('stores.none');
  if (names.length === 1) return <TruncatedText>{names[0]}</TruncatedText>;
  return <span title={formatList(names)}>{t('stores.count', { count: names.length })}</span>;
}

/** Every name in full, unless there are too many to read. */
export function StoreNameList({ stores }) {
  if (stores.length === 0 || stores.length > MAX_LISTED_STORE_COUNT) {
    return <StoreNames stores={stores} />;
  }
  return stores.map(({ id, name }) => <p key={id}>{name}</p>);
}
