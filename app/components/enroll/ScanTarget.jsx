import { useState } from 'react';
import { View } from 'react-native';
import { radii } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

// The torch above the corners and the caption below them each need this height.
const CONTROL_CLEARANCE = 64;
const MIN_TARGET_HEIGHT = 88;

/** The corners that frame a barcode. They are left out of a CameraFrame that is too short. */
export function ScanTarget({ isWarning }) {
  const styles = useStyles();
  const [height, setHeight] = useState(0);

  return (
    <View style={styles.overlay}>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.target}
      >
        {height >= MIN_TARGET_HEIGHT &&
          CORNERS.map((corner) => (
            <View
              key={corner}
              style={[styles.corner, styles[corner], isWarning && styles.warning]}
            />
          ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: CONTROL_CLEARANCE,
  },
  target: { width: '80%', height: '100%', maxHeight: 170 },
  corner: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.button,
    borderColor: colors.textStrong,
  },
  warning: { borderColor: colors.tones.warning.foreground },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
}));
