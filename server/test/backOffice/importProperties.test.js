import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInToNewCompany } from '@tenlo/dev/testing/backOfficeFactories.js';
import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { IMPORT_ERROR_REASONS } from '@tenlo/domain/csvImport';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { importCsv, readField } from '../support/backOfficeRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

const administrator = await signInToNewCompany(server);
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 150 };

const FRAGMENTS = [
  'tac',
  'IMEI',
  '35000002',
  '490154203237518',
  '3,5E+14',
  'Oppo',
  ',',
  ';',
  '\t',
  '"',
  '""',
  '="',
  '\n',
  '\r\n',
  '\r',
  ' ',
  '\0',
  '\ufeff',
  '\\',
];

const textFileArbitrary = fc
  .tuple(
    fc.constantFrom('', 'tac,brand,model\n35000002,', '\ufeffimei;nota\r\n490154203237518;'),
    fc.array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 3 })), {
      size: 'medium',
    }),
    fc.constantFrom('utf8', 'utf16le', 'latin1'),
  )
  .map(([start, fragments, encoding]) => Buffer.from(start + fragments.join(''), encoding));

for (const listName of ['models', 'blocklist']) {
  test(`imports any ${listName} file or names a line and a known reason`, async () => {
    const property = fc.asyncProperty(
      fc.oneof({ arbitrary: textFileArbitrary, weight: 4 }, fc.uint8Array()),
      async (content) => {
        const response = await importCsv(administrator, listName, content);

        if (response.status === 200) return;
        assertError(response, 422, 'invalid_rows');
        for (const { line, reason } of response.body.errors) {
          assert.ok(
            line >= 1 && IMPORT_ERROR_REASONS.includes(reason),
            `${reason} on line ${line}`,
          );
        }
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
}

test('stores a note unchanged in every CSV dialect', async () => {
  const noteArbitrary = fc.string({ unit: fc.constantFrom(...'añ9,;|"\'=\\%📱'), minLength: 1 });
  const dialectArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    record_delimiter: fc.constantFrom('\n', '\r\n'),
    bom: fc.boolean(),
    quoted: fc.boolean(),
  });
  const property = fc.asyncProperty(noteArbitrary, dialectArbitrary, async (note, dialect) => {
    const imei = generateImei();

    await importCsv(
      administrator,
      'blocklist',
      stringify(
        [
          ['IMEI', 'Nota'],
          [imei, note],
        ],
        dialect,
      ),
    );

    assert.deepEqual(await readField(administrator, '/blocklist', 'note', { q: imei }), [note]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
