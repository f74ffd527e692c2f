import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import {
  EmptyView,
  IconButton,
  ListRow,
  LoadErrorPanel,
  Panel,
  Skeleton,
  SkeletonRow,
  Text,
} from '../common';

export function PasskeyList({ query: { data: passkeys, error, refetch }, onRemove }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  if (error) return <LoadErrorPanel error={error} onRetry={refetch} />;

  if (!passkeys) {
    return (
      <Skeleton>
        <Panel>
          <SkeletonRow />
        </Panel>
      </Skeleton>
    );
  }

  if (passkeys.length === 0) {
    return (
      <Panel>
        <EmptyView
          icon="key-outline"
          title={t('account.passkeys.empty')}
          message={t('account.passkeys.description')}
        />
      </Panel>
    );
  }

  function renderPasskey({ id, createdAt, lastUsedAt }, index) {
    const name = t('account.passkeys.name', { number: index + 1 });
    return (
      <ListRow
        key={id}
        icon="key-outline"
        tone="brand"
        title={name}
        subtitle={t('account.passkeys.createdAt', { date: formatDate(createdAt) })}
        trailing={
          <IconButton
            variant="plain"
            icon="trash-outline"
            color="danger"
            label={t('account.passkeys.removeLabel', { name })}
            onPress={() => onRemove(id)}
          />
        }
      >
        {lastUsedAt && (
          <Text variant="meta">
            {t('account.passkeys.lastUsedAt', { date: formatDate(lastUsedAt) })}
          </Text>
        )}
      </ListRow>
    );
  }

  return (
    <>
      <Text>{t('account.passkeys.description')}</Text>
      <Panel dividers="tile">{passkeys.map(renderPasskey)}</Panel>
    </>
  );
}
