import { parseTac } from '@tenlo/domain/csvImport';

// A space separates two TACs only after a complete one: "35 915694" is a single TAC.
const TAC_SEPARATOR = /[\n,;]|(?<=\d{8})\s/;

/** Returns `{ tacs }` without repetitions, or `{ invalidEntry }`: the first entry that is not a TAC. */
export function parseTacList(text) {
  const entries = text
    .split(TAC_SEPARATOR)
    .map((entry) => entry.trim())
    .filter(Boolean);
  if (entries.length === 0) return { invalidEntry: text.trim() };

  const invalidEntry = entries.find((entry) => parseTac(entry).error);
  if (invalidEntry) return { invalidEntry };
  return { tacs: [...new Set(entries.map((entry) => parseTac(entry).tac))] };
}
