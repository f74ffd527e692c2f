import { randomUUID } from 'node:crypto';
import { recordAuditEvent } from '@tenlo/server/src/audit/auditService.js';
import { createAccount, issueToken } from '@tenlo/server/src/auth/signInService.js';
import { fileDeletionRequest } from '@tenlo/server/src/deletionRequests/deletionRequestService.js';
import { deleteFaceTemplate, insertFaceTemplate } from '@tenlo/server/src/face/faceQueries.js';
import { encryptBytes } from '@tenlo/server/src/security/encryption.js';
import { writeConsent } from '@tenlo/server/src/users/consentService.js';
import { updateUserStatus } from '@tenlo/server/src/users/userQueries.js';
import { SCRIPTED_TEMPLATE } from '../standIns/createFakeFaceVerifier.js';
import { subtractBusinessDays } from './businessTime.js';
import { getDemoEmployees } from './demoEmployees.js';
import { seedInvitation, seedUnacceptedInvitations } from './seedInvitations.js';

const FIRST_ACCOUNT_AGE_DAYS = 170;
const ACCOUNT_CHANGE_AGE_DAYS = 1.4;

const ACCOUNT_CHANGES = {
  async awaiting_face_approval(transaction, { user, administrator, at }) {
    await deleteFaceTemplate(transaction, user);
    const event = { action: 'face.reset', targetId: user.userId, at };
    await recordAuditEvent(transaction, administrator, event);
    // An approval is pending only once the employee has signed in again.
    await issueToken(transaction, { ...user, id: user.userId }, randomUUID(), at);
  },

  async disabled(transaction, { user, administrator, at }) {
    await updateUserStatus(transaction, user, 'disabled');
    const event = { action: 'user.disabled', targetId: user.userId, at };
    await recordAuditEvent(transaction, administrator, event);
  },

  deletion_requested: (transaction, { user, at }) =>
    fileDeletionRequest(transaction, user, user, at),
};

/** Adds a company's employees and invitations. Returns the user ids, keyed by email address. */
export async function seedEmployees(transaction, company, { config, now }) {
  const userIdsByEmail = {};
  // Nobody invites the first administrator.
  let administrator = { companyId: company.id };

  for (const [index, employee] of getDemoEmployees(company.index).entries()) {
    const at = subtractBusinessDays(now, FIRST_ACCOUNT_AGE_DAYS - index);
    const user = await seedAccount(transaction, company, { administrator, invitee: employee, at });
    await seedFace(transaction, config, user, at);
    await ACCOUNT_CHANGES[employee.accountState]?.(transaction, {
      user,
      administrator,
      at: subtractBusinessDays(now, ACCOUNT_CHANGE_AGE_DAYS),
    });
    if (index === 0) administrator = user;
    userIdsByEmail[employee.email] = user.userId;
  }

  await seedUnacceptedInvitations(transaction, company, administrator, now);
  return userIdsByEmail;
}

async function seedAccount(transaction, company, { administrator, invitee, at }) {
  const invitation = await seedInvitation(transaction, company, { administrator, invitee, at });
  const account = { invitation, name: invitee.name, installationId: randomUUID() };
  const { id: userId } = await createAccount(transaction, account, at);
  const consent = { dataConsent: true, faceConsent: true };
  const user = { companyId: company.id, userId, locale: invitation.locale };
  await writeConsent(transaction, user, { user, consent }, at);
  return { ...user, dataConsentAt: at, faceConsent: true };
}

async function seedFace(transaction, config, user, at) {
  const { modelVersion, data } = SCRIPTED_TEMPLATE;
  const ciphertext = encryptBytes(config.templateKey, data, user.userId);
  await insertFaceTemplate(transaction, user, { modelVersion, ciphertext }, at);
  await recordAuditEvent(transaction, user, { action: 'face.enrolled', targetId: user.userId, at });
}
