import { useTranslation } from 'react-i18next';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice, Screen } from '../common';
import { ButtonRow } from './ButtonRow';
import { DraftSummary } from './DraftSummary';
import { EnrollHeader } from './EnrollHeader';

export function ResumePrompt({ draft, onDiscard }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { editDraft } = useDraftActions();

  const footer = (
    <ButtonRow
      secondary={{ label: t('drafts.discard.action'), onPress: onDiscard }}
      primary={{ label: t('drafts.actions.resume'), onPress: () => editDraft(draft) }}
    />
  );

  return (
    <Screen header={<EnrollHeader storeName={draft.storeName} />} footer={footer}>
      <Notice
        tone="brand"
        icon="time"
        title={t('enroll.resume.title')}
        message={t('enroll.resume.message', { time: formatDateTime(draft.createdAt) })}
      />
      <DraftSummary draft={draft} showsCustomerRef={draft.customerRef !== ''} />
    </Screen>
  );
}
