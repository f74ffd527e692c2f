import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../hooks/useServices';

/**
 * The camera service's Preview, mounted only while it can be seen, so that the camera is released
 * on blur and in the background. `onReady` fires again after each remount.
 */
export function CameraPreview(props) {
  const { camera } = useServices();
  return useIsScreenVisible() ? <camera.Preview {...props} /> : null;
}
