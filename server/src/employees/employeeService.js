import { ApiError, createNotFoundError } from '@tenlo/domain/errors';
import { preserveLastAdministrator } from '../administrators/preserveLastAdministrator.js';
import { buildPage } from '../http/pagination.js';
import { selectPasskeys } from '../passkeys/passkeyQueries.js';
import { lockUser } from '../users/userQueries.js';
import { findEmployee, selectEmployees } from './employeeQueries.js';

export async function listEmployees({ database, clock }, actor, filter) {
  const rows = await selectEmployees(database, actor.companyId, filter, clock.now());
  const { items, nextCursor } = buildPage(rows, filter.limit, ({ name, id }) => [name, id]);
  return { employees: items, nextCursor };
}

export async function getEmployee({ database, clock }, actor, userId) {
  const employee = await loadEmployee(database, actor.companyId, userId, clock.now());
  return { ...employee, backOfficePasskeys: await selectPasskeys(database, 'back_office', userId) };
}

export async function lockEmployee(transaction, companyId, userId, now) {
  await lockUser(transaction, companyId, userId);
  return loadEmployee(transaction, companyId, userId, now);
}

/**
 * Calls `change(transaction, employee, now)` with the user's row locked, and returns the changed
 * employee. A deletion request is final, so such an account cannot be changed.
 */
export async function changeEmployee(context, actor, userId, change) {
  await context.database.runTransaction((transaction) =>
    preserveLastAdministrator(transaction, actor.companyId, async () => {
      const now = context.clock.now();
      const employee = await lockEmployee(transaction, actor.companyId, userId, now);
      if (employee.status === 'deletion_requested') {
        const message = `Cannot change an employee with status ${employee.status}`;
        throw new ApiError('invalid_transition', message);
      }
      await change(transaction, employee, now);
    }),
  );
  return getEmployee(context, actor, userId);
}

async function loadEmployee(executor, companyId, userId, now) {
  const employee = await findEmployee(executor, companyId, userId, now);
  if (!employee) throw createNotFoundError();
  return employee;
}
