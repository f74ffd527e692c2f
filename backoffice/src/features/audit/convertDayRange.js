/**
 * Converts an inclusive range of local calendar days (YYYY-MM-DD) to the API's timestamps, where
 * `to` is exclusive. A bound that is empty or not a date becomes null.
 */
export function convertDayRange({ from, to }) {
  const start = new Date(`${from}T00:00`);
  const end = new Date(`${to}T00:00`);
  end.setHours(24);
  return { from: start.toJSON(), to: end.toJSON() };
}
