import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DarkSurface, Screen, TopBar } from '../components/common';
import { PhotoStrip } from '../components/device/PhotoStrip';
import { ZoomablePhoto } from '../components/device/ZoomablePhoto';

export function PhotoViewerScreen({ navigation, route }) {
  const { deviceId, kinds, initialKind } = route.params;
  const { t } = useTranslation();
  const [kind, setKind] = useState(initialKind);
  const title = t(`device.photos.kinds.${kind}`);

  function showAdjacentPhoto(step) {
    setKind(kinds[kinds.indexOf(kind) + step] ?? kind);
  }

  return (
    <DarkSurface>
      <Screen
        scrollable={false}
        header={<TopBar title={title} onBack={navigation.goBack} />}
        footer={
          <PhotoStrip deviceId={deviceId} kinds={kinds} selectedKind={kind} onSelect={setKind} />
        }
      >
        <ZoomablePhoto
          key={kind}
          deviceId={deviceId}
          kind={kind}
          label={t('device.photos.image', { name: title })}
          onSwipe={showAdjacentPhoto}
        />
      </Screen>
    </DarkSurface>
  );
}
