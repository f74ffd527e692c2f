const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case, accents and repeated white space. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** One field per line: a normalized query has no line break, so it cannot match across fields. */
export function buildSearchText({ imei, brand, model, customerRef }) {
  return [imei, `${brand} ${model}`, customerRef].map(normalizeSearchText).join('\n');
}

/** `imeiDigits` is null when the query cannot be part of an IMEI. */
export function parseSearchQuery(query) {
  const text = normalizeSearchText(query);
  const compactText = text.replace(/[ -]/g, '');
  return { text, imeiDigits: /^\d+$/.test(compactText) ? compactText : null };
}

export function matchesSearchQuery(device, query) {
  const { text, imeiDigits } = parseSearchQuery(query);
  if (imeiDigits && device.imei.includes(imeiDigits)) return true;
  return buildSearchText(device).includes(text);
}
