// What the operator's commands do. Their audit events have no `userId`.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@tenlo/domain/errors';
import { LOCALES } from '@tenlo/domain/text';
import { recordAuditEvent } from '../audit/auditService.js';
import { selectCompanies } from '../companies/companyQueries.js';
import { createCompany } from '../companies/companyService.js';
import { applyAccessChanges } from '../employees/employeeAccessService.js';
import { lockEmployee } from '../employees/employeeService.js';
import { selectRoles } from '../roles/roleQueries.js';
import { findUserByEmail, insertUser } from '../users/userQueries.js';
import { issueSetupLink } from './setupLinkService.js';

/** Creates a company, its roles and its first administrator. Returns that person's setup link. */
export function setUpCompany({ database, clock, config }, { name, locale, administrator }) {
  return database.runTransaction(async (transaction) => {
    const now = clock.now();
    const locales = [...new Set([locale, ...LOCALES])];
    const company = await createCompany(transaction, { name, locales }, now);
    const user = await createAdministrator(transaction, company, administrator, now);
    return issueOperatorLink(transaction, config, user, now);
  });
}

/**
 * Makes the account of `email` an active administrator, or creates it with `name` in the company
 * whose id or name is `companyReference`. Returns the setup link.
 */
export function addAdministrator({ database, clock, config }, { email, name, companyReference }) {
  return database.runTransaction(async (transaction) => {
    const now = clock.now();
    const existingUser = await findUserByEmail(transaction, email);
    const company = await resolveCompany(transaction, companyReference ?? existingUser?.companyId);
    const user = existingUser
      ? await recoverAdministrator(transaction, company, existingUser, now)
      : await createAdministrator(transaction, company, { name, email }, now);
    return issueOperatorLink(transaction, config, user, now);
  });
}

/** Without a `reference`, a server with one company resolves to that company. */
async function resolveCompany(executor, reference) {
  const companies = await selectCompanies(executor);
  const matches = companies.filter(({ id, name }) => !reference || [id, name].includes(reference));
  if (matches.length === 1) return matches[0];

  const choices = companies.map(({ id, name }) => `${name} (${id})`).join(', ') || 'none';
  throw new ApiError(
    'not_found',
    `--company must be the id or name of one company, received ${reference ?? 'nothing'}. Companies: ${choices}`,
  );
}

/** The account has no trusted installation, so its first face enrollment needs an approval. */
async function createAdministrator(transaction, company, { name, email }, now) {
  if (!name) throw new ApiError('invalid_request', `--name is required: ${email} has no account`);

  const user = await insertUser(transaction, {
    companyId: company.id,
    authSubject: randomUUID(),
    name,
    email,
    roleId: await findAdminRoleId(transaction, company.id),
    locale: company.locales[0],
    createdAt: now,
  });
  if (!user) throw new ApiError('email_in_use', `${email} already has an account`);

  const event = { action: 'user.created', targetId: user.id, at: now };
  await recordAuditEvent(transaction, { companyId: company.id }, event);
  return user;
}

async function recoverAdministrator(transaction, { id: companyId, name }, user, now) {
  if (user.companyId !== companyId) {
    throw new ApiError('email_in_use', `--email belongs to a company other than ${name}`);
  }
  const employee = await lockEmployee(transaction, companyId, user.id, now);
  if (employee.status === 'deletion_requested') {
    throw new ApiError(
      'invalid_transition',
      `${employee.email} has requested deletion. Add an administrator with another address, who can complete the request.`,
    );
  }

  const changes = { roleId: await findAdminRoleId(transaction, companyId), status: 'active' };
  await applyAccessChanges(transaction, { companyId }, { employee, changes }, now);
  return user;
}

async function findAdminRoleId(executor, companyId) {
  const roles = await selectRoles(executor, companyId);
  return roles.find(({ name }) => name === 'admin').id;
}

function issueOperatorLink(transaction, { publicUrl }, { id: userId, companyId }, now) {
  return issueSetupLink(transaction, { companyId }, { userId, publicUrl }, now);
}
