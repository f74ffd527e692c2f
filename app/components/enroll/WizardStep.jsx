import { useTranslation } from 'react-i18next';
import { WIZARD_STEPS } from '../../constants/wizardSteps';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinSentences } from '../../utils/joinSentences';
import { PageHeader, ProgressBar, Screen, TextButton } from '../common';

/** The page of one wizard `step`. Other props go to Screen. */
export function WizardStep({ step, onDiscard, ...props }) {
  const { t } = useTranslation();
  const number = WIZARD_STEPS.indexOf(step) + 1;
  const total = WIZARD_STEPS.length;
  const caption = t('enroll.stepNumber', { number, total });
  const title = t(`enroll.steps.${step}`);
  useAnnouncement(number > 1 && joinSentences(caption, title));

  const header = (
    <PageHeader
      caption={caption}
      title={title}
      action={onDiscard && <TextButton label={t('drafts.discard.action')} onPress={onDiscard} />}
    >
      <ProgressBar label={caption} completed={number} total={total} />
    </PageHeader>
  );
  return <Screen header={header} {...props} />;
}
