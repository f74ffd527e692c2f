import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildImei } from '@tenlo/dev/demo/demoCompanies.js';
import { signInToNewCompany } from '@tenlo/dev/testing/backOfficeFactories.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { LIMITS } from '@tenlo/domain/limits';
import {
  importCsv,
  readBody,
  readField,
  readLastAuditEvent,
  readList,
} from '../support/backOfficeRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

const CLEAN_MODELS = [
  { brand: 'Apple', model: 'iPad 9.7"', tacCount: 1, tacs: ['01234500'] },
  { brand: 'Lanix', model: 'X1, edición México', tacCount: 1, tacs: ['35000002'] },
];
const COMMA_ROWS = '01234500,Apple,"iPad 9.7"""\n35000002,Lanix,"X1, edición México"\n';
const SEMICOLON_ROWS = '01234500;Apple;iPad 9.7"\r\n35000002;Lanix;X1, edición México\r\n';

const EQUIVALENT_FILES = {
  'nothing unusual': `tac,brand,model\n${COMMA_ROWS}`,
  'semicolons, a BOM, CRLF and Spanish headers': `\ufeffCódigo TAC;MARCA;MODELO\r\n${SEMICOLON_ROWS}`,
  'a title and blank rows': `Modelos, enero;;\r\n;;\r\n\r\nTAC;Marca;Modelo\r\n\r\n${SEMICOLON_ROWS};;\r\n`,
  'a quoted title of two lines': `"Modelos\r\nenero"\r\n\r\nTAC;Marca;Modelo\r\n${SEMICOLON_ROWS}`,
  'a sep= line': `sep=;\nTAC;Brand;Model\n${SEMICOLON_ROWS}`,
  'CR line endings': `tac,brand,model\n${COMMA_ROWS}`.replaceAll('\n', '\r'),
  'tabs in UTF-16': Buffer.from(
    `\ufeffModelos\r\nTAC;Marca;Modelo\r\n${SEMICOLON_ROWS}`.replaceAll(';', '\t'),
    'utf16le',
  ),
  'reordered and extra columns':
    'Modelo;Precio;TAC (8 dígitos);Marca\niPad 9.7";1,5;01234500;Apple\nX1, edición México;;35000002;Lanix',
  'numbers marked as text': `tac;brand;model\n="01234500"; Apple ;iPad  9.7"\n'35000002;Lanix;X1, edición México`,
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`imports a file with ${description}`, async () => {
    const administrator = await signInToNewCompany(server);

    const { body } = await importCsv(administrator, 'models', content);

    assert.deepEqual(body, { importedCount: 2, duplicateCount: 0 });
    assert.deepEqual(await readList(administrator, '/models'), CLEAN_MODELS);
  });
}

const FIRST_IMEI = '490154203237518';
const SECOND_IMEI = '356938035643809';

const EQUIVALENT_BLOCKLISTS = {
  'a # column': `#,IMEI\n1,${FIRST_IMEI}\n2,${SECOND_IMEI}`,
  'a No. column': `No.,IMEI\n1,${FIRST_IMEI}\n2,${SECOND_IMEI}`,
  'an unnamed index column': `,IMEI\n0,${FIRST_IMEI}\n1,${SECOND_IMEI}`,
  'empty trailing columns': `IMEI;;\n${FIRST_IMEI};;\n${SECOND_IMEI};;`,
  'a title that reads as a header': `IMEIs (robados)\n08/01/2027\nIMEI\n${FIRST_IMEI}\n${SECOND_IMEI}`,
  'such a title over two columns': `IMEIs\nTienda;IMEI\nCentro;${FIRST_IMEI}\nSur;${SECOND_IMEI}`,
  'a remark in its header': `IMEI (15 dígitos, sin espacios)\n${FIRST_IMEI}\n${SECOND_IMEI}`,
  'a repeated header': `IMEI\n${FIRST_IMEI}\nIMEI\n${SECOND_IMEI}`,
  'an IMEI2 column': `IMEI,IMEI2\n${FIRST_IMEI},${SECOND_IMEI}`,
  'one of two SIM slots filled': `IMEI (SIM 1);IMEI SIM 2\n${FIRST_IMEI};\n;${SECOND_IMEI}`,
  'marks for a missing second SIM': `IMEI,IMEI 2\n${FIRST_IMEI},N/A\n${SECOND_IMEI},-`,
  'an IMEI status column': `IMEI,IMEI status\n${FIRST_IMEI},stolen\n${SECOND_IMEI},lost`,
};

