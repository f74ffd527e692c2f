import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { computeCheckDigit, formatImei, isValidImei, parseImei } from '../src/imei.js';

const IMEI = '490154203237518';
const SECOND_IMEI = '490154203237526';
const PROPERTY_OPTIONS = { seed: 15, numRuns: 2000 };

const ACCEPTED_INPUTS = [
  IMEI,
  '49-015420-323751-8',
  '49 015420 323751 8',
  '490154/20/323751/8',
  '49\u2011015420\u2011323751\u20118',
  '49\u00a0015420\u00a0323751\u00a08',
  `\u202a${IMEI}\u202c\n`,
  `IMEI: ${IMEI}`,
  `IMEI1:${IMEI}`,
  `IMEI 1 ${IMEI}`,
  `IMEI (ranura 1)\n${IMEI}`,
  `${IMEI} / 01`,
  `IMEI: ${IMEI} / 01`,
  '49-015420-323751-8 / 01',
  `]C1${IMEI}`,
  `IMEI1:${IMEI};IMEI2:${SECOND_IMEI};SN:R58M123456X`,
  `SN:R58M123456X\nIMEI2:${SECOND_IMEI}\nIMEI1:${IMEI}`,
  `<IMEI2>${SECOND_IMEI}</IMEI2><IMEI1>${IMEI}</IMEI1>`,
  `{"imei1":"${IMEI}","imei2":"${SECOND_IMEI}"}`,
  `${IMEI} ${SECOND_IMEI} R58M123456X`,
];

for (const input of ACCEPTED_INPUTS) {
  test(`reads the IMEI from ${JSON.stringify(input)}`, () => {
    assert.deepEqual(parseImei(input), { imei: IMEI });
  });
}

const REJECTED_INPUTS = [
  ['blank input', '  ', 'empty'],
  ['a wrong check digit', '490154203237519', 'checksum'],
  ['16 digits', `${IMEI}0`, 'sixteen_digits'],
  ['16 digits with a separator before the last', `${IMEI} 0`, 'sixteen_digits'],
  ['16 labelled digits', `IMEI: ${IMEI}0`, 'sixteen_digits'],
  ['an EAN-13', '8806095301234', 'too_short'],
  ['a serial number', 'R58M123456X', 'not_imei'],
  ['an EID that starts with a valid IMEI', `${IMEI}${'0'.repeat(17)}`, 'too_long'],
  ['only the second IMEI', `IMEI2: ${SECOND_IMEI}`, 'second_imei'],
];

for (const [description, input, error] of REJECTED_INPUTS) {
  test(`rejects ${description} as ${error}`, () => {
    assert.deepEqual(parseImei(input), { error });
  });
}

test('groups a partial IMEI', () => {
  assert.equal(formatImei('4901542032'), '49 015420 32');
});

test('parses every formatted IMEI back to itself', () => {
  const imeis = fc.stringMatching(/^\d{14}$/).map((body) => body + computeCheckDigit(body));

  fc.assert(
    fc.property(imeis, (imei) => assert.deepEqual(parseImei(formatImei(imei)), { imei })),
    PROPERTY_OPTIONS,
  );
});

test('never extracts an IMEI from a longer number', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{16,40}$/), (digits) => {
      assert.equal(parseImei(digits).imei, undefined);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns a valid IMEI or an error for any text', () => {
  const fragments = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^\d{1,17}$/),
    fc.constantFrom('IMEI', 'IMEI1', 'IMEI2:', ']C1', '/', ' ', IMEI),
  );

  fc.assert(
    fc.property(fc.array(fragments), (parts) => {
      const { imei, error } = parseImei(parts.join(''));
      assert.ok(error ?? isValidImei(imei));
    }),
    PROPERTY_OPTIONS,
  );
});
