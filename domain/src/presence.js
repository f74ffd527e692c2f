import { getDistance } from 'geolib';
import { ApiError } from './errors.js';

export const STORE_RADIUS_M = { min: 50, default: 150, max: 1000 };

const MAX_ACCURACY_ALLOWANCE_M = 100;

/** Returns the distance in metres from `fix` to `store`, or throws when the fix is not accepted. */
export function validatePresence(store, fix) {
  if (fix.mocked) throw new ApiError('mock_location', 'The location fix has mocked set to true');

  const distanceM = getDistance(
    { latitude: store.lat, longitude: store.lng },
    { latitude: fix.lat, longitude: fix.lng },
  );
  const allowanceM = Math.min(fix.accuracyM ?? 0, MAX_ACCURACY_ALLOWANCE_M);
  const allowedDistanceM = Math.floor(store.radiusM + allowanceM);
  if (distanceM > allowedDistanceM) {
    throw new ApiError(
      'out_of_range',
      `distanceM must be at most ${allowedDistanceM}, measured ${distanceM}`,
      { distanceM, allowedDistanceM },
    );
  }
  return distanceM;
}
