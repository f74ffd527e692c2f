import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { radii, spacingScale } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useCameraState } from '../../hooks/useCameraState';
import { createThemedStyles } from '../../hooks/useTheme';
import { ErrorNotice, PermissionSteps, Spinner, Touchable } from '../common';
import { CameraCaption } from './CameraCaption';
import { CameraFrame } from './CameraFrame';
import { PhotoGuide } from './PhotoGuide';
import { StorageErrorNotice } from './StorageErrorNotice';

/** The camera, its guide and the shutter. `capture` comes from usePhotoCapture. */
export function PhotoCamera({ capture, selector }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cameraState = useCameraState();
  const { isCameraGranted, isCameraDenied } = useCameraAccess();
  const { cameraRef, kind, error, isCapturing, takePhoto } = capture;
  const instruction = t(`enroll.capture.guides.${kind}`);
  useAnnouncement(isCameraGranted && instruction);

  if (isCameraDenied) {
    return (
      <ScrollView>
        <PermissionSteps kind="camera" message={t('enroll.photos.cameraDenied')} />
      </ScrollView>
    );
  }

  return (
    <>
      <CameraFrame
        ref={cameraRef}
        subject={kind}
        cameraState={cameraState}
        isEnabled={isCameraGranted}
        style={styles.frame}
      >
        <PhotoGuide kind={kind} />
        {error ? (
          <View style={styles.error}>
            {error.reason ? <ErrorNotice error={error} /> : <StorageErrorNotice />}
          </View>
        ) : (
          <CameraCaption text={instruction} />
        )}
      </CameraFrame>
      {selector}
      <Touchable
        aria-label={t('enroll.photos.take')}
        aria-busy={isCapturing}
        disabled={!cameraState.isReady || isCapturing}
        onPress={takePhoto}
        style={styles.shutter}
      >
        <View style={[styles.shutterCenter, !cameraState.isReady && styles.disabledCenter]}>
          {isCapturing && <Spinner aria-hidden color="inverse" />}
        </View>
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1 },
  error: { marginTop: 'auto', padding: spacingScale.md },
  shutter: {
    alignSelf: 'center',
    width: 78,
    height: 78,
    padding: spacingScale.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.textStrong,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textStrong,
  },
  disabledCenter: { backgroundColor: colors.textHint },
}));
