import { loadActor } from '../auth/actorService.js';
import { buildAccess } from '../auth/buildAccess.js';
import { updateUserPreferences } from './userQueries.js';

export async function savePreferences({ database, clock }, actor, preferences) {
  const now = clock.now();
  await updateUserPreferences(database, actor, preferences);
  return buildAccess(await loadActor(database, actor.tokenHash, now), now);
}
