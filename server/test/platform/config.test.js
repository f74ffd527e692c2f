import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../src/config/readConfig.js';
import { getConnectionOptions } from '../../src/database/connectionOptions.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/tenlo',
  PUBLIC_URL: 'https://tenlo.example/',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'tenlo@example.com',
  PHOTO_DIRECTORY: '/var/lib/tenlo',
  ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
  TRUSTED_PROXIES: '127.0.0.1, 192.0.2.0/24',
};

test('lists every missing variable in one message', () => {
  const names = [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'PHOTO_DIRECTORY',
    'ENCRYPTION_KEY',
    'TLS_CERT_FILE',
  ];

  assert.throws(
    () => readConfig({}),
    ({ message }) => names.every((name) => message.includes(name)),
  );
});

const INVALID_VARIABLES = [
  ['PUBLIC_URL', 'http://tenlo.example', /PUBLIC_URL must be an https URL/],
  ['PUBLIC_URL', 'tenlo.example', /PUBLIC_URL must be an https URL/],
  ['PUBLIC_URL', 'https://tenlo.example/api', /PUBLIC_URL must have no path/],
  ['ENCRYPTION_KEY', 'c2hvcnQ=', /ENCRYPTION_KEY must be 32 bytes/],
  ['PORT', 'https', /PORT must be an integer/],
  ['TRUSTED_PROXIES', 'true', /TRUSTED_PROXIES must list IP addresses/],
  ['TLS_CERT_FILE', '/missing.pem', /TLS_CERT_FILE cannot read \/missing.pem/],
];

for (const [name, value, expectedMessage] of INVALID_VARIABLES) {
  test(`refuses ${name}=${value}`, () => {
    assert.throws(() => readConfig({ ...VALID_ENVIRONMENT, [name]: value }), expectedMessage);
  });
}

test('accepts the Android app as a passkey origin of the app only', () => {
  const fingerprint = Array(32).fill('FF').join(':');

  const config = readConfig({ ...VALID_ENVIRONMENT, ANDROID_CERT_FINGERPRINTS: fingerprint });

  assert.deepEqual(config.passkeyOrigins, {
    app: ['https://tenlo.example', `android:apk-key-hash:${'_'.repeat(42)}8`],
    back_office: ['https://tenlo.example'],
  });
});

for (const [databaseUrl, expectedSsl] of [
  ['postgres://db.example/tenlo', true],
  ['postgres://127.0.0.1.example/tenlo', true],
  ['postgres://127.0.0.1/tenlo', false],
  ['postgres:///tenlo?host=/run/postgresql', false],
]) {
  test(`turns TLS ${expectedSsl ? 'on' : 'off'} for ${databaseUrl}`, () => {
    assert.equal(getConnectionOptions(databaseUrl).ssl, expectedSsl);
  });
}
