import { FACE_FAILURE_REASONS } from '@tenlo/domain/face';
import { sendRequest } from './devApi.js';
import { createHandler, getElement, showToast } from './dom.js';

export function setUpFaceForm(script) {
  const form = getElement('face-form');
  const { result, failureReason } = form.elements;
  failureReason.append(...FACE_FAILURE_REASONS.map((reason) => new Option(reason)));
  result.value = script.result;
  failureReason.value = script.failureReason ?? 'no_match';
  failureReason.disabled = script.result !== 'fail';

  form.onchange = createHandler(async () => {
    failureReason.disabled = result.value !== 'fail';
    // FormData omits the disabled field.
    await sendRequest('PUT', '/face-result', Object.fromEntries(new FormData(form)));
    showToast('Face check updated');
  });
}
