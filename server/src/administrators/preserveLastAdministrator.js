import { ApiError } from '@tenlo/domain/errors';
import { acquireAdvisoryLock } from '../database/advisoryLocks.js';
import { countActiveAdministrators } from './administratorQueries.js';

/**
 * Runs `change`, and throws if it removed the company's last active administrator, or the last one
 * who has a passkey to sign in with. The lock stops two administrators from removing each other.
 */
export async function preserveLastAdministrator(transaction, companyId, change) {
  await acquireAdvisoryLock(transaction, `administrators:${companyId}`);
  const before = await countActiveAdministrators(transaction, companyId);
  await change();
  const after = await countActiveAdministrators(transaction, companyId);

  const removedLastAdministrator = before.totalCount > 0 && after.totalCount === 0;
  const removedLastPasskeyHolder = before.passkeyHolderCount > 0 && after.passkeyHolderCount === 0;
  if (removedLastAdministrator || removedLastPasskeyHolder) {
    throw new ApiError('last_administrator', 'No other active administrator can sign in');
  }
}
