import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { createInvalidRowsError } from './importErrors.js';

/** What the parser leaves of bytes that are not UTF-8. */
export const REPLACEMENT_CHARACTER = '\ufffd';

const CHUNK_BYTES = 16 * 1024;
const FIRST_RECORD_COUNT = 50;
const LINE_BREAKS = /\r\n|\r|\n/g;

const PARSER_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  // A title row has fewer cells than the header, and a model can have a quote: Tab 10.1".
  relax_column_count: true,
  relax_quotes: true,
};

/**
 * The records at the start of `bytes`, as `{ cells, delimiter, line, parserLine }`. A record starts
 * on `line` in an editor, and on `parserLine` for csv-parse, which counts a quoted CRLF twice.
 */
export function readFirstRecords(bytes, delimiter) {
  let position = { line: 1, parserLine: 1 };
  return parseSync(bytes.subarray(0, CHUNK_BYTES), {
    ...PARSER_OPTIONS,
    delimiter,
    to: FIRST_RECORD_COUNT,
    // The chunk can end inside quotes.
    skip_records_with_error: true,
    on_record(cells, { lines }) {
      const record = { cells, delimiter, ...position };
      position = { line: position.line + countLines(cells), parserLine: lines + 1 };
      return record;
    },
  });
}

/**
 * Calls `onRecord(cells, line)` for `firstRecord` and every later record, blank ones included.
 * Other requests run between chunks.
 */
export async function readRecords(bytes, firstRecord, onRecord) {
  let { line } = firstRecord;
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter: firstRecord.delimiter,
    // csv-parse is several times slower on records whose length differs from the first one's.
    from_line: firstRecord.parserLine,
    on_record(cells) {
      onRecord(cells, line);
      line += countLines(cells);
    },
  });

  try {
    await pipeline(splitIntoChunks(bytes), parser.resume());
  } catch (error) {
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    throw createInvalidRowsError([{ line, reason: 'unclosed_quote' }]);
  }
}

function countLines(cells) {
  return 1 + (cells.join().match(LINE_BREAKS)?.length ?? 0);
}

async function* splitIntoChunks(bytes) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}
