import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton, TextButton } from '../common';

// Above this scale, the word no longer fits beside the title on a narrow phone.
const MAX_FONT_SCALE_WITH_LABEL = 1.15;

/** The action of the Enroll tab's header. */
export function DiscardButton({ onPress }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const label = t('drafts.discard.action');

  if (fontScale <= MAX_FONT_SCALE_WITH_LABEL) return <TextButton label={label} onPress={onPress} />;
  return <IconButton icon="trash-outline" color="brand" label={label} onPress={onPress} />;
}
