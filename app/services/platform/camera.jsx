import { SECOND_MS } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { applyTimeout } from './applyTimeout';

// Android reports no error while another app holds the camera, or for a capture that is cut short.
const CAMERA_TIMEOUT_MS = 10 * SECOND_MS;

// EAN-13 and UPC-A never hold an IMEI. They are read so that the scanner can say so.
const SCANNER_SETTINGS = {
  barcodeTypes: ['code128', 'code39', 'qr', 'datamatrix', 'pdf417', 'ean13', 'upc_a'],
};

// Android takes the nearest size below these. By default it decodes a bitmap of the whole sensor,
// which is slow and can exhaust the memory of a cheap phone. iOS accepts only its own presets.
const FRAME_SIZE = Platform.select({ android: '1280x960' });
const PHOTO_SIZE = Platform.select({ android: '2592x1944' });

function createCameraError(cause) {
  return new ApiError('camera_unavailable', cause.message, { cause });
}

/**
 * Fills its parent. `subject` is `face`, `barcode` or a photo kind. After `onReady`,
 * `ref.takePicture()` resolves with `{ uri, width, height }` of a temporary file.
 */
function Preview({ ref, subject, isTorchOn = false, onReady, onError, onBarcode }) {
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const isFace = subject === 'face';

  const reportError = (cause) => onError?.(createCameraError(cause));
  const reportTimeout = useEffectEvent(() =>
    reportError(new Error(`The camera was not ready within ${CAMERA_TIMEOUT_MS} ms`)),
  );

  function handleReady() {
    setIsReady(true);
    onReady?.();
  }

  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(() => reportTimeout(), CAMERA_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      try {
        const capture = cameraRef.current.takePictureAsync({ quality: 0.9, shutterSound: false });
        return await applyTimeout(capture, CAMERA_TIMEOUT_MS);
      } catch (error) {
        throw createCameraError(error);
      }
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={isFace ? 'front' : 'back'}
      pictureSize={isFace ? FRAME_SIZE : PHOTO_SIZE}
      animateShutter={!isFace}
      enableTorch={isTorchOn}
      barcodeScannerSettings={onBarcode && SCANNER_SETTINGS}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
      onCameraReady={handleReady}
      onMountError={reportError}
    />
  );
}

/** Android reports an expired "Only this time" permission as denied, although it can ask again. */
async function getPermission() {
  const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

async function requestPermission() {
  return (await Camera.requestCameraPermissionsAsync()).status;
}

export const camera = { Preview, getPermission, requestPermission };
