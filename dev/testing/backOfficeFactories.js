// These factories need a test server, whose `context` they use as the operator's commands do.
// An administrator is an HTTP client for /admin/api with `user`, `company`, `email` and `cookie`.
import {
  addAdministrator,
  setUpCompany,
} from '@tenlo/server/src/administrators/operatorService.js';
import { DEMO_COMPANIES } from '../demo/demoCompanies.js';
import { generateEmail } from './accountFactories.js';
import { createHttpClient, requireSuccess } from './createHttpClient.js';

const ADMINISTRATOR_NAME = 'Ana Ruiz';

export function createBackOfficeClient(server, options) {
  return createHttpClient(`${server.url}/admin/api`, options);
}

/** Creates an administrator of a demo company. Returns `{ url, token, email }`. */
export async function createSetupLink(
  server,
  { companyIndex = 0, name = ADMINISTRATOR_NAME, email = generateEmail() } = {},
) {
  const companyReference = DEMO_COMPANIES[companyIndex].name;
  const { url } = await addAdministrator(server.context, { email, name, companyReference });
  return { url, token: readSetupToken(url), email };
}

export function readSetupToken(url) {
  return new URL(url).hash.slice(1);
}

/** A new administrator of a demo company. `options` are `companyIndex`, `name` and `email`. */
export async function signInAdministrator(server, options) {
  const { email } = await createSetupLink(server, options);
  return openBackOffice(server, email);
}

/** The only administrator of a new company, which has no stores, models or employees. */
export async function signInToNewCompany(server) {
  const administrator = { name: ADMINISTRATOR_NAME, email: generateEmail() };
  await setUpCompany(server.context, { name: 'Celular Sur', locale: 'es', administrator });
  return openBackOffice(server, administrator.email);
}

/** Signs in the existing administrator who has `email`. */
export function openBackOffice(server, email) {
  return adoptSession(server, createHttpClient(server.url).post('/dev/admin-session', { email }));
}

/** The administrator whom `pendingResponse` signs in. */
export async function adoptSession(server, pendingResponse) {
  const { user, company } = await requireSuccess(pendingResponse);
  const { headers } = await pendingResponse;
  const [cookieHeader, name, value] = /^(\w+)=([^;]+)/.exec(headers['set-cookie'][0]);
  const client = createBackOfficeClient(server, { headers: { cookie: cookieHeader } });
  return { ...client, user, company, email: user.email, cookie: { name, value } };
}

export async function findRole(administrator, roleName) {
  const { roles } = await requireSuccess(administrator.get('/roles'));
  return roles.find(({ name }) => name === roleName);
}
