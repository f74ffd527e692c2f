import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  Introduction,
  ListRow,
  Notice,
  Panel,
  Screen,
  TopBar,
} from '../components/common';
import { useAccountDeletion } from '../hooks/useAccountDeletion';
import { useConfirmation } from '../hooks/useConfirmation';
import { useSession } from '../hooks/useSession';
import { useUnsentDraftCount } from '../hooks/useUnsentDraftCount';

const EFFECT_ICONS = { access: 'log-out-outline', face: 'scan-outline', records: 'albums-outline' };

export function DeletionScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const count = useUnsentDraftCount();
  const deletion = useAccountDeletion();
  const { requestConfirmation, sheetProps } = useConfirmation(deletion);

  return (
    <Screen
      header={<TopBar onBack={navigation.goBack} />}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.request')}
          onPress={requestConfirmation}
        />
      }
    >
      <Introduction
        icon="trash-outline"
        tone="danger"
        title={t('account.deletion.title')}
        message={t('account.deletion.message', { company: company.name })}
      />
      {count > 0 && (
        <Notice
          tone="warning"
          title={t('account.unsentDrafts', { count })}
          message={t('account.deletion.draftsLost', { count })}
        />
      )}
      <Panel dividers="tile">
        {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
          <ListRow
            key={effect}
            icon={icon}
            title={t(`account.deletion.effects.${effect}.title`)}
            subtitle={t(`account.deletion.effects.${effect}.message`)}
          />
        ))}
      </Panel>
      <ConfirmationSheet
        icon="trash-outline"
        tone="danger"
        title={t('account.deletion.confirmation.title')}
        message={t('account.deletion.confirmation.message', { email: user.email })}
        confirmLabel={t('account.deletion.confirmation.confirm')}
        {...sheetProps}
      />
    </Screen>
  );
}
