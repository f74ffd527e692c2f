import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import { recordAuditEvent } from '../audit/auditService.js';
import { deleteUserTokens } from '../auth/tokenQueries.js';
import {
  deleteFaceTemplate,
  updateFaceApproval,
  updateTrustedInstallation,
} from '../face/faceQueries.js';
import { changeEmployee } from './employeeService.js';

/** Lets the employee enroll a face once, from any installation. */
export function approveFaceEnrollment(context, actor, userId) {
  return changeEmployee(context, actor, userId, async (transaction, employee, now) => {
    if (employee.faceStatus === 'enrolled') {
      throw new ApiError('face_already_enrolled', 'Cannot approve with faceStatus enrolled');
    }
    await updateFaceApproval(transaction, employee, getExpiry(now, LIFETIMES_MS.faceApproval));
    const event = { action: 'face.approved', targetId: userId, at: now };
    await recordAuditEvent(transaction, actor, event);
  });
}

/** Erases the template and ends the tokens that it verified. The next enrollment needs approval. */
export function resetFace(context, actor, userId) {
  return changeEmployee(context, actor, userId, async (transaction, employee, now) => {
    await deleteFaceTemplate(transaction, employee);
    await updateTrustedInstallation(transaction, { ...employee, installationHash: null });
    await updateFaceApproval(transaction, employee, null);
    await deleteUserTokens(transaction, userId);
    await recordAuditEvent(transaction, actor, { action: 'face.reset', targetId: userId, at: now });
  });
}
