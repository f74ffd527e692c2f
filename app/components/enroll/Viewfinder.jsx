import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themes } from '../../constants/themes';
import { radii } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCameraState } from '../../hooks/useCameraState';
import { useImeiScan } from '../../hooks/useImeiScan';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { CameraCaption } from './CameraCaption';
import { CameraFrame } from './CameraFrame';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

/** Scans while `isEnabled`. A barcode that is not an IMEI shows a hint, and scanning continues. */
export function Viewfinder({ isEnabled, onImei, ignoredImei, style }) {
  const { t } = useTranslation();
  const cameraState = useCameraState();
  const isCompact = useIsShortWindow();
  const { hint, handleBarcode } = useImeiScan(onImei, ignoredImei);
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
      {!isCompact && (
        <View style={styles.target}>
          {CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner], hint && styles.warning]} />
          ))}
        </View>
      )}
      <CameraCaption isWarning={hint !== null} text={hintText ?? t('enroll.scanner.instruction')} />
    </CameraFrame>
  );
}

const { colors } = themes.dark;

const styles = StyleSheet.create({
  frame: { minHeight: 310 },
  // Takes the height that the field and its error leave.
  compactFrame: { flexGrow: 1, minHeight: 120 },
  target: { alignSelf: 'center', width: '80%', aspectRatio: 1.8 },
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
});
