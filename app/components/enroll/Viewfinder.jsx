import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themes } from '../../constants/themes';
import { radii, spacingScale } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCameraState } from '../../hooks/useCameraState';
import { useImeiScan } from '../../hooks/useImeiScan';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Icon, Text } from '../common';
import { CameraFrame } from './CameraFrame';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

/** Scans while `isEnabled`. A barcode that is not an IMEI shows a hint, and scanning continues. */
export function Viewfinder({ isEnabled, onImei, style }) {
  const { t } = useTranslation();
  const cameraState = useCameraState();
  const isCompact = useIsShortWindow();
  const { hint, handleBarcode } = useImeiScan(onImei);
  const hintText = hint && t(`enroll.scanner.hints.${hint}`);
  useAnnouncement(hintText);

  return (
    <CameraFrame
      subject="barcode"
      cameraState={cameraState}
      isEnabled={isEnabled}
      onBarcode={handleBarcode}
      style={[isCompact ? styles.compactFrame : styles.frame, style]}
    >
      <View style={[styles.target, isCompact && styles.compactTarget]}>
        {CORNERS.map((corner) => (
          <View key={corner} style={[styles.corner, styles[corner], hint && styles.warning]} />
        ))}
      </View>
      <View style={styles.captionRow}>
        <View style={styles.caption}>
          {hint && <Icon name="warning" size={16} color="warning" />}
          <Text
            variant="meta"
            color={hint ? 'warning' : 'strong'}
            centered={!hint}
            maxFontSizeMultiplier={1.4}
            style={styles.captionText}
          >
            {hintText ?? t('enroll.scanner.instruction')}
          </Text>
        </View>
      </View>
    </CameraFrame>
  );
}

const { colors } = themes.dark;

const styles = StyleSheet.create({
  frame: { minHeight: 310 },
  compactFrame: { minHeight: 196 },
  target: { alignSelf: 'center', width: '80%', aspectRatio: 1.8 },
  compactTarget: { width: '58%', aspectRatio: 1.5, marginBottom: spacingScale.md },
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
  captionRow: {
    position: 'absolute',
    left: spacingScale.sm,
    right: spacingScale.sm,
    bottom: '4%',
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
    backgroundColor: 'rgba(11, 12, 18, 0.82)',
  },
  captionText: { flexShrink: 1 },
});
