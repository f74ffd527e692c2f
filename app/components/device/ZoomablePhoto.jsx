import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { radii, spacingScale } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhotoGestures } from '../../hooks/usePhotoGestures';
import { usePhotoSources } from '../../hooks/usePhotoSources';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button, EmptyView, Spinner } from '../common';
import { AuthorizedImage } from './AuthorizedImage';

/** The thumbnail stands in until the full photo, about 500 KB, has loaded over it. */
export function ZoomablePhoto({ deviceId, kind, label, onSwipe }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fullSource, thumbnailSource } = usePhotoSources(deviceId, kind);
  const { gesture, zoomStyle, handleLayout } = usePhotoGestures(onSwipe);
  const [loadState, setLoadState] = useState('loading');
  useAnnouncement(loadState === 'failed' && t('device.photos.error.title'));

  if (loadState === 'failed') {
    return (
      <EmptyView
        icon="image-outline"
        tone="neutral"
        title={t('device.photos.error.title')}
        message={t('device.photos.error.message')}
        style={styles.frame}
      >
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => setLoadState('loading')}
        />
      </EmptyView>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.frame}>
        <Animated.View testID="photo-zoom" style={[StyleSheet.absoluteFill, zoomStyle]}>
          <AuthorizedImage source={thumbnailSource} contentFit="contain" />
          <AuthorizedImage
            accessible
            label={label}
            source={fullSource}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={() => setLoadState('loaded')}
            onError={() => setLoadState('failed')}
          />
        </Animated.View>
        {loadState === 'loading' && (
          <View style={styles.progress}>
            <Spinner size="large" />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  progress: {
    alignSelf: 'center',
    padding: spacingScale.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