for (const [description, content] of Object.entries(EQUIVALENT_BLOCKLISTS)) {
  test(`imports both IMEIs of a blocklist with ${description}`, async () => {
    const administrator = await signInToNewCompany(server);

    await importCsv(administrator, 'blocklist', content);

    assert.deepEqual(await readField(administrator, '/blocklist', 'imei'), [
      FIRST_IMEI,
      SECOND_IMEI,
    ]);
  });
}

test('gives the note of a row to both of its IMEIs', async () => {
  const administrator = await signInToNewCompany(server);

  await importCsv(
    administrator,
    'blocklist',
    `IMEI 1;IMEI 2;Nota\n${FIRST_IMEI};${SECOND_IMEI};Robo`,
  );

  assert.deepEqual(await readField(administrator, '/blocklist', 'note'), ['Robo', 'Robo']);
});

// 350003000000000 is a rounded IMEI that passes the Luhn check.
const REFUSED_FILES = [
  ['blocklist', 'IMEI;;\n350003000000000;;', 2, 'rounded_number'],
  ['blocklist', 'IMEI;;\n3,50003E+14;;', 2, 'rounded_number'],
  ['blocklist', `IMEI,IMEI2\n${FIRST_IMEI},3.50003E+14`, 2, 'rounded_number'],
  ['blocklist', `IMEI\n490154203237519\nIMEI\n${SECOND_IMEI}`, 2, 'imei_checksum'],
  ['blocklist', `IMEI,IMEI de reemplazo\n${FIRST_IMEI},${SECOND_IMEI}`, 2, 'ambiguous_column'],
  ['blocklist', Buffer.from(`IMEI;Razón\n${FIRST_IMEI};Robo`, 'latin1'), 1, 'invalid_encoding'],
  [
    'models',
    Buffer.from('Código TAC;Marca;Modelo\n35000002;Oppo;A38', 'latin1'),
    1,
    'invalid_encoding',
  ],
  ['blocklist', 'imei\n3.50003E+14', 2, 'rounded_number'],
  ['blocklist', 'IMEI\r\n3,50003E+14', 2, 'rounded_number'],
  ['blocklist', 'Robos\r\n\r\nIMEI;Nota\r\n3,50003E+14;Robado', 4, 'rounded_number'],
  [
    'blocklist',
    'imei,note\r\n490154203237518,"a\r\nb"\r\n\r\n490154203237519,',
    5,
    'imei_checksum',
  ],
  ['blocklist', 'imei,note\n490154203237518,"Robado\n356938035643809,', 2, 'unclosed_quote'],
  [
    'blocklist',
    Buffer.from('IMEI;Nota\n490154203237518;Querétaro', 'latin1'),
    2,
    'invalid_encoding',
  ],
  ['blocklist', '490154203237518', 1, 'missing_header'],
  ['blocklist', `IMEI,\n${FIRST_IMEI},${SECOND_IMEI}`, 2, 'ambiguous_column'],
  ['blocklist', `${FIRST_IMEI}\nIMEI\n${SECOND_IMEI}`, 1, 'row_above_header'],
  ['blocklist', '', 1, 'missing_header'],
  ['blocklist', 'Lista de IMEI\nIMEI\n', 2, 'no_rows'],
  ['blocklist', `IMEI,Motivo,Nota\n${FIRST_IMEI},Robo,Centro`, 1, 'duplicate_column'],
  ['models', 'PK\x03\x04\x14\0\0\0', 1, 'not_csv'],
  ['models', 'tac,model\n35000002,A71', 1, 'missing_column'],
  ['models', 'tac,brand,model\n1234500,Apple,iPhone 4', 2, 'leading_zero_lost'],
  ['models', 'tac,brand,model\n35000002,Lanix,X1, edición', 2, 'too_many_cells'],
  ['models', 'tac,brand,model\n35000002,Oppo,A38\n35000002,Oppo,A58', 3, 'conflicting_tac'],
];

for (const [listName, content, line, reason] of REFUSED_FILES) {
  test(`reports ${reason} on line ${line} of ${JSON.stringify(String(content))}`, async () => {
    const response = await importCsv(await signInToNewCompany(server), listName, content);

    assertError(response, 422, 'invalid_rows');
    assert.deepEqual(
      response.body.errors.map((error) => [error.line, error.reason]),
      [[line, reason]],
    );
  });
}

