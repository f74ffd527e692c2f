/**
 * A formula that only holds a string. A spreadsheet shows it as exactly that text, where it would
 * round a plain IMEI, drop leading zeros or evaluate `=1+1`.
 */
export function formatIdentifier(text) {
  return text === null ? '' : `="${text.replaceAll('"', '""')}"`;
}

/** Text that starts with a letter cannot be a formula or a number, so it stays as it is. */
export function formatText(text) {
  return text !== null && /^\p{L}/u.test(text) ? text : formatIdentifier(text);
}

/** `2027-01-08 14:30:00` in UTC, which a spreadsheet in any language reads as a date. */
export function formatTimestamp(date) {
  return date === null ? '' : date.toISOString().replace(/T(.*)\..*/, ' $1');
}
