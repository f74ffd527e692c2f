import { SECOND_MS } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import * as Location from 'expo-location';
import { applyTimeout } from './applyTimeout';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

export const location = {
  /**
   * Reads one foreground fix, `{ lat, lng, accuracyM, mocked }`. Rejects with the reason
   * `location_disabled`, `location_denied`, `location_approximate` or `location_timeout`.
   */
  async readFix() {
    await assertPreciseLocation();
    const { coords, mocked = false } = await readPosition();
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked };
  },
};

async function assertPreciseLocation() {
  // Checked first, because iOS also reports the permission as denied while the service is off.
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new ApiError('location_disabled', 'Location services are disabled');
  }
  const { granted, status, ios, android } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new ApiError('location_denied', `The location permission is ${status}`);
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
    throw new ApiError('location_approximate', 'The location permission is approximate');
  }
}

// getCurrentPositionAsync has no timeout option, and indoors it may never settle.
async function readPosition() {
  try {
    const request = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return await applyTimeout(request, FIX_TIMEOUT_MS);
  } catch (cause) {
    throw new ApiError('location_timeout', cause.message, { cause });
  }
}
