const readRealTime = Date.now;

afterEach(() => {
  Date.now = readRealTime;
});

/** Moves what the app and the in-memory API read as the current time by `offsetMs`, until the end of the test. */
export function shiftPhoneClock(offsetMs) {
  Date.now = () => readRealTime() + offsetMs;
}
