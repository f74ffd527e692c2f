import { createAccount, inviteEmployee } from '@tenlo/dev/testing/accountFactories.js';
import { findSeriousViolations } from '../../support/accessibility.js';
import {
  enterEmailCode,
  getHeading,
  pressButton,
  signInByEmail,
  startAccountCreation,
  submitConsent,
  validatePresence,
} from '../../support/accountSteps.js';
import { expect, test } from '../../support/appTest.js';

test('acceptance check 1: an invitation creates a user with its role and face consent', async ({
  page,
  server,
}) => {
  const { email, invitationCode } = await inviteEmployee(server, 'supervisor');
  await startAccountCreation(page, invitationCode);
  await pressButton(page, 'Email me a code');
  await enterEmailCode(page, server, email);

  await submitConsent(page, { faceConsent: true });

  await expect(getHeading(page, 'Set up your face')).toBeVisible();
  const { database } = server.context;
  const { roleId } = await database.queryRow('SELECT role_id FROM invitations');
  const user = await database.queryRow('SELECT email, role_id, face_consent FROM users');
  expect(user).toEqual({ email, roleId, faceConsent: true });
});

test('acceptance check 2: declining face use blocks sign-in and explains why', async ({
  page,
  server,
  openApp,
}) => {
  const employee = await createAccount(server, 'associate');
  await openApp(employee);

  await submitConsent(page, { faceConsent: false });

  await expect(getHeading(page, 'You cannot sign in without face verification')).toBeVisible();
  expect((await employee.get('/stores')).body.reason).toBe('consent_required');
});

test('a new employee enrolls their face, validates a store and reaches Inventory', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createAccount(server, 'associate'));

  await submitConsent(page, { faceConsent: true });
  await pressButton(page, 'Start');
  await validatePresence(page);

  await expect(getHeading(page, 'Inventory')).toBeVisible();
});

test('an unfinished sign-up continued on another phone waits for approval', async ({
  page,
  server,
}) => {
  const { email } = await createAccount(server, 'associate');
  await page.goto('/');
  await signInByEmail(page, server, email);

  await submitConsent(page, { faceConsent: true });

  await expect(getHeading(page, 'Waiting for approval')).toBeVisible();
});

test('the consent screen has no serious accessibility finding', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createAccount(server, 'associate'));
  await getHeading(page, 'Your data, your choice').waitFor();

  expect(await findSeriousViolations(page)).toEqual([]);
});
