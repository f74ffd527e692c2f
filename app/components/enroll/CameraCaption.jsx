import { StyleSheet, View } from 'react-native';
import { radii, spacingScale } from '../../constants/tokens';
import { Icon, Text } from '../common';

/** An instruction at the bottom of a CameraFrame, legible over any picture. */
export function CameraCaption({ text, isWarning }) {
  return (
    <View style={styles.row}>
      <View style={styles.caption}>
        {isWarning && <Icon name="warning" size={16} color="warning" />}
        <Text
          variant="meta"
          color={isWarning ? 'warning' : 'strong'}
          centered={!isWarning}
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacingScale.md,
    right: spacingScale.md,
    bottom: spacingScale.md,
    alignItems: 'center',
  },
  caption: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: 'rgba(11, 12, 18, 0.92)',
  },
  text: { flexShrink: 1 },
});
