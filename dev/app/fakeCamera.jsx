import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { SCENE_SIZE, SCENE_URLS } from './cameraScenes.js';

const BARCODE_POLL_INTERVAL_MS = 250;
const SCENE_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** Shows a drawn scene, photographs it as a JPEG, and scans the scripted barcode once. */
export function createFakeCamera(previewState) {
  function Preview({ ref, subject, onReady, onBarcode }) {
    const imageRef = useRef(null);
    useImperativeHandle(ref, () => ({ takePicture: () => captureJpeg(imageRef.current) }));
    useScriptedBarcode(previewState, onBarcode);

    return (
      <img
        ref={imageRef}
        alt=""
        src={SCENE_URLS[subject]}
        style={SCENE_STYLE}
        onLoad={() => onReady?.()}
      />
    );
  }

  const getPermission = async () => (await previewState.readState()).cameraPermission;

  return { Preview, getPermission, requestPermission: getPermission };
}

async function captureJpeg(image) {
  await image.decode();
  const canvas = new OffscreenCanvas(SCENE_SIZE.width, SCENE_SIZE.height);
  canvas.getContext('2d').drawImage(image, 0, 0, SCENE_SIZE.width, SCENE_SIZE.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(blob), ...SCENE_SIZE };
}

function useScriptedBarcode(previewState, onBarcode) {
  const isScanning = Boolean(onBarcode);
  const deliverBarcode = useEffectEvent((barcode) => onBarcode?.(barcode));

  useEffect(() => {
    if (!isScanning) return undefined;
    let isActive = true;

    async function pollBarcode() {
      const { barcode } = await previewState.readState();
      if (!isActive) return;
      if (barcode) {
        await previewState.updateState({ barcode: null });
        deliverBarcode(barcode);
      }
      setTimeout(pollBarcode, BARCODE_POLL_INTERVAL_MS);
    }

    pollBarcode();
    return () => {
      isActive = false;
    };
  }, [previewState, isScanning]);
}
