/** The top, middle and bottom of an axis that holds `maxCount`. The middle has one significant digit. */
export function getAxisTicks(maxCount) {
  const halfCount = Math.ceil(maxCount / 2);
  const magnitude = 10 ** Math.floor(Math.log10(halfCount));
  const step = Math.ceil(halfCount / magnitude) * magnitude;
  return [2 * step, step, 0];
}
