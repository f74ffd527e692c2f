import { DEMO_MODELS } from '@tenlo/dev/demo/demoCompanies.js';
import {
  generateEmail,
  giveConsent,
  readEmails,
  signIn,
  validateStore,
} from '@tenlo/dev/testing/accountFactories.js';
import {
  createBackOfficeClient,
  findRole,
  openBackOffice,
  readSetupToken,
  signInToNewCompany,
} from '@tenlo/dev/testing/backOfficeFactories.js';
import { createAuthenticator } from '@tenlo/dev/testing/createAuthenticator.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { SAMPLE_FRAMES } from '@tenlo/dev/testing/sampleJpeg.js';
import { parse } from 'csv-parse/sync';
import { addAdministrator } from '../../src/administrators/operatorService.js';

export const STORE_FIELDS = {
  name: 'Centro',
  supportPhone: '+52 55 5555 0101',
  lat: 19.4326,
  lng: -99.1332,
  radiusM: 150,
};

export function addStore(administrator, fields) {
  return requireSuccess(administrator.post('/stores', { ...STORE_FIELDS, ...fields }));
}

/** The administrator of a new company that has one `store` and one model. */
export async function createCompany(server) {
  const administrator = await signInToNewCompany(server);
  const { tac, brand, model } = DEMO_MODELS[0];
  await requireSuccess(administrator.post('/models', { brand, model, tacs: [tac] }));
  return { ...administrator, store: await addStore(administrator) };
}

export async function addSecondAdministrator(server, { company }) {
  const email = generateEmail();
  await addAdministrator(server.context, {
    email,
    name: 'Beto Salas',
    companyReference: company.id,
  });
  return openBackOffice(server, email);
}

export async function sendInvitation(administrator, { roleName = 'supervisor', ...fields } = {}) {
  const role = await findRole(administrator, roleName);
  const storeIds = [administrator.store.id];
  return administrator.post('/invitations', {
    email: generateEmail(),
    roleId: role.id,
    storeIds,
    locale: 'es',
    ...fields,
  });
}

export async function readInvitationCode(server, email) {
  const emails = await readEmails(server, email);
  return emails.map(({ text }) => /\/invite\/(\w+)/.exec(text)?.[1]).find(Boolean);
}

/** An employee of the administrator's company, at the `ready` stage in the company's store. */
export async function addEmployee(
  server,
  administrator,
  { name = 'Lucía Ortega', ...fields } = {},
) {
  const { email } = await requireSuccess(sendInvitation(administrator, fields));
  const invitationCode = await readInvitationCode(server, email);
  const employee = await signIn(server, { email, invitationCode, name });
  await giveConsent(employee);
  await requireSuccess(employee.post('/face/enroll', { frames: SAMPLE_FRAMES }));
  await validateStore(employee, administrator.store);
  return { ...employee, store: administrator.store };
}

export async function createCompanyWithEmployee(server, employeeFields) {
  const administrator = await createCompany(server);
  return { administrator, employee: await addEmployee(server, administrator, employeeFields) };
}

export function updateEmployee(administrator, { user }, changes) {
  return administrator.patch(`/employees/${user.id}`, changes);
}

export async function requestSetupToken(administrator, { user }) {
  const { url } = await requireSuccess(administrator.post(`/employees/${user.id}/setup-link`));
  return readSetupToken(url);
}

/** The body of `POST /setup`. */
export async function buildRegistration(
  server,
  token,
  authenticator = createAuthenticator(server.url),
) {
  const { challengeId, options } = await requireSuccess(
    createBackOfficeClient(server).post('/setup/options', { token }),
  );
  return { token, challengeId, credential: authenticator.createCredential(options) };
}

export async function completeSetup(server, token, authenticator) {
  return createBackOfficeClient(server).post(
    '/setup',
    await buildRegistration(server, token, authenticator),
  );
}

/** Returns the authenticator that holds the administrator's new back-office passkey. */
export async function addPasskey(server, administrator) {
  const authenticator = createAuthenticator(server.url);
  const token = await requestSetupToken(administrator, administrator);
  await requireSuccess(completeSetup(server, token, authenticator));
  return authenticator;
}

export function importCsv(administrator, listName, content) {
  return administrator.post(`/${listName}/import`, Buffer.from(content), {
    'content-type': 'text/csv',
  });
}

export function readBody(client, path) {
  return requireSuccess(client.get(path));
}

/** Every item of a list, read two at a time so that each call also covers the list's cursor. */
export async function readList(administrator, path, filter) {
  const items = [];
  const query = new URLSearchParams({ ...filter, limit: 2 });
  for (;;) {
    const { nextCursor, ...page } = await readBody(administrator, `${path}?${query}`);
    items.push(...Object.values(page)[0]);
    if (!nextCursor) return items;
    query.set('cursor', nextCursor);
  }
}

export async function readField(administrator, path, field, filter) {
  return (await readList(administrator, path, filter)).map((item) => item[field]);
}

export async function readExport(administrator, path, options) {
  return parse(await readBody(administrator, path), { bom: true, columns: true, ...options });
}

export async function readLastAuditEvent(administrator) {
  const { auditEvents } = await readBody(administrator, '/audit-events?limit=1');
  const [{ action, userName, details }] = auditEvents;
  return { action, userName, details };
}
