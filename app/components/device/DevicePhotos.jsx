import { useNavigation } from '@react-navigation/native';
import { PHOTO_KINDS, isControllable } from '@tenlo/domain/devices';
import { PhotoStrip } from './PhotoStrip';

function listPhotoKinds({ status, photos }) {
  // A cached summary lists no photos, but a device becomes active only with all of them.
  if (!photos) return isControllable(status) ? PHOTO_KINDS : [];
  return PHOTO_KINDS.filter((kind) => photos.some((photo) => photo.kind === kind));
}

export function DevicePhotos({ device, updatedAt }) {
  const navigation = useNavigation();
  const kinds = listPhotoKinds(device);
  if (kinds.length === 0) return null;

  const openViewer = (initialKind) =>
    navigation.navigate('PhotoViewer', { deviceId: device.id, kinds, initialKind });
  return (
    <PhotoStrip deviceId={device.id} kinds={kinds} retryKey={updatedAt} onSelect={openViewer} />
  );
}
