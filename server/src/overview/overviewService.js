import { ATTENTION_CONDITIONS } from '@tenlo/domain/backOffice';
import { DEVICE_STATUSES } from '@tenlo/domain/devices';
import { ApiError } from '@tenlo/domain/errors';
import { countRefusedTacs } from '../catalog/refusedTacQueries.js';
import { listCompanyDevices } from '../devices/deviceAdminService.js';
import { countFaceApprovals } from '../employees/employeeQueries.js';
import { countUndeliveredInvitations } from '../invitations/invitationAdminQueries.js';
import {
  countDailyEnrollments,
  countDevicesByStatus,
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
    getStatusCounts(database, companyId, now),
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

async function getStatusCounts(executor, companyId, now) {
  const statusCounts = Object.fromEntries(DEVICE_STATUSES.map((status) => [status, 0]));
  for (const { status, deviceCount } of await countDevicesByStatus(executor, companyId, now)) {
    statusCounts[status] += deviceCount;
  }
  return statusCounts;
}

async function getAttentionCounts(executor, companyId, now) {
  const pendingEntries = ATTENTION_CONDITIONS.map(async (condition) => [
    condition,
    await countDevicesInCondition(executor, companyId, condition, now),
  ]);
  return Object.fromEntries(await Promise.all(pendingEntries));
}
