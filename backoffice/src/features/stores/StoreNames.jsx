import { useTranslation } from 'react-i18next';
import { TruncatedText } from '../../components/display/values';
import { useFormatters } from '../../localization/useFormatters';

/** One name per line, or the number of stores when there are more than `maxNameCount`. */
export function StoreNames({ stores, maxNameCount = 1 }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();

  if (stores.length === 0) return t('stores.none');
  if (stores.length <= maxNameCount)
    return stores.map(({ id, name }) => <TruncatedText key={id}>{name}</TruncatedText>);
  return (
    <span title={formatList(stores.map(({ name }) => name))}>
      {t('stores.count', { count: stores.length })}
    </span>
  );
}
