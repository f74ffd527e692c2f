import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCameraPermission } from './useCameraPermission';

/** For a screen that opens with the camera: asks for the permission if it was never asked for. */
export function useCameraAccess() {
  const { status, requestPermission } = useCameraPermission();
  const shouldRequest = useIsFocused() && status === 'undetermined';
  const showPrompt = useEffectEvent(requestPermission);

  useEffect(() => {
    if (shouldRequest) showPrompt();
  }, [shouldRequest]);

  return { isCameraGranted: status === 'granted', isCameraDenied: status === 'denied' };
}
