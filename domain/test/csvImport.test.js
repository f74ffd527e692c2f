import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseImeiCell, parseTac } from '../src/csvImport.js';

for (const text of [
  '35000002',
  ' 35-000002 ',
  '="35000002"',
  "'35000002",
  '35.000.002',
  '35,000,002.00',
]) {
  test(`reads the TAC ${text}`, () => {
    assert.deepEqual(parseTac(text), { tac: '35000002' });
  });
}

for (const [text, error] of [
  ['3500000', 'invalid_tac'],
  ['490154203237518', 'invalid_tac'],
  ['3500000.2', 'invalid_tac'],
  ['3.5E+07', 'rounded_number'],
  ['1234500', 'leading_zero_lost'],
]) {
  test(`refuses the TAC ${text} as ${error}`, () => {
    assert.deepEqual(parseTac(text), { error });
  });
}

for (const text of [
  '49-015420-323751-8',
  '="490154203237518"',
  '490154203237518,00',
  'IMEI: 490154203237518',
  '490154203237518 / 01',
]) {
  test(`reads the IMEI ${text}`, () => {
    assert.deepEqual(parseImeiCell(text), { imei: '490154203237518' });
  });
}

for (const [text, error] of [
  ['3.50003E+14', 'rounded_number'],
  ['3,50003E+14', 'rounded_number'],
  ['350003000000000', 'rounded_number'],
  ['350003000000000;;', 'rounded_number'],
  ['IMEI: 350003000000000', 'rounded_number'],
  ['12345001234563', 'leading_zero_lost'],
  ['490154203237519', 'imei_checksum'],
  ['4901542032375181', 'invalid_imei'],
  ['490154203237518 / 356938035643809', 'invalid_imei'],
]) {
  test(`refuses the IMEI ${text} as ${error}`, () => {
    assert.deepEqual(parseImeiCell(text), { error });
  });
}
