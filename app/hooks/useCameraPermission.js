import { useState } from 'react';
import { useForegroundEffect } from './useAppState';
import { useServices } from './useServices';

/**
 * `status` is null until it is read, then `undetermined`, `granted` or `denied`. It is read again
 * when the user returns from the system settings.
 */
export function useCameraPermission() {
  const { camera } = useServices();
  const [status, setStatus] = useState(null);

  useForegroundEffect(async () => setStatus(await camera.getPermission()));

  async function requestPermission() {
    const nextStatus = await camera.requestPermission();
    setStatus(nextStatus);
    return nextStatus;
  }

  return { status, requestPermission };
}
