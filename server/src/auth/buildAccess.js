/** The `Access` of an actor. The response schema selects the public fields of `user`. */
export function buildAccess(actor, now) {
  return {
    user: { ...actor, id: actor.userId },
    company: { id: actor.companyId, name: actor.companyName, locales: actor.companyLocales },
    permissions: actor.permissions,
    accessStage: actor.accessStage,
    faceCheckExpiresAt: actor.faceCheckExpiresAt,
    faceLockedUntil: actor.faceLockedUntil,
    storeSession: actor.storeSession,
    serverTime: now,
  };
}
