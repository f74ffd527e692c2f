/** Whether the device is not in the validated store. A 428 names the user's other store that has it. */
export function isMissingDeviceError(error) {
  if (error?.reason === 'store_session_required') return Boolean(error.details.storeId);
  return error?.reason === 'not_found';
}
