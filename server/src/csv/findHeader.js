import { normalizeSearchText } from '@tenlo/domain/search';
import { createInvalidRowsError } from './importErrors.js';
import { REPLACEMENT_CHARACTER, readFirstRecords } from './readRecords.js';

// A file with one column ties, and gets the last: its commas belong to values, as in 3,50003E+14.
const DELIMITERS = [',', ';', '|', '\t'];
// Delimiters are kept, so that `#,IMEI` names a column only once it is split at its comma.
const IGNORED_HEADER_TEXT = /\([^()]*\)|[^a-z\d,;|]/g;
// Part of a TAC or an IMEI, even a mistyped or rounded one, but not of a date.
const LONG_NUMBER = /\d{6}|\dE\+?\d/i;

/**
 * Finds the record and the delimiter that name every required column. Returns that record with
 * `cellColumns`: the column that each cell names, or undefined.
 */
export function findHeader(bytes, columns) {
  const records = DELIMITERS.flatMap((delimiter) => readFirstRecords(bytes, delimiter))
    .map((record) => ({
      ...record,
      cellColumns: record.cells.map((cell) => findColumn(cell, columns)),
    }))
    .sort((left, right) => left.line - right.line);
  const candidates = records.filter((record) => getMissingColumns(record, columns).length === 0);
  if (candidates.length === 0) throw createInvalidRowsError(explainMissingHeader(records, columns));

  // A title such as "IMEIs (stolen)" is a candidate too, so the header is the last above the data.
  const firstDataLine =
    records.find(({ line, cells }) => line > candidates[0].line && LONG_NUMBER.test(cells.join()))
      ?.line ?? Infinity;
  const header = candidates.findLast(({ line }) => line < firstDataLine);

  const errors = [
    ...findRowsAboveHeader(records, header, columns[0]),
    ...findHeaderErrors(header, columns),
  ];
  if (errors.length > 0) throw createInvalidRowsError(errors);
  return header;
}

/** Ignores case, accents, punctuation and remarks in parentheses. */
function findColumn(cell, columns) {
  const text = normalizeSearchText(cell).replace(IGNORED_HEADER_TEXT, '');
  return columns.find(({ headerPattern }) => headerPattern.test(text));
}

function getMissingColumns({ cellColumns }, columns) {
  return columns.filter((column) => !column.isOptional && !cellColumns.includes(column));
}

function containsCharacter({ cells }, character) {
  return cells.some((cell) => cell.includes(character));
}

function explainMissingHeader(records, columns) {
  if (records.some((record) => containsCharacter(record, '\0'))) {
    return [{ line: 1, reason: 'not_csv' }];
  }
  const undecodedRecord = records.find((record) =>
    containsCharacter(record, REPLACEMENT_CHARACTER),
  );
  if (undecodedRecord) return [{ line: undecodedRecord.line, reason: 'invalid_encoding' }];

  const [closestRecord] = records
    .filter(({ cellColumns }) => cellColumns.some((column) => column && !column.isOptional))
    .map((record) => ({ line: record.line, missingColumns: getMissingColumns(record, columns) }))
    .sort((left, right) => left.missingColumns.length - right.missingColumns.length);
  if (!closestRecord) return [{ line: 1, reason: 'missing_header', column: columns[0].name }];

  const { line, missingColumns } = closestRecord;
  return missingColumns.map(({ name }) => ({ line, reason: 'missing_column', column: name }));
}

/** Such rows would otherwise be skipped as titles. */
function findRowsAboveHeader(records, header, keyColumn) {
  const keyIndex = header.cellColumns.indexOf(keyColumn);
  return records
    .filter(({ line, delimiter }) => line < header.line && delimiter === header.delimiter)
    .map(({ line, cells }) => ({ line, reason: 'row_above_header', value: cells[keyIndex] ?? '' }))
    .filter(({ value }) => LONG_NUMBER.test(value) && !keyColumn.parseCell(value).error);
}

function findHeaderErrors(header, columns) {
  const { line, cells, cellColumns } = header;
  // An undecoded cell may name a column, which would otherwise be skipped.
  if (containsCharacter(header, REPLACEMENT_CHARACTER)) {
    return [{ line, reason: 'invalid_encoding' }];
  }

  return columns.flatMap((column) => {
    const columnCells = cells.filter((cell, index) => cellColumns[index] === column);
    if (columnCells.length < 2 || column.isRepeatable) return [];
    return { line, reason: 'duplicate_column', column: column.name, value: columnCells.join(', ') };
  });
}
