import { randomUUID } from 'node:crypto';
import { assertAccountActive, assertStageReached, getAccessStage } from '@tenlo/domain/access';
import { LIFETIMES_MS, getExpiry, hasExpired } from '@tenlo/domain/durations';
import { DEFAULT_ROLE_PERMISSIONS, resolvePermissions } from '@tenlo/domain/permissions';
import { buildAccess } from '@tenlo/server/src/auth/buildAccess.js';
import { createUnauthenticatedError, getBearerToken } from '@tenlo/server/src/http/routeAccess.js';
import { generateToken } from '@tenlo/server/src/security/secrets.js';
import { accessSchema } from '@tenlo/server/src/users/userSchemas.js';

/** `fields` needs `name`, `email` and `roleName`. */
export function addUser(state, fields) {
  const user = {
    userId: randomUUID(),
    authSubject: randomUUID(),
    companyId: state.company.id,
    roleId: fields.roleName,
    permissionOverrides: {},
    storeIds: state.stores.map(({ id }) => id),
    status: 'active',
    locale: state.company.locales[0],
    theme: 'system',
    dataConsentAt: null,
    faceConsentAt: null,
    faceTemplateRef: null,
    faceLockedUntil: null,
    faceFailureTimes: [],
    validationTimesByStoreId: {},
    ...fields,
  };
  state.usersByEmail.set(user.email, user);
  return user;
}

/** A sign-in is the record behind one token. */
export function addSignIn(state, user, installationId) {
  assertAccountActive(user);
  const signIn = {
    token: generateToken(),
    user,
    installationId,
    faceCheckExpiresAt: null,
    storeSession: null,
    expiresAt: getExpiry(state.clock.now(), LIFETIMES_MS.appToken),
  };
  state.signInsByToken.set(signIn.token, signIn);
  return signIn;
}

export function removeSignIns(state, user) {
  for (const [token, signIn] of state.signInsByToken) {
    if (signIn.user === user) state.signInsByToken.delete(token);
  }
}

/** Returns the request's actor, whose `user` and `signIn` are the mutable records. */
export function authorizeRequest(state, request, requiredStage = 'consent') {
  const signIn = state.signInsByToken.get(getBearerToken(request));
  if (hasExpired(signIn?.expiresAt, state.clock.now())) throw createUnauthenticatedError();
  const actor = buildActor(state, signIn);
  assertStageReached(actor.accessStage, requiredStage);
  return actor;
}

export function serializeAccess(state, signIn) {
  return accessSchema.parse(buildAccess(buildActor(state, signIn), state.clock.now()));
}

function buildActor({ company, clock }, signIn) {
  const { user, faceCheckExpiresAt, storeSession } = signIn;
  const actor = {
    ...user,
    user,
    signIn,
    companyName: company.name,
    companyLocales: company.locales,
    permissions: resolvePermissions(
      DEFAULT_ROLE_PERMISSIONS[user.roleName],
      user.permissionOverrides,
    ),
    faceConsent: user.faceConsentAt !== null,
    isTrustedInstallation: user.trustedInstallationId === signIn.installationId,
    faceCheckExpiresAt,
    storeSession: hasExpired(storeSession?.expiresAt, clock.now()) ? null : storeSession,
  };
  return { ...actor, accessStage: getAccessStage(actor, clock.now()) };
}
