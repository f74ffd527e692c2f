import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveLanguageTag } from '../src/localization/resolveLanguageTag.js';

test("follows the browser's first supported language", () => {
  assert.equal(resolveLanguageTag('system', ['pt-BR', 'en-GB', 'es-MX']), 'en-GB');
});

test('uses Latin American Spanish when the browser has no supported language', () => {
  assert.equal(resolveLanguageTag('system', ['pt-BR']), 'es-419');
});

test("keeps the browser's region for a chosen language", () => {
  assert.equal(resolveLanguageTag('es', ['en-US', 'es-CO']), 'es-CO');
});

test('uses a chosen language that the browser does not list', () => {
  assert.equal(resolveLanguageTag('en', ['es-MX']), 'en-US');
});
