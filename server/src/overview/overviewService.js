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
  findCompanyMetrics,
} from './overviewQueries.js';

const RECENT_DEVICE_COUNT = 5;
const INVALID_PARAMETER_SQLSTATE = '22023';

export async function getOverview(context, actor, timeZone) {
  const { database, clock } = context;
  const { companyId } = actor;
  const now = clock.now();

  const { metrics, recentPage, ...counts } = await resolveProperties({
    metrics: findCompanyMetrics(database, companyId, timeZone, now),
    recentPage: listCompanyDevices(context, actor, { q: '', limit: RECENT_DEVICE_COUNT }),
    statusCounts: countCompanyDevices(database, companyId, now),
    attentionCounts: getAttentionCounts(database, companyId, now),
    enrollments: countDailyEnrollments(database, companyId, timeZone, now),
    faceApprovalCount: countFaceApprovals(database, companyId, now),
    undeliveredInvitationCount: countUndeliveredInvitations(database, companyId, now),
    refusedTacCount: countRefusedTacs(database, companyId),
  }).catch((error) => {
    if (error.code !== INVALID_PARAMETER_SQLSTATE) throw error;
    const message = `timeZone: ${timeZone} is unknown`;
    throw new ApiError('invalid_request', message, { field: 'timeZone' });
  });
  return { ...metrics, ...counts, recentDevices: recentPage.devices };
}

function getAttentionCounts(executor, companyId, now) {
  const pendingCounts = {};
  for (const condition of ATTENTION_CONDITIONS) {
    pendingCounts[condition] = countDevicesInCondition(executor, companyId, condition, now);
  }
  return resolveProperties(pendingCounts);
}

/** `Promise.all` for the values of an object. */
async function resolveProperties(promisesByName) {
  const names = Object.keys(promisesByName);
  const values = await Promise.all(Object.values(promisesByName));
  return Object.fromEntries(names.map((name, index) => [name, values[index]]));
}
