import { ATTENTION_CONDITIONS } from '@tenlo/domain/backOffice';
import { ApiError } from '@tenlo/domain/errors';
import { countRefusedTacs } from '../catalog/refusedTacQueries.js';
import { listCompanyDevices } from '../devices/deviceAdminService.js';
import { countCompanyDevices } from '../devices/deviceCountQueries.js';
import { countFaceApprovals } from '../employees/employeeQueries.js';
import { countUndeliveredInvitations } from '../invitations/invitationAdminQueries.js';
import {
  countDailyEnrollments,
  countDevicesInCondition,
  findCompanyFigures,
} from './overviewQueries.js';

const RECENT_DEVICE_COUNT = 5;
const INVALID_PARAMETER_SQLSTATE = '22023';

export async function getOverview(context, actor, timeZone) {
  const { database, clock } = context;
  const { companyId } = actor;
  const now = clock.now();

  const [statusCounts, attentionCounts, enrollments, { devices }, ...figures] = await Promise.all([
    countCompanyDevices(database, companyId, now),
    getAttentionCounts(database, companyId, now),
    countDailyEnrollments(database, companyId, timeZone, now),
    listCompanyDevices(context, actor, { q: '', limit: RECENT_DEVICE_COUNT }),
    findCompanyFigures(database, companyId, timeZone, now),
    countFaceApprovals(database, companyId, now),
    countUndeliveredInvitations(database, companyId, now),
    countRefusedTacs(database, companyId),
  ]).catch((error) => {
    if (error.code !== INVALID_PARAMETER_SQLSTATE) throw error;
    throw new ApiError('invalid_request', `timeZone: ${timeZone} is unknown`, {
      field: 'timeZone',
    });
  });
  return Object.assign(
    { statusCounts, attentionCounts, enrollments, recentDevices: devices },
    ...figures,
  );
}

async function getAttentionCounts(executor, companyId, now) {
  const pendingEntries = ATTENTION_CONDITIONS.map(async (condition) => [
    condition,
    await countDevicesInCondition(executor, companyId, condition, now),
  ]);
  return Object.fromEntries(await Promise.all(pendingEntries));
}
