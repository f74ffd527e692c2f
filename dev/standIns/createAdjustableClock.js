/**
 * Runs at the speed of real time, ahead of it by `initialOffsetMs` plus each `durationMs` passed to
 * `advanceBy`. `onChange` receives each new offset.
 */
export function createAdjustableClock({ initialOffsetMs = 0, onChange } = {}) {
  let offsetMs = initialOffsetMs;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy(durationMs) {
      offsetMs += durationMs;
      onChange?.(offsetMs);
    },
  };
}
