const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Text lengths are counted in code points, after `normalizeText`. */
export const LIMITS = {
  nameLength: 120,
  emailLength: 254,
  customerRefLength: 64,
  searchLength: 100,
  messageLength: 160,

  jsonBodyBytes: 64 * KILOBYTE,
  faceBodyBytes: 6 * MEGABYTE,
  frameBytes: 1.5 * MEGABYTE,
  photoBytes: 5 * MEGABYTE,
  imagePixels: 25_000_000,
  csvBytes: 25 * MEGABYTE,
  csvRows: 500_000,

  photoLongEdgePixels: 1600,
  photoTargetBytes: 500 * KILOBYTE,

  defaultPageSize: 50,
  maxPageSize: 200,
  longPollSeconds: 50,
};
