import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countCharacters, getInitials, isValidEmail } from '../src/text.js';

test('counts an emoji as one character', () => {
  assert.equal(countCharacters('📱'), 1);
});

test('counts a letter with a combining accent as one character', () => {
  assert.equal(countCharacters(' n\u0303 '), 1);
});

test('accepts an email address with upper case and surrounding spaces', () => {
  assert.equal(isValidEmail(' Lucia+Tienda@Example.com '), true);
});

test('rejects a list of email addresses', () => {
  assert.equal(isValidEmail('a@example.com,b@example.com'), false);
});

test('takes initials from the first two parts of a name', () => {
  assert.equal(getInitials('ángel  ruiz peña'), 'ÁR');
});
