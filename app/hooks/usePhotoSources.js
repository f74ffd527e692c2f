import { useMemo } from 'react';
import { useServices } from './useServices';

/** The authorized image sources of one photo. They are stable, so a render starts no download. */
export function usePhotoSources(deviceId, kind) {
  const { deviceService } = useServices();
  return useMemo(
    () => ({
      fullSource: deviceService.getPhotoSource(deviceId, kind),
      thumbnailSource: deviceService.getThumbnailSource(deviceId, kind),
    }),
    [deviceService, deviceId, kind],
  );
}
