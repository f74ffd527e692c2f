import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhotoGestures } from '../../hooks/usePhotoGestures';
import { usePhotoSources } from '../../hooks/usePhotoSources';
import { Button, EmptyView, Spinner } from '../common';
import { AuthorizedImage } from './AuthorizedImage';

export function ZoomablePhoto({ deviceId, kind, label, onSwipe }) {
  const { t } = useTranslation();
  const { fullSource } = usePhotoSources(deviceId, kind);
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
        {loadState === 'loading' && <Spinner size="large" />}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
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
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
