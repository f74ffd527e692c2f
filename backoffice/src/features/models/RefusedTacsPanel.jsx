import { close, helpCircleOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { sendRequest } from '../../api/sendRequest';
import { useInlineWrite } from '../../api/useWrite';
import { Button, IconButton } from '../../components/controls/Button';
import { IconTile } from '../../components/display/Icon';
import { Panel } from '../../components/display/Panel';
import { ListRow } from '../../components/display/RowList';
import { Digits, RelativeTime } from '../../components/display/values';
import { PagedRowList } from '../../components/lists/PagedRowList';
import { ModelDialog } from './ModelDialog';

const PAGE_SIZE = 3;

export function RefusedTacsPanel({ openDialog }) {
  const { t } = useTranslation();
  const query = usePagedList('/refused-tacs', {
    listName: 'refusedTacs',
    query: { limit: PAGE_SIZE },
  });
  const dismissal = useInlineWrite({
    mutationFn: (tac) => sendRequest('DELETE', `/refused-tacs/${tac}`),
    successMessageKey: 'models.refused.dismissed',
  });
  if (!query.data?.rows.length) return null;

  function renderRefusedTac({ tac, attemptCount, lastStoreName, lastRefusedAt }) {
    return (
      <ListRow
        key={tac}
        leading={<IconTile icon={helpCircleOutline} tone="warning" />}
        title={<Digits>TAC {tac}</Digits>}
        detail={
          <>
            {t('models.refused.attempts', { count: attemptCount })} · {lastStoreName} ·{' '}
            <RelativeTime value={lastRefusedAt} />
          </>
        }
      >
        <Button onClick={() => openDialog(ModelDialog, { tac })}>{t('models.refused.add')}</Button>
        <IconButton
          icon={close}
          label={t('models.refused.dismiss', { tac })}
          isBusy={dismissal.isPending && dismissal.variables === tac}
          onClick={() => dismissal.mutate(tac)}
        />
      </ListRow>
    );
  }

  return (
    <Panel title={t('models.refused.title')} description={t('models.refused.description')}>
      <PagedRowList query={query} renderRow={renderRefusedTac} />
    </Panel>
  );
}
