import { LIMITS } from '@tenlo/domain/limits';
import { findHeader } from './findHeader.js';
import { MAX_REPORTED_ERRORS, createInvalidRowsError } from './importErrors.js';
import { parseRow } from './parseRow.js';
import { readRecords } from './readRecords.js';

// The rows of a whole sheet, which a spreadsheet sometimes saves although they are blank.
const MAX_LINE_COUNT = 2 ** 20;

/**
 * Returns the entries of every row of a CSV file, each with its `line`, or throws `invalid_rows`.
 *
 * A column is `{ name, headerPattern, isOptional, isRepeatable, parseCell }`, where
 * `parseCell(text)` returns `{ [name]: value }` or `{ error }`.
 */
export async function readTable(bytes, columns) {
  const header = findHeader(bytes, columns);
  const headerText = header.cells.map(collapseWhiteSpace).join('');
  const entries = [];
  const errors = [];
  let rowCount = 0;
  let errorCount = 0;

  await readRecords(bytes, header, (cells, line) => {
    const texts = cells.map(collapseWhiteSpace);
    // Lists that were pasted together repeat the header.
    const isDataRow = !['', headerText].includes(texts.join(''));
    if (isDataRow) rowCount += 1;
    if (line > MAX_LINE_COUNT || rowCount > LIMITS.csvRows) {
      throw createInvalidRowsError([{ line, reason: 'too_many_rows' }]);
    }
    if (!isDataRow) return;

    const row = parseRow(texts, header, columns);
    for (const entry of row.entries) entries.push({ line, ...entry });
    for (const error of row.errors) {
      errorCount += 1;
      if (errorCount <= MAX_REPORTED_ERRORS) errors.push({ line, ...error });
    }
  });

  if (errorCount > 0) throw createInvalidRowsError(errors, errorCount);
  if (rowCount === 0) throw createInvalidRowsError([{ line: header.line, reason: 'no_rows' }]);
  return entries;
}

function collapseWhiteSpace(cell) {
  return cell.replace(/\s+/g, ' ').trim();
}
