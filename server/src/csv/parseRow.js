import { REPLACEMENT_CHARACTER } from './readRecords.js';

const MAX_REPORTED_VALUE_LENGTH = 60;
// What people type in the second IMEI column of a phone that has one SIM.
const NO_VALUE_MARK = /^([-–—]+|n\/?a)$/i;
const NON_TEXT_CHARACTER = /[\p{Cc}\p{Cs}]/u;

/**
 * Parses the trimmed cells of a data row. Returns its `errors`, and its `entries`: objects keyed by
 * column name, one for each value of the first of `columns`, such as a dual-SIM phone's two IMEIs.
 */
export function parseRow(texts, { cellColumns }, columns) {
  if (texts.slice(cellColumns.length).some(Boolean)) {
    return { entries: [], errors: [{ reason: 'too_many_cells' }] };
  }

  const results = columns.map((column) => {
    const columnTexts = texts.filter(
      (text, index) => cellColumns[index] === column && hasValue(text, column),
    );
    return { name: column.name, ...parseColumn(columnTexts, column) };
  });
  const fields = Object.fromEntries(results.map(({ name, values }) => [name, values[0]]));
  const [key] = results;
  return {
    entries: key.values.map((value) => ({ ...fields, [key.name]: value })),
    errors: results.flatMap(({ errors }) => errors),
  };
}

function hasValue(text, { isRepeatable }) {
  return text !== '' && !(isRepeatable && NO_VALUE_MARK.test(text));
}

function parseColumn(texts, { name, isOptional, parseCell }) {
  const values = [];
  const errors = [];
  if (texts.length === 0 && !isOptional) {
    errors.push({ reason: 'missing_value', column: name, value: '' });
  }

  for (const text of texts) {
    const result = isReadable(text) ? parseCell(text) : { error: 'invalid_encoding' };
    if (result.error) {
      const value = text.slice(0, MAX_REPORTED_VALUE_LENGTH);
      errors.push({ reason: result.error, column: name, value });
    } else {
      values.push(result[name]);
    }
  }
  return { values, errors };
}

function isReadable(text) {
  return !text.includes(REPLACEMENT_CHARACTER) && !NON_TEXT_CHARACTER.test(text);
}
