/**
 * A point is `{ x, y, z? }` in frame pixels: x to the right, y down, z away from the camera.
 * A region is a rotated square of the frame: `{ center, size, angle, isMirrored? }`, with `angle`
 * in radians. A region point runs from (0, 0) at its top left to (1, 1) at its bottom right.
 */

export function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getCentroid(points) {
  return { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
}

export function getDistance2d(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getDistance3d(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
}

/** The angle between the line and the frame's x axis, in radians. */
export function getLineAngle(from, to) {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

function subtractPoints(point, origin) {
  return { x: point.x - origin.x, y: point.y - origin.y };
}

function rotatePoint({ x, y }, angle) {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Converts a region point to frame pixels. */
export function toFramePoint({ center, size, angle, isMirrored }, { x, y, z = 0 }) {
  const offset = rotatePoint({ x: isMirrored ? 0.5 - x : x - 0.5, y: y - 0.5 }, angle);
  return { x: center.x + offset.x * size, y: center.y + offset.y * size, z: z * size };
}

export function scaleRegion(region, factor) {
  return { ...region, size: region.size * factor };
}

function getRange(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, length: max - min };
}

/** The smallest region at `angle` that contains all `points`. */
export function getBoundingRegion(points, angle) {
  const uprightPoints = points.map((point) => rotatePoint(point, -angle));
  const xRange = getRange(uprightPoints.map(({ x }) => x));
  const yRange = getRange(uprightPoints.map(({ y }) => y));
  const center = rotatePoint({ x: xRange.middle, y: yRange.middle }, angle);
  return { center, size: Math.max(xRange.length, yRange.length), angle };
}

/**
 * The region that puts each of `regionPoints` closest to the frame point of the same index: a
 * least-squares fit of position, size and angle (a similarity transform).
 */
export function fitRegion(regionPoints, framePoints) {
  const regionCentroid = getCentroid(regionPoints);
  const frameCentroid = getCentroid(framePoints);
  const pairs = regionPoints.map((point, index) => ({
    from: subtractPoints(point, regionCentroid),
    to: subtractPoints(framePoints[index], frameCentroid),
  }));
  const dotProduct = getMean(pairs.map(({ from, to }) => from.x * to.x + from.y * to.y));
  const crossProduct = getMean(pairs.map(({ from, to }) => from.x * to.y - from.y * to.x));
  const variance = getMean(pairs.map(({ from }) => from.x ** 2 + from.y ** 2));

  const angle = Math.atan2(crossProduct, dotProduct);
  const size = Math.hypot(dotProduct, crossProduct) / variance;
  const offset = rotatePoint(subtractPoints({ x: 0.5, y: 0.5 }, regionCentroid), angle);
  const center = { x: frameCentroid.x + offset.x * size, y: frameCentroid.y + offset.y * size };
  return { center, size, angle };
}
