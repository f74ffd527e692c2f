import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import { recordAuditEvent } from '../audit/auditService.js';
import { deleteUserTokens } from '../auth/tokenQueries.js';
import {
  clearFaceApproval,
  deleteFaceTemplate,
  updateFaceApproval,
  updateTrustedInstallation,
} from '../face/faceQueries.js';
import { changeEmployee } from './employeeService.js';

/**
 * Lets the waiting installation enroll a face once. When several are waiting, one may belong to
 * someone who reads the employee's email, so the administrator has to sign them out by `resetFace`.
 */
export function approveFaceEnrollment(context, actor, userId) {
  return changeEmployee(context, actor, userId, async (transaction, employee, now) => {
    if (employee.faceStatus === 'enrolled') {
      throw new ApiError('face_already_enrolled', 'Cannot approve with faceStatus enrolled');
    }
    const { waitingInstallationCount, waitingInstallationHashes } = employee;
    if (waitingInstallationCount !== 1) {
      const message = `waitingInstallationCount must be 1, but is ${waitingInstallationCount}`;
      throw new ApiError('invalid_transition', message, { waitingInstallationCount });
    }

    await updateFaceApproval(transaction, employee, {
      installationHash: waitingInstallationHashes[0],
      expiresAt: getExpiry(now, LIFETIMES_MS.faceApproval),
    });
    const event = { action: 'face.approved', targetId: userId, at: now };
    await recordAuditEvent(transaction, actor, event);
  });
}

/** Erases the template and ends the tokens that it verified. The next enrollment needs approval. */
export function resetFace(context, actor, userId) {
  return changeEmployee(context, actor, userId, async (transaction, employee, now) => {
    await deleteFaceTemplate(transaction, employee);
    await updateTrustedInstallation(transaction, { ...employee, installationHash: null });
    await clearFaceApproval(transaction, employee);
    await deleteUserTokens(transaction, userId);
    await recordAuditEvent(transaction, actor, { action: 'face.reset', targetId: userId, at: now });
  });
}
