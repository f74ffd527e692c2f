import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';

// A spreadsheet splits at its own locale's delimiter, so a cell with any of them is quoted.
const CSV_OPTIONS = { record_delimiter: 'windows', quoted_match: /[,;\t\r\n]/ };

/** Sends a file that has only its header row. */
export function sendCsvTemplate(reply, { name, headers }) {
  return sendFile(reply, name, formatHeader(headers));
}

/** Streams `batches` of rows. `columns` maps each header to a function that formats its cell. */
export function sendCsvExport(reply, { name, columns, batches, delimiter }) {
  const formatters = Object.values(columns);

  async function* generateChunks() {
    yield formatHeader(Object.keys(columns), delimiter);
    for await (const rows of batches) {
      const records = rows.map((row) => formatters.map((formatCell) => formatCell(row)));
      yield stringify(records, { ...CSV_OPTIONS, delimiter });
    }
  }
  return sendFile(reply, name, Readable.from(generateChunks(), { objectMode: false }));
}

/** Excel reads a file as UTF-8 only when it starts with a byte order mark. */
function formatHeader(headers, delimiter) {
  return stringify([headers], { ...CSV_OPTIONS, delimiter, bom: true });
}

function sendFile(reply, name, content) {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="tenlo-${name}.csv"`)
    .send(content);
}
