import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCameraState } from '../../hooks/useCameraState';
import { useImeiScan } from '../../hooks/useImeiScan';
import { CameraCaption } from './CameraCaption';
import { CameraFrame } from './CameraFrame';
import { ScanTarget } from './ScanTarget';

/** Scans while `isEnabled`. A barcode that is not an IMEI shows a hint, and scanning continues. */
export function Viewfinder({ isEnabled, onImei, ignoredImei }) {
  const { t } = useTranslation();
  const cameraState = useCameraState();
  const { hint, handleBarcode } = useImeiScan(onImei, ignoredImei);
  const hintText = hint && t(`enroll.scanner.hints.${hint}`);
  useAnnouncement(hintText);

  return (
    <CameraFrame
      subject="barcode"
      cameraState={cameraState}
      isEnabled={isEnabled}
      onBarcode={handleBarcode}
      style={styles.frame}
    >
      <ScanTarget isWarning={hint !== null} />
      <CameraCaption isWarning={hint !== null} text={hintText ?? t('enroll.scanner.instruction')} />
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  // Takes the height that the rest of the screen leaves, so that the field below is in view.
  frame: { flexGrow: 1, minHeight: 150 },
});
