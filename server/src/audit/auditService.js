import { AUDIT_ACTIONS } from '@tenlo/domain/auditActions';
import { insertAuditEvent } from './auditQueries.js';

/**
 * Records that `actor` did `action`, in the transaction of that change. `actor.userId` is absent
 * when no person caused it. `details` must not hold a person's name or email address.
 */
export function recordAuditEvent(transaction, actor, { details = {}, ...event }) {
  if (!AUDIT_ACTIONS.includes(event.action)) {
    throw new Error(`action must be one of AUDIT_ACTIONS, received ${event.action}`);
  }
  const { companyId, userId } = actor;
  return insertAuditEvent(transaction, { companyId, userId, details, ...event });
}

/** Records an event about data that has no id of its own. Its target is the company. */
export function recordCompanyEvent(transaction, actor, event) {
  return recordAuditEvent(transaction, actor, { targetId: actor.companyId, ...event });
}

/** Records an event whose target is the device `deviceId` itself. */
export function recordDeviceEvent(transaction, actor, event) {
  return recordAuditEvent(transaction, actor, { targetId: event.deviceId, ...event });
}

export function recordCommandEvent(transaction, actor, { action, command, at }) {
  const { id: targetId, deviceId, type } = command;
  return recordAuditEvent(transaction, actor, {
    action,
    targetId,
    deviceId,
    details: { type },
    at,
  });
}
