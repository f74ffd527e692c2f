const DECIMAL = String.raw`-?\d+\.\d+`;
// In a map link, the marker (!3d…!4d…) takes precedence over the centre of the view (@…).
const LINK_PATTERNS = [
  new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`),
  new RegExp(`[@=:/](${DECIMAL})(?:,|%2C|/)(?:\\+|%20)?(${DECIMAL})`, 'i'),
];

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Captures the sign, degrees, minutes, seconds and hemisphere. O is the Spanish "oeste".
const ANGLE = new RegExp(
  `^([+-]?)(${NUMBER}) ?(?:° ?(?:(${NUMBER}) ?' ?(?:(${NUMBER}) ?" ?)?)?)?([NSEWO]?)$`,
);
const PAIR_SEPARATOR = / ?[,;/] ?| /g;
const LABELS_AND_BRACKETS = /\b(?:LAT|LON|LNG)[A-Z]*\.? ?[:=]?|[()[\]]/g;
const DECIMAL_PLACES = 7;

/**
 * Reads a latitude and longitude as people copy them: decimal degrees with a point or a comma,
 * degrees with minutes and seconds, or a map link. Returns `{ lat, lng }`, or `{ error }` with one
 * of `empty`, `not_coordinates` and `out_of_range`.
 */
export function parseCoordinates(input) {
  const text = input.trim();
  if (text === '') return { error: 'empty' };

  const coordinates = /^(https?|geo):/i.test(text) ? parseLink(text) : parsePair(cleanInput(text));
  if (!coordinates) return { error: 'not_coordinates' };
  const isInRange = Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180;
  return isInRange ? coordinates : { error: 'out_of_range' };
}

/** Each number keeps at least one decimal, which `parseCoordinates` requires. */
export function formatCoordinates({ lat, lng }) {
  const formatDegrees = (degrees) => degrees.toFixed(DECIMAL_PLACES).replace(/(\.\d+?)0+$/, '$1');
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}

function parseLink(link) {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match && { lat: Number(match[1]), lng: Number(match[2]) };
}

function cleanInput(text) {
  return text
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(LABELS_AND_BRACKETS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A comma can separate the pair or the decimals, so the text must split in exactly one way. */
function parsePair(text) {
  const candidates = [...text.matchAll(PAIR_SEPARATOR)]
    .map(({ 0: separator, index }) => ({
      lat: parseAngle(text.slice(0, index), 'NS'),
      lng: parseAngle(text.slice(index + separator.length), 'EWO'),
    }))
    .filter(({ lat, lng }) => lat !== null && lng !== null);
  return candidates.length === 1 ? candidates[0] : null;
}

function parseAngle(text, hemispheres) {
  const match = ANGLE.exec(text);
  // Whole degrees cannot locate a store: "19,43" is one number, not a pair.
  if (!match || !/[.,']/.test(text)) return null;

  const [, sign, degrees, minutes = '0', seconds = '0', hemisphere] = match;
  if (!hemispheres.includes(hemisphere)) return null;
  const magnitude = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
  const isNegative = sign === '-' || /[SWO]/.test(hemisphere);
  return Number((isNegative ? -magnitude : magnitude).toFixed(DECIMAL_PLACES));
}

function parseNumber(text) {
  return Number(text.replace(',', '.'));
}
