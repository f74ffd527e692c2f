import { useEffect, useState } from 'react';
import { useIsScreenVisible } from './useIsScreenVisible';

const INITIAL_STATE = { isReady: false, isTorchOn: false, error: null };

/** The state of the CameraPreview that gets `previewProps`. It resets when the camera is released. */
export function useCameraState() {
  const [state, setState] = useState(INITIAL_STATE);
  const isVisible = useIsScreenVisible();
  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));

  useEffect(() => {
    if (!isVisible) setState(INITIAL_STATE);
  }, [isVisible]);

  return {
    ...state,
    toggleTorch: () => updateState({ isTorchOn: !state.isTorchOn }),
    restartCamera: () => setState(INITIAL_STATE),
    previewProps: {
      isTorchOn: state.isTorchOn,
      onReady: () => updateState({ isReady: true }),
      onError: (error) => updateState({ isReady: false, error }),
    },
  };
}
