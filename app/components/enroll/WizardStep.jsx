import { useTranslation } from 'react-i18next';
import { WIZARD_STEPS } from '../../constants/wizardSteps';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinSentences } from '../../utils/joinSentences';
import { PageHeader, ProgressBar, Screen } from '../common';
import { DiscardButton } from './DiscardButton';

/** The page of one wizard `step`. Other props go to Screen. */
export function WizardStep({ step, onDiscard, ...props }) {
  const { t } = useTranslation();
  const stepNumber = WIZARD_STEPS.indexOf(step) + 1;
  const stepCount = WIZARD_STEPS.length;
  const caption = t('enroll.stepNumber', { stepNumber, stepCount });
  const title = t(`enroll.steps.${step}`);
  useAnnouncement(stepNumber > 1 && joinSentences(caption, title));

  const header = (
    <PageHeader
      caption={caption}
      title={title}
      action={onDiscard && <DiscardButton onPress={onDiscard} />}
    >
      <ProgressBar label={caption} completed={stepNumber} total={stepCount} />
    </PageHeader>
  );
  return <Screen header={header} {...props} />;
}
