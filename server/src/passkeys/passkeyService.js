import { ApiError } from '@tenlo/domain/errors';
import { recordAuditEvent } from '../audit/auditService.js';
import { lockActor } from '../auth/actorService.js';
import { buildSecurityNoticeEmail } from '../mail/emails.js';
import { deletePasskey, selectPasskeys } from './passkeyQueries.js';
import { createRegistrationOptions, savePasskey, verifyRegistration } from './webAuthnService.js';

export async function listPasskeys({ database }, actor) {
  return { passkeys: await selectPasskeys(database, 'app', actor.userId) };
}

export async function createPasskeyOptions(context, actor) {
  return createRegistrationOptions(context, 'app', {
    userHandle: actor.authSubject,
    email: actor.email,
    name: actor.name,
    existingPasskeys: await selectPasskeys(context.database, 'app', actor.userId),
  });
}

export async function addPasskey(context, actor, input) {
  const { database, clock, mailer } = context;
  const registration = { ...input, userHandle: actor.authSubject };
  const verifiedPasskey = await verifyRegistration(context, 'app', registration);

  const passkey = await database.runTransaction(async (transaction) => {
    const now = clock.now();
    await lockActor(transaction, actor, now);
    return savePasskey(transaction, actor, verifiedPasskey, now);
  });
  mailer.send(buildSecurityNoticeEmail(actor, 'passkeyAdded'));
  return passkey;
}

export function removePasskey({ database, clock }, actor, passkeyId) {
  return database.runTransaction(async (transaction) => {
    const deletedCount = await deletePasskey(transaction, 'app', actor.userId, passkeyId);
    if (deletedCount === 0) throw new ApiError('not_found', `Passkey ${passkeyId} does not exist`);
    await recordAuditEvent(transaction, actor, {
      action: 'passkey.removed',
      targetId: actor.userId,
      details: { audience: 'app' },
      at: clock.now(),
    });
  });
}
