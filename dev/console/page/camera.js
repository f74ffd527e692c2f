import { sendRequest } from './devApi.js';
import { createHandler, getElement, showToast } from './dom.js';

export function setUpCamera({ cameraPermission }, onScan) {
  const permissionSelect = getElement('camera-permission');
  permissionSelect.value = cameraPermission;
  permissionSelect.onchange = createHandler(async () => {
    await sendRequest('PATCH', '/preview', { cameraPermission: permissionSelect.value });
    showToast('Camera permission updated');
  });

  const form = getElement('barcode-form');
  const { barcode } = form.elements;
  form.onsubmit = createHandler(async () => {
    await sendRequest('PATCH', '/preview', { barcode: barcode.value });
    showToast(`The preview’s scanner reads ${barcode.value} next`);
    onScan?.(barcode.value);
  });

  for (const button of getElement('sample-imeis').children) {
    button.onclick = createHandler(async () => {
      const { sampleImeis } = await sendRequest('GET', '/demo');
      barcode.value = sampleImeis[button.value];
      form.requestSubmit();
    });
  }
}
