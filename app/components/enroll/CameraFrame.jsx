import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themes } from '../../constants/themes';
import { radii, spacingScale } from '../../constants/tokens';
import { ThemeContext } from '../../hooks/useTheme';
import { CameraPreview, ErrorNotice, IconButton } from '../common';

/**
 * The back camera in a dark card, with its torch and its error state. `cameraState` comes from
 * useCameraState, `children` are drawn over the picture, and other props go to CameraPreview.
 */
export function CameraFrame({ cameraState, isEnabled, style, children, ...props }) {
  const { t } = useTranslation();
  const { error, isTorchOn, toggleTorch, restartCamera, previewProps } = cameraState;

  return (
    <ThemeContext value={themes.dark}>
      <View style={[styles.frame, style]}>
        {error ? (
          <ErrorNotice error={error} onRetry={restartCamera} style={styles.error} />
        ) : (
          <>
            {isEnabled && <CameraPreview {...previewProps} {...props} />}
            {children}
            <IconButton
              role="switch"
              aria-checked={isTorchOn}
              variant={isTorchOn ? 'plain' : 'overlay'}
              color="inverse"
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={t('enroll.scanner.torch')}
              onPress={toggleTorch}
              style={[styles.torch, isTorchOn && styles.torchOn]}
            />
          </>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: themes.dark.colors.card,
  },
  error: { margin: spacingScale.lg },
  torch: { position: 'absolute', top: spacingScale.md, right: spacingScale.md },
  torchOn: { backgroundColor: themes.dark.colors.textStrong },
});
