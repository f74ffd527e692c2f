import { ApiError } from '@tenlo/domain/errors';

/** `readState` resolves with `{ location, locationState }`. */
export function createFakeLocation(readState) {
  return {
    async readFix() {
      const { location, locationState = 'timeout' } = await readState();
      if (locationState === 'granted') return location;
      throw new ApiError(`location_${locationState}`, `locationState is ${locationState}`);
    },
  };
}
