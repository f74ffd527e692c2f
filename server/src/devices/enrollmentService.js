import { assertStoreAccess } from '@tenlo/domain/access';
import {
  assertAbandonable,
  assertSameDraft,
  createIneligibleError,
  decideEligibility,
} from '@tenlo/domain/devices';
import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { getTac } from '@tenlo/domain/imei';
import { assertPermission } from '@tenlo/domain/permissions';
import { recordDeviceEvent } from '../audit/auditService.js';
import { upsertRefusedTac } from '../catalog/catalogQueries.js';
import { acquireAdvisoryLock } from '../database/advisoryLocks.js';
import { deleteRejectedPhotos } from '../photos/photoService.js';
import { updateDeviceStatus } from './deviceQueries.js';
import { changeDevice, loadDevice } from './deviceService.js';
import {
  findDeviceByDraft,
  findEligibilityInputs,
  insertDevice,
  rejectOverdueConflicts,
} from './enrollmentQueries.js';

export async function checkEligibility({ database, clock }, actor, imei) {
  assertPermission(actor, 'enroll');
  return evaluateEligibility(database, actor, imei, clock.now());
}

/** Creates an `enrolling` device, or returns the one that `draft.draftId` has already created. */
export async function startEnrollment({ database, clock }, actor, draft) {
  assertPermission(actor, 'enroll');
  assertStoreAccess(actor, draft.storeId);

  const outcome = await database.runTransaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, `draft:${draft.draftId}`);
    await acquireAdvisoryLock(transaction, `imei:${draft.imei}`);
    const now = clock.now();
    await rejectOverdueConflicts(transaction, actor, draft, now);

    const existing = await findDeviceByDraft(transaction, actor, draft.draftId);
    if (existing) {
      assertSameDraft(existing, draft);
      return { device: await loadDevice(transaction, actor, existing.id, now), isCreated: false };
    }

    const { reason, brand, model } = await evaluateEligibility(transaction, actor, draft.imei, now);
    // Returned, not thrown, so that the record of a refused TAC commits.
    if (reason) return { reason };
    const device = await createDevice(transaction, actor, { ...draft, brand, model }, now);
    return { device, isCreated: true };
  });

  if (outcome.reason) throw createIneligibleError(draft.imei, outcome.reason);
  return outcome;
}

export async function abandonEnrollment(context, actor, deviceId) {
  await changeDevice(context, actor, deviceId, async (transaction, device, now) => {
    assertPermission(actor, 'enroll');
    assertAbandonable(device);
    if (device.status === 'rejected') return;

    await updateDeviceStatus(transaction, device, 'rejected', now);
    await recordDeviceEvent(transaction, actor, { action: 'device.abandoned', deviceId, at: now });
  });
  await deleteRejectedPhotos(context, deviceId);
}

async function evaluateEligibility(executor, actor, imei, now) {
  const eligibility = decideEligibility(
    await findEligibilityInputs(executor, actor.companyId, imei, now),
  );
  if (eligibility.reason === 'unknown_model') {
    const attempt = { tac: getTac(imei), storeId: actor.storeSession.storeId };
    await upsertRefusedTac(executor, actor.companyId, attempt, now);
  }
  return eligibility;
}

async function createDevice(transaction, actor, fields, now) {
  const { id: deviceId } = await insertDevice(transaction, actor, {
    ...fields,
    enrolledAt: now,
    enrollmentExpiresAt: getExpiry(now, LIFETIMES_MS.enrollment),
  });
  await recordDeviceEvent(transaction, actor, { action: 'device.created', deviceId, at: now });
  return loadDevice(transaction, actor, deviceId, now);
}
