import { CHALLENGE_STEPS } from '@tenlo/domain/face';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { Tag } from '../common';

const STEP_ICONS = { look: 'eye', blink: 'eye-off', turn: 'arrow-redo' };
const COMPLETED_APPEARANCE = { tone: 'success', icon: 'checkmark-circle' };

export function ChallengeSteps({ completedCount }) {
  const { t } = useTranslation();
  return (
    <View style={styles.steps}>
      {CHALLENGE_STEPS.map((step, index) => (
        <Tag
          key={step}
          label={t(`face.steps.${step}`)}
          icon={STEP_ICONS[step]}
          tone={index === completedCount ? 'brand' : 'neutral'}
          {...(index < completedCount && COMPLETED_APPEARANCE)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacingScale.sm },
});
