import {
  createAccount,
  createConsentedAccount,
  createEnrolledAccount,
  signIn,
  signInAs,
} from '@tenlo/dev/testing/accountFactories.js';
import { findRole, signInAdministrator } from '@tenlo/dev/testing/backOfficeFactories.js';
import { createHttpClient, requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { connectPhone } from '@tenlo/dev/testing/deviceFactories.js';
import { createCookieClient } from '../support/createCookieClient.js';

const ALLOWED = null;
const READY = { signed_in: ALLOWED, face_checked: ALLOWED, store_validated: ALLOWED };

const buildStageReasons = (reason) => ({
  signed_in: ALLOWED,
  face_checked: reason,
  store_validated: reason,
});

/**
 * Returns `[description, client, reasonsByAccess]` for every kind of caller. `reasonsByAccess` has
 * the error that each access level gives, or null when it passes; the default is `unauthenticated`.
 */
export async function createCallers(server, { employee, administrator, device }) {
  const consentedEmployee = await createConsentedAccount(server, 'admin');
  const { deviceToken } = await connectPhone(server, employee, device);
  const supervisor = await signInAs(server, 'supervisor');
  const supervisorRole = await findRole(administrator, 'supervisor');

  async function changeAccount(account, changes) {
    await requireSuccess(administrator.patch(`/employees/${account.user.id}`, changes));
    return account;
  }

  const disabledEmployee = await changeAccount(await signInAs(server, 'admin'), {
    status: 'disabled',
  });
  const disabledAdministrator = await changeAccount(await signInAdministrator(server), {
    status: 'disabled',
  });
  const demotedAdministrator = await changeAccount(await signInAdministrator(server), {
    roleId: supervisorRole.id,
  });
  const createBearerClient = (token) => createHttpClient(server.url, { token });

  return [
    ['no credential', createBearerClient(undefined), {}],
    ['an unknown token', createBearerClient('unknown'), {}],
    [
      'the consent stage',
      await createAccount(server, 'admin'),
      buildStageReasons('consent_required'),
    ],
    ['the face_enrollment stage', consentedEmployee, buildStageReasons('face_check_required')],
    [
      'the face_approval stage',
      await signIn(server, { email: consentedEmployee.email }),
      buildStageReasons('face_approval_required'),
    ],
    [
      'the face_check stage',
      await signIn(server, employee),
      buildStageReasons('face_check_required'),
    ],
    [
      'the store_selection stage',
      await createEnrolledAccount(server, 'admin'),
      { ...READY, store_validated: 'store_session_required' },
    ],
    ['an associate', await signInAs(server, 'associate'), READY],
    ['a supervisor', supervisor, READY],
    ["an administrator's app token", employee, READY],
    ['a disabled employee', disabledEmployee, {}],
    ['a device token', createBearerClient(deviceToken), { agent: ALLOWED }],
    [
      'a back-office cookie',
      createCookieClient(server, administrator.cookie.value),
      { administrator: ALLOWED },
    ],
    ['a back-office token as a bearer token', createBearerClient(administrator.cookie.value), {}],
    ['an app token as a cookie', createCookieClient(server, employee.token), {}],
    [
      "a disabled administrator's cookie",
      createCookieClient(server, disabledAdministrator.cookie.value),
      {},
    ],
    [
      "a demoted administrator's cookie",
      createCookieClient(server, demotedAdministrator.cookie.value),
      {},
    ],
  ];
}
