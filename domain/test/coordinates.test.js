import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCoordinates, parseCoordinates } from '../src/coordinates.js';

const ZOCALO = { lat: 19.4326, lng: -99.1332 };

const EQUIVALENT_INPUTS = [
  '19.4326, -99.1332',
  ' 19.4326,-99.1332\n',
  '19.4326\t-99.1332',
  '(19.4326, −99.1332)',
  '19,4326, -99,1332',
  '19,4326; -99,1332',
  'Lat: 19.4326 Long: -99.1332',
  'Latitud: 19,4326, Longitud: -99,1332',
  '19.4326° N, 99.1332° W',
  '19,4326° N, 99,1332° O',
  `19°25'57.36"N 99°07'59.52"W`,
  '19°25′57.36″N 99°07′59.52″O',
  'https://maps.example.com/@19.4326,-99.1332,17z',
  'https://maps.example.com/place/Centro/@19.5,-99.2,17z/data=!3d19.4326!4d-99.1332',
  'https://maps.example.com/?ll=19.4326%2C-99.1332',
  'geo:19.4326,-99.1332',
];

for (const input of EQUIVALENT_INPUTS) {
  test(`reads ${JSON.stringify(input)}`, () => {
    assert.deepEqual(parseCoordinates(input), ZOCALO);
  });
}

const REFUSED_INPUTS = [
  [' ', 'empty'],
  ['19.4326', 'not_coordinates'],
  ['19,43', 'not_coordinates'],
  ['Av. Juárez 19, 99', 'not_coordinates'],
  ['99.1332° W, 19.4326° N', 'not_coordinates'],
  ['https://maps.example.com/AbC123', 'not_coordinates'],
  ['-99.1332, 19.4326', 'out_of_range'],
];

for (const [input, error] of REFUSED_INPUTS) {
  test(`refuses "${input}" as ${error}`, () => {
    assert.deepEqual(parseCoordinates(input), { error });
  });
}

for (const coordinates of [ZOCALO, { lat: 19, lng: -0.0000001 }]) {
  test(`reads back its own format of ${JSON.stringify(coordinates)}`, () => {
    assert.deepEqual(parseCoordinates(formatCoordinates(coordinates)), coordinates);
  });
}
