import { CHALLENGE_STEPS } from '@tenlo/domain/face';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Panel, Text } from '../common';
import { PoseDrawing } from './PoseDrawing';

/** Shows the whole challenge beforehand, because the user cannot read with their eyes closed. */
export function PosesPanel() {
  const { t } = useTranslation();
  const drawingSize = useIsShortWindow() ? 48 : 76;

  return (
    <Panel padded style={styles.panel}>
      <View style={styles.poses}>
        {CHALLENGE_STEPS.map((step) => (
          <View key={step} style={styles.pose}>
            <PoseDrawing step={step} size={drawingSize} />
            <Text variant="label" centered maxFontSizeMultiplier={1.3}>
              {t(`face.steps.${step}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="meta" centered>
        {t('face.holdEachPose')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacingScale.sm },
  poses: { flexDirection: 'row' },
  pose: { flex: 1, alignItems: 'center', gap: 2 },
});
