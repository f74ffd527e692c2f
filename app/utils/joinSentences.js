/** Joins the non-empty `parts` so that a screen reader pauses between them. */
export function joinSentences(...parts) {
  return parts.filter(Boolean).join('. ');
}
