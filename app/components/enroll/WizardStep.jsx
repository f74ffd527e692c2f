import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { WIZARD_STEPS } from '../../constants/wizardSteps';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinSentences } from '../../utils/joinSentences';
import { IconButton, PageHeader, ProgressBar, Screen, TextButton } from '../common';

// Above this scale, the word no longer fits beside the title on a narrow phone.
const MAX_FONT_SCALE_WITH_LABEL = 1.15;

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
      action={onDiscard && <DiscardButton onPress={onDiscard} />}
    >
      <ProgressBar label={caption} completed={number} total={total} />
    </PageHeader>
  );
  return <Screen header={header} {...props} />;
}

function DiscardButton({ onPress }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const label = t('drafts.discard.action');

  if (fontScale <= MAX_FONT_SCALE_WITH_LABEL) return <TextButton label={label} onPress={onPress} />;
  return <IconButton icon="trash-outline" color="brand" label={label} onPress={onPress} />;
}
