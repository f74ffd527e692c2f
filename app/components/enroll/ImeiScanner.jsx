import { useCameraAccess } from '../../hooks/useCameraAccess';
import { PermissionSteps } from '../common';
import { Viewfinder } from './Viewfinder';

/**
 * A Viewfinder, or the steps to allow the camera under `deniedMessage`. What `renderAlternative`
 * returns follows the viewfinder, and precedes the steps, where it is the only input that works.
 * Other props go to the Viewfinder.
 */
export function ImeiScanner({ deniedMessage, renderAlternative, ...props }) {
  const { isCameraGranted, isCameraDenied } = useCameraAccess();
  return (
    <>
      {!isCameraDenied && <Viewfinder isEnabled={isCameraGranted} {...props} />}
      {renderAlternative?.({ isCameraDenied })}
      {isCameraDenied && <PermissionSteps kind="camera" message={deniedMessage} />}
    </>
  );
}
