import { useDispatch } from 'react-redux';
import { findDeviceByImei } from '../redux/inventoryThunks';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

/** Submitting an IMEI calls `onFound` with its device. `missingImei` is the last one with none. */
export function useDeviceLookup(onFound) {
  const dispatch = useDispatch();
  const { haptics } = useServices();

  const {
    submit,
    variables: imei,
    data,
    isPending,
    error,
  } = useSubmit({
    mutationFn: (scannedImei) => dispatch(findDeviceByImei(scannedImei)),
    onSuccess: (device) => (device ? onFound(device) : haptics.playError()),
    onError: () => haptics.playError(),
  });

  return {
    submit,
    retry: () => submit(imei),
    missingImei: data === null ? imei : null,
    isPending,
    error,
  };
}
