import { ApiError } from '@tenlo/domain/errors';
import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

// EAN-13 and UPC-A never hold an IMEI. They are read so that the scanner can say so.
const SCANNER_SETTINGS = {
  barcodeTypes: ['code128', 'code39', 'qr', 'datamatrix', 'pdf417', 'ean13', 'upc_a'],
};

function createCameraError(cause) {
  return new ApiError('camera_unavailable', cause.message, { cause });
}

/**
 * Fills its parent. `subject` is `face`, `barcode` or a photo kind. After `onReady`,
 * `ref.takePicture()` resolves with `{ uri, width, height }` of a temporary file.
 */
function Preview({ ref, subject, isTorchOn = false, onReady, onError, onBarcode }) {
  const cameraRef = useRef(null);
  const isFace = subject === 'face';

  useImperativeHandle(ref, () => ({
    async takePicture() {
      try {
        return await cameraRef.current.takePictureAsync({ quality: 0.9, shutterSound: false });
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
      animateShutter={!isFace}
      enableTorch={isTorchOn}
      barcodeScannerSettings={onBarcode && SCANNER_SETTINGS}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
      onCameraReady={onReady}
      onMountError={(error) => onError?.(createCameraError(error))}
    />
  );
}

export const camera = {
  Preview,
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
