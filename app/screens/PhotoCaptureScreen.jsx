import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DarkSurface, Screen, TopBar } from '../components/common';
import { PhotoCamera } from '../components/enroll/PhotoCamera';
import { PhotoPreview } from '../components/enroll/PhotoPreview';
import { PhotoSelector } from '../components/enroll/PhotoSelector';
import { spacingScale } from '../constants/tokens';
import { usePhotoCapture } from '../hooks/usePhotoCapture';

export function PhotoCaptureScreen({ navigation, route }) {
  const { t } = useTranslation();
  const capture = usePhotoCapture(route.params.kind);
  const { kind, photos } = capture;

  const selector = (
    <PhotoSelector
      photos={photos}
      selectedKind={kind}
      disabled={capture.isCapturing}
      onSelect={capture.selectKind}
    />
  );

  return (
    <DarkSurface>
      <Screen
        scrollable={false}
        header={<TopBar title={t(`enroll.capture.titles.${kind}`)} onBack={navigation.goBack} />}
        contentStyle={styles.content}
      >
        {capture.isPreviewing ? (
          <PhotoPreview
            kind={kind}
            fileName={photos[kind]}
            selector={selector}
            onRetake={capture.retakePhoto}
            onKeep={capture.keepPhoto}
          />
        ) : (
          <PhotoCamera capture={capture} selector={selector} />
        )}
      </Screen>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.md, padding: spacingScale.lg, paddingTop: spacingScale.xs },
});
