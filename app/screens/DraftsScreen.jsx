import { useTranslation } from 'react-i18next';
import { EmptyView, Panel, Screen, TopBar } from '../components/common';
import { ConfirmedDevices } from '../components/drafts/ConfirmedDevices';
import { DiscardSheet } from '../components/drafts/DiscardSheet';
import { DraftCard } from '../components/drafts/DraftCard';
import { HandoverWarning } from '../components/drafts/HandoverWarning';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useDraftList } from '../hooks/useDraftList';

export function DraftsScreen({ navigation }) {
  const { t } = useTranslation();
  const { drafts, confirmedDevices } = useDraftList();
  const { requestDiscard, sheetProps } = useDiscardPrompt();

  return (
    <>
      <Screen header={<TopBar title={t('drafts.title')} onBack={navigation.goBack} />}>
        {drafts.length > 0 ? (
          <HandoverWarning count={drafts.length} />
        ) : (
          <Panel>
            <EmptyView
              icon="cloud-done-outline"
              tone="success"
              title={t('drafts.empty.title')}
              message={t('drafts.empty.message')}
            />
          </Panel>
        )}
        {drafts.map((draft) => (
          <DraftCard key={draft.id} draft={draft} onDiscard={() => requestDiscard(draft)} />
        ))}
        {confirmedDevices.length > 0 && <ConfirmedDevices devices={confirmedDevices} />}
      </Screen>
      <DiscardSheet {...sheetProps} />
    </>
  );
}
