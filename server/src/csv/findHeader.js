import { normalizeSearchText } from '@tenlo/domain/search';
import { createInvalidRowsError } from './importErrors.js';
import { readFirstRecords } from './readRecords.js';

// A file with one column ties, and gets the tab: its commas belong to values, as in 3,50003E+14.
const DELIMITERS = ['\t', ',', ';', '|'];

/**
 * Finds the record and the delimiter that name the most `columns`. Returns that record with
 * `cellIndexes`: one index per column, which is -1 for an absent optional one.
 */
export function findHeader(bytes, columns) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    readFirstRecords(bytes, delimiter).map((record) => {
      const names = record.cells.map((cell) => findColumnName(cell, columns));
      return { ...record, names, matchCount: names.filter(Boolean).length };
    }),
  );
  const [header] = candidates.toSorted((left, right) => right.matchCount - left.matchCount);

  if (!header?.matchCount) {
    const isBinary = candidates.some(({ cells }) => cells.join().includes('\0'));
    throw createInvalidRowsError([{ line: 1, reason: isBinary ? 'not_csv' : 'missing_header' }]);
  }
  assertColumnsPresent(header, columns);

  return { ...header, cellIndexes: columns.map(({ name }) => header.names.indexOf(name)) };
}

/** Ignores case, accents, punctuation and remarks in parentheses. */
function findColumnName(cell, columns) {
  const text = normalizeSearchText(cell)
    .replace(/\([^()]*\)/g, '')
    .replace(/[^a-z\d]/g, '');
  return columns.find(({ headerPattern }) => headerPattern.test(text))?.name;
}

function assertColumnsPresent({ line, names }, columns) {
  const errors = columns.flatMap(({ name: column, isOptional }) => {
    const occurrenceCount = names.filter((name) => name === column).length;
    if (occurrenceCount > 1) return { line, reason: 'duplicate_column', column };
    return occurrenceCount === 0 && !isOptional ? { line, reason: 'missing_column', column } : [];
  });
  if (errors.length > 0) throw createInvalidRowsError(errors);
}
