import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { createHttpClient, requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { startProductionServer } from '@tenlo/dev/testing/startProductionServer.js';
import { expect, test as backOfficeTest } from '../../support/backOffice/backOfficeTest.js';
import {
  clickButton,
  createPasskey,
  fillFields,
  getRow,
  importCsv,
  signOut,
  submitDialog,
} from '../../support/backOffice/steps.js';
import { REPOSITORY_DIRECTORY } from '../../support/paths.js';
import { addVirtualAuthenticator } from '../../support/virtualAuthenticator.js';

const EMPLOYEE_EMAIL = 'mateo@example.com';

const test = backOfficeTest.extend({
  // The test deployment's certificate is self-signed.
  ignoreHTTPSErrors: true,

  server: async ({ timezoneId }, provide) => {
    const server = await startProductionServer({ TZ: timezoneId });
    await provide(server);
    await server.close();
  },
});

/** Runs the operator's command, and returns the setup link that it prints. */
async function createCompany({ environment }) {
  const options = [
    '--name',
    'Celular Sur',
    '--admin-name',
    'Ana Ruiz',
    '--admin-email',
    'ana@example.com',
  ];
  const { stdout } = await promisify(execFile)('npm', ['run', 'company:create', '--', ...options], {
    cwd: REPOSITORY_DIRECTORY,
    env: environment,
  });
  return stdout.trim().split('\n').at(-1);
}

async function readEmailedCode({ emails }, codePattern) {
  await expect.poll(() => emails[0]?.text ?? '').toMatch(codePattern);
  return codePattern.exec(emails[0].text)[0];
}

/** Sends the app's requests from the invitation to the consent, and returns the resulting Access. */
async function acceptInvitation(server) {
  const { url, httpsAgent } = server;
  const client = createHttpClient(url, { httpsAgent });
  const invitation = {
    email: EMPLOYEE_EMAIL,
    invitationCode: await readEmailedCode(server, /^\w{4}-\w{4}$/m),
  };

  await requireSuccess(client.post('/auth/otp/request', invitation));
  const code = await readEmailedCode(server, /^\d{6}$/m);
  const { token } = await requireSuccess(
    client.post('/auth/otp/verify', {
      ...invitation,
      code,
      name: 'Mateo Ruiz',
      installationId: randomUUID(),
    }),
  );

  const employee = createHttpClient(url, { httpsAgent, token });
  return requireSuccess(employee.post('/consents', { dataConsent: true, faceConsent: true }));
}

test('an empty production deployment brings its first employee to face enrollment', async ({
  page,
  server,
  dialog,
}) => {
  test.slow();
  await addVirtualAuthenticator(page);

  await test.step('create the company and sign in', async () => {
    await createPasskey(page, await createCompany(server));
    await signOut(page);
    await clickButton(page, 'Sign in with a passkey');
    await expect(page.getByText('0 of 3 done')).toBeVisible();
  });

  await test.step('add a store', async () => {
    await clickButton(page, 'Add store');
    await fillFields(dialog, { Name: 'Plaza Centro', Coordinates: '19.4326, -99.1332' });
    await submitDialog(dialog, 'Add store');
    await expect(page.getByText('1 of 3 done')).toBeVisible();
  });

  await test.step('import models and a blocklist', async () => {
    await page.getByRole('link', { name: 'Add models' }).click();
    await importCsv(page, ['\uFEFFTAC;Marca;Modelo', '35915694;Samsung;Galaxy A15']);
    await expect(getRow(page, 'Galaxy A15')).toContainText('35915694');

    await page.getByRole('link', { name: 'Blocklist' }).click();
    await importCsv(page, ['imei,note', '490154203237518,Reported stolen']);
    await expect(getRow(page, '49 015420 323751 8')).toContainText('Reported stolen');
  });

  await test.step('invite an employee', async () => {
    await page.getByRole('link', { name: 'Overview' }).click();
    await clickButton(page, 'Send invitation');
    await fillFields(dialog, { Email: EMPLOYEE_EMAIL });
    await dialog.getByRole('checkbox', { name: 'Plaza Centro' }).check();
    await submitDialog(dialog, 'Send invitation');
    await expect(page.getByText('Get your company ready')).toBeHidden();
  });

  const access = await acceptInvitation(server);

  expect(server.url).toMatch(/^https:/);
  expect(access).toMatchObject({
    accessStage: 'face_enrollment',
    company: { name: 'Celular Sur' },
    user: { email: EMPLOYEE_EMAIL, roleName: 'associate' },
  });
});
