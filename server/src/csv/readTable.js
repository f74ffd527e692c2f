import { LIMITS } from '@tenlo/domain/limits';
import { findHeader } from './findHeader.js';
import { createInvalidRowsError } from './importErrors.js';
import { readRecords } from './readRecords.js';

const MAX_REPORTED_ERRORS = 1000;
const MAX_REPORTED_VALUE_LENGTH = 60;
// The rows of a whole sheet, which a spreadsheet sometimes saves although they are blank.
const MAX_LINE_COUNT = 2 ** 20;
// What the decoder leaves of bytes that are not UTF-8, and characters that text never has.
const UNREADABLE_CHARACTER = /[\ufffd\p{Cc}\p{Cs}]/u;

/**
 * Reads every row of a CSV file as an object keyed by column name, or throws `invalid_rows`.
 *
 * A column is `{ name, headerPattern, isOptional, parseCell }`, where `parseCell(text)` returns
 * `{ [name]: value }` or `{ error }`. `findRowError(row)` can return `{ reason, column, value }`.
 */
export async function readTable(bytes, columns, findRowError) {
  const header = findHeader(bytes, columns);
  const rows = [];
  const errors = [];
  let errorCount = 0;

  await readRecords(bytes, header, (cells, line) => {
    const texts = cells.map((cell) => cell.replace(/\s+/g, ' ').trim());
    const isDataRow = line > header.line && texts.some(Boolean);
    if (line > MAX_LINE_COUNT || (isDataRow && rows.length === LIMITS.csvRows)) {
      throw createInvalidRowsError([{ line, reason: 'too_many_rows' }]);
    }
    if (!isDataRow) return;

    const { row, rowErrors } = parseRow(texts, { header, columns, findRowError });
    rows.push(row);
    for (const error of rowErrors) {
      errorCount += 1;
      if (errorCount <= MAX_REPORTED_ERRORS) errors.push({ line, ...error });
    }
  });

  if (errorCount > 0) throw createInvalidRowsError(errors, errorCount);
  if (rows.length === 0) throw createInvalidRowsError([{ line: header.line, reason: 'no_rows' }]);
  return rows;
}

function parseRow(texts, { header, columns, findRowError }) {
  const row = {};
  if (texts.slice(header.cells.length).some(Boolean)) {
    return { row, rowErrors: [{ reason: 'too_many_cells' }] };
  }

  const rowErrors = [];
  for (const [columnIndex, column] of columns.entries()) {
    const text = texts[header.cellIndexes[columnIndex]] ?? '';
    const result = parseText(text, column);
    row[column.name] = result[column.name];
    if (result.error) {
      const value = text.slice(0, MAX_REPORTED_VALUE_LENGTH);
      rowErrors.push({ reason: result.error, column: column.name, value });
    }
  }

  const rowError = rowErrors.length === 0 && findRowError?.(row);
  return { row, rowErrors: rowError ? [rowError] : rowErrors };
}

function parseText(text, { name, isOptional, parseCell }) {
  if (text === '') return isOptional ? { [name]: null } : { error: 'missing_value' };
  return UNREADABLE_CHARACTER.test(text) ? { error: 'invalid_encoding' } : parseCell(text);
}
