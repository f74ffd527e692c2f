import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCameraPermission } from './useCameraPermission';

/** For a screen that opens with the camera: shows the system's permission prompt at most once. */
export function useCameraAccess() {
  const { status, requestPermission } = useCameraPermission();
  const [isAnswered, setIsAnswered] = useState(false);
  const shouldRequest = useIsFocused() && status === 'undetermined' && !isAnswered;

  const showPrompt = useEffectEvent(async () => {
    await requestPermission();
    setIsAnswered(true);
  });

  useEffect(() => {
    if (shouldRequest) showPrompt();
  }, [shouldRequest]);

  return {
    isCameraGranted: status === 'granted',
    // After one refusal Android could ask again, so the status is `undetermined` once more.
    isCameraDenied: status === 'denied' || (status === 'undetermined' && isAnswered),
  };
}
