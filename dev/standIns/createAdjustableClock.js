/** Runs at the speed of real time, ahead of it by whatever `advanceBy` has added. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}
