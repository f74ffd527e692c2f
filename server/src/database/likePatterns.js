/** A LIKE pattern that matches `text` literally anywhere, or null when there is no text. */
export function buildContainsPattern(text) {
  return text ? `%${text.replace(/[\\%_]/g, '\\$&')}%` : null;
}
