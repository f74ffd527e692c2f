import { PermissionSteps } from '../common';
import { Viewfinder } from './Viewfinder';

/**
 * A Viewfinder, or the steps to allow the camera under `deniedMessage`. `cameraAccess` comes from
 * useCameraAccess. `children` follow the viewfinder, and precede the steps, where they are the only
 * input that works. Other props go to the Viewfinder.
 */
export function ImeiScanner({ cameraAccess, deniedMessage, children, ...props }) {
  const { isCameraGranted, isCameraDenied } = cameraAccess;
  return (
    <>
      {!isCameraDenied && <Viewfinder isEnabled={isCameraGranted} {...props} />}
      {children}
      {isCameraDenied && <PermissionSteps kind="camera" message={deniedMessage} />}
    </>
  );
}
