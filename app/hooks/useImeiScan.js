import { parseImei } from '@tenlo/domain/imei';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from './useServices';

// The camera reports a barcode again every 500 ms for as long as it stays in view.
const BARCODE_TIMEOUT_MS = 4000;

const SPECIFIC_HINTS = ['second_imei', 'sixteen_digits', 'checksum'];

/**
 * Calls `onImei` once for a valid IMEI in view, other than `ignoredImei`. `hint` says why the last
 * barcode was not an IMEI.
 */
export function useImeiScan(onImei, ignoredImei) {
  const { haptics } = useServices();
  const [hint, setHint] = useState(null);
  const lastImeiRef = useRef(null);

  const scheduleReset = useMemo(
    () =>
      debounce(() => {
        lastImeiRef.current = null;
        setHint(null);
      }, BARCODE_TIMEOUT_MS),
    [],
  );
  useEffect(() => scheduleReset.cancel, [scheduleReset]);

  function handleBarcode(text) {
    const { imei, error } = parseImei(text);
    scheduleReset();
    if (error) {
      setHint(SPECIFIC_HINTS.includes(error) ? error : 'not_imei');
    } else if (imei !== lastImeiRef.current && imei !== ignoredImei) {
      lastImeiRef.current = imei;
      setHint(null);
      haptics.playSuccess();
      onImei(imei);
    }
  }

  return { hint, handleBarcode };
}