test('names every error and imports nothing', async () => {
  const administrator = await signInToNewCompany(server);
  const content = `tac,brand,model\n35000001,Oppo,A38\n3500,,A58\n35000003,Oppo,${'x'.repeat(121)}`;

  const { body } = await importCsv(administrator, 'models', content);

  assert.deepEqual(body.errors, [
    { line: 3, reason: 'invalid_tac', column: 'tac', value: '3500' },
    { line: 3, reason: 'missing_value', column: 'brand', value: '' },
    { line: 4, reason: 'too_long', column: 'model', value: 'x'.repeat(60) },
  ]);
  assert.deepEqual(await readList(administrator, '/models'), []);
});

test('lists the first 1,000 errors and counts them all', async () => {
  const { body } = await importCsv(
    await signInToNewCompany(server),
    'blocklist',
    `imei\n${'1\n'.repeat(1500)}`,
  );

  assert.deepEqual([body.errors.length, body.errorCount], [1000, 1500]);
});

test('counts repeated and already listed IMEIs as duplicates, and audits the counts', async () => {
  const administrator = await signInToNewCompany(server);
  const imeis = [1, 2, 3].map((serialNumber) => buildImei(serialNumber));
  await administrator.post('/blocklist', { imei: imeis[0] });

  const { body } = await importCsv(
    administrator,
    'blocklist',
    ['imei', ...imeis, imeis[2]].join('\n'),
  );

  assert.deepEqual(body, { importedCount: 2, duplicateCount: 2 });
  assert.deepEqual((await readLastAuditEvent(administrator)).details, body);
  assert.deepEqual(await readField(administrator, '/blocklist', 'imei'), imeis.toReversed());
});

test('names a TAC that is already listed under another model', async () => {
  const administrator = await signInToNewCompany(server);
  await administrator.post('/models', {
    brand: 'Oppo',
    model: 'A38',
    tacs: ['35000001', '35000002'],
  });
  const content = 'tac,brand,model\n35000001,OPPO,a38\n35000002,Oppo,A58\n35000003,Oppo,A58';

  const { body } = await importCsv(administrator, 'models', content);

  assert.deepEqual(body, {
    importedCount: 1,
    duplicateCount: 2,
    conflictCount: 1,
    conflicts: [{ line: 3, tac: '35000002', brand: 'Oppo', model: 'A38' }],
  });
});

test('imports 20,000 TACs of 200 models', async () => {
  const administrator = await signInToNewCompany(server);
  const rows = Array.from(
    { length: 20_000 },
    (_, index) => `${35_000_000 + index},Lanix,"Ilium, edición ${index % 200}"`,
  );

  await importCsv(administrator, 'models', ['tac,brand,model', ...rows].join('\r\n'));

  const { models } = await readBody(administrator, '/models?limit=200');
  assert.deepEqual(
    models.map(({ tacCount }) => tacCount),
    Array(200).fill(100),
  );
});

test('imports two large files with the same rows in opposite orders concurrently', async () => {
  const administrator = await signInToNewCompany(server);
  const imeis = Array.from({ length: 12_000 }, (_, serialNumber) => buildImei(serialNumber));

  const responses = await Promise.all(
    [imeis, imeis.toReversed()].map((rows) =>
      importCsv(administrator, 'blocklist', ['imei', ...rows].join('\n')),
    ),
  );

  assert.deepEqual(responses.map(({ body }) => body.importedCount).toSorted(), [0, 12_000]);
});

test('refuses more than 500,000 rows', async () => {
  const content = `imei\n${'x\n'.repeat(LIMITS.csvRows + 1)}`;

  const { body } = await importCsv(await signInToNewCompany(server), 'blocklist', content);

  assert.deepEqual(body.errors, [{ line: LIMITS.csvRows + 2, reason: 'too_many_rows' }]);
});

const TEMPLATE_ROWS = {
  models: '35000002,Samsung,Galaxy A71',
  blocklist: '490154203237518,Robado',
};

for (const [listName, row] of Object.entries(TEMPLATE_ROWS)) {
  for (const locale of ['es', 'en']) {
    test(`imports the ${locale} template of the ${listName} once it has a row`, async () => {
      const administrator = await signInToNewCompany(server);
      const template = await readBody(administrator, `/${listName}/template?locale=${locale}`);

      const { body } = await importCsv(administrator, listName, `${template}${row}`);

      assert.equal(body.importedCount, 1);
    });
  }
}
