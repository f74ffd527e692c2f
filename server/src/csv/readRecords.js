// A record is `{ cells, line, nextLine }`: it starts on `line`, and the next one on `nextLine`.
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { createInvalidRowsError } from './importErrors.js';

const CHUNK_BYTES = 16 * 1024;
const FIRST_RECORD_COUNT = 50;
const LINE_BREAKS = /\r\n|\r|\n/g;

/** The records at the start of `bytes`. One that the chunk's end cuts inside quotes is left out. */
export function readFirstRecords(bytes, delimiter) {
  return parseSync(bytes.subarray(0, CHUNK_BYTES), {
    ...createParserOptions(delimiter, (record) => record),
    to: FIRST_RECORD_COUNT,
    skip_records_with_error: true,
  });
}

/** Calls `onRecord` for every record, blank ones included. Other requests run between chunks. */
export async function readRecords(bytes, delimiter, onRecord) {
  let nextLine = 1;
  const options = createParserOptions(delimiter, (record) => {
    onRecord(record);
    nextLine = record.nextLine;
  });

  try {
    await pipeline(splitIntoChunks(bytes), parse(options).resume());
  } catch (error) {
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    throw createInvalidRowsError([{ line: nextLine, reason: 'unclosed_quote' }]);
  }
}

function createParserOptions(delimiter, handleRecord) {
  let nextLine = 1;
  return {
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    // A title row has fewer cells than the header, and a model can have a quote: Tab 10.1".
    relax_column_count: true,
    relax_quotes: true,
    on_record(cells) {
      const line = nextLine;
      nextLine += 1 + (cells.join().match(LINE_BREAKS)?.length ?? 0);
      return handleRecord({ cells, line, nextLine });
    },
  };
}

async function* splitIntoChunks(bytes) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}
