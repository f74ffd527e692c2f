import { DEFAULT_ROLE_PERMISSIONS } from '@tenlo/domain/permissions';
import { recordAuditEvent } from '../audit/auditService.js';
import { insertCompany, insertRole } from './companyQueries.js';

/** Creates a company with its three roles. */
export async function createCompany(transaction, { name, locales }, now) {
  const company = await insertCompany(transaction, { name, locales }, now);
  for (const [roleName, permissions] of Object.entries(DEFAULT_ROLE_PERMISSIONS)) {
    await insertRole(transaction, company.id, { name: roleName, permissions });
  }
  const event = { action: 'company.created', targetId: company.id, at: now };
  await recordAuditEvent(transaction, { companyId: company.id }, event);
  return company;
}
