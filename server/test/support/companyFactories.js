import { DEMO_MODELS } from '@tenlo/dev/demo/demoCompanies.js';
import {
  enrollFace,
  generateEmail,
  giveConsent,
  readEmails,
  signIn,
  validateStore,
} from '@tenlo/dev/testing/accountFactories.js';
import {
  findRole,
  openBackOffice,
  signInToNewCompany,
} from '@tenlo/dev/testing/backOfficeFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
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
  await requireSuccess(enrollFace(employee));
  await validateStore(employee, administrator.store);
  return { ...employee, store: administrator.store };
}

export async function createCompanyWithEmployee(server, employeeFields) {
  const administrator = await createCompany(server);
  return { administrator, employee: await addEmployee(server, administrator, employeeFields) };
}
