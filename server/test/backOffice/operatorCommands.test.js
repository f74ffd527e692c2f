import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { createTemporaryDatabase } from '@tenlo/dev/server/databases.js';
import { createAccount, generateEmail, signIn } from '@tenlo/dev/testing/accountFactories.js';
import {
  adoptSession,
  createSetupLink,
  findRole,
  readSetupToken,
  signInAdministrator,
  signInToNewCompany,
} from '@tenlo/dev/testing/backOfficeFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { readField, updateEmployee } from '../support/backOfficeRequests.js';
import { completeSetup } from '../support/passkeyFactories.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

const PUBLIC_URL = 'https://tenlo.example.com';

function runCommand(commandName, options, env = { DATABASE_URL: server.databaseUrl, PUBLIC_URL }) {
  const scriptPath = path.join(import.meta.dirname, `../../src/cli/${commandName}.js`);
  const optionArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [scriptPath, ...optionArguments],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, lastLine: stdout.trim().split('\n').at(-1), stderr }),
    );
  });
}

function buildCompanyOptions(options) {
  return {
    name: 'Teléfonos Sol',
    'admin-name': 'Ana Ruiz',
    'admin-email': generateEmail(),
    ...options,
  };
}

function openSetupLink(url) {
  return adoptSession(server, completeSetup(server, readSetupToken(url)));
}

test('migrates an empty database and prints a setup link', async (t) => {
  const database = await createTemporaryDatabase();
  t.after(() => database.drop());

  const { lastLine } = await runCommand('createCompany', buildCompanyOptions(), {
    DATABASE_URL: database.url,
    PUBLIC_URL,
  });

  assert.match(lastLine, /^https:\/\/tenlo\.example\.com\/admin\/setup#[\w-]{43}$/);
});

test('creates a company with three roles and its first administrator', async () => {
  const { lastLine } = await runCommand('createCompany', buildCompanyOptions({ locale: 'en' }));

  const administrator = await openSetupLink(lastLine);
  assert.equal(administrator.company.name, 'Teléfonos Sol');
  assert.deepEqual(administrator.company.locales, ['en', 'es']);
  assert.deepEqual(await readField(administrator, '/roles', 'name'), [
    'associate',
    'supervisor',
    'admin',
  ]);
});

test('creates no company when the address already has an account', async () => {
  const { email } = await createSetupLink(server);
  const options = buildCompanyOptions({ name: 'Duplicada', 'admin-email': email });

  const { exitCode, stderr } = await runCommand('createCompany', options);

  assert.deepEqual([exitCode, stderr], [1, `${email} already has an account\n`]);
  assert.equal(
    await server.context.database.execute("SELECT FROM companies WHERE name = 'Duplicada'"),
    0,
  );
});

test('names every missing or invalid option', async () => {
  const { stderr } = await runCommand('createCompany', { name: 'Sol', 'admin-email': 'ana' });

  assert.match(
    stderr,
    /--admin-name: is required\n--admin-email: must be an email address\nUsage:/,
  );
});

test('names only the two variables that it needs', async () => {
  const { stderr } = await runCommand('createCompany', buildCompanyOptions(), {
    DATABASE_URL: '',
    PUBLIC_URL: '',
  });

  assert.equal(
    stderr,
    'Invalid configuration:\n  - DATABASE_URL is required\n  - PUBLIC_URL is required\n',
  );
});

test('lists the companies when a new administrator could belong to several', async () => {
  const { stderr } = await runCommand('addAdministrator', { email: generateEmail(), name: 'Beto' });

  assert.match(stderr, /--company must be .*Móvil Norte/);
});

test('recovers an administrator who was disabled and demoted', async () => {
  const owner = await signInAdministrator(server);
  const { id: roleId } = await findRole(owner, 'associate');
  await requireSuccess(
    updateEmployee(await signInAdministrator(server), owner, { roleId, status: 'disabled' }),
  );

  const { lastLine } = await runCommand('addAdministrator', { email: owner.email });

  assert.equal((await openSetupLink(lastLine)).user.id, owner.user.id);
});

test("refuses to promote another company's employee", async () => {
  const { email } = await createAccount(server, 'associate', { companyIndex: 1 });

  const { stderr } = await runCommand('addAdministrator', { email, company: 'Móvil Norte' });

  assert.match(stderr, /belongs to a company other than Móvil Norte/);
});

test('does not undo a deletion request', async () => {
  const employee = await createAccount(server, 'admin');
  await requireSuccess(employee.post('/me/deletion'));

  const { stderr } = await runCommand('addAdministrator', { email: employee.email });

  assert.match(stderr, /has requested deletion/);
});

test('recovers a company whose last administrator requested deletion', async () => {
  const { email, company } = await signInToNewCompany(server);
  await requireSuccess((await signIn(server, { email })).post('/me/deletion'));

  const { lastLine } = await runCommand('addAdministrator', {
    email: generateEmail(),
    name: 'Beto',
    company: company.id,
  });

  assert.deepEqual(await readField(await openSetupLink(lastLine), '/deletion-requests', 'email'), [
    email,
  ]);
});
