import { randomUUID } from 'node:crypto';
import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { createNotFoundError } from '@tenlo/domain/errors';
import { validatePresence } from '@tenlo/domain/presence';
import { parseInput } from '@tenlo/server/src/http/validation.js';
import { presenceSchema } from '@tenlo/server/src/stores/storeSchemas.js';
import { authorizeRequest } from './accounts.js';

export function registerStoreRoutes(routes, state) {
  function listAssignedStores({ storeIds, validationTimesByStoreId }) {
    return state.stores
      .filter(({ id }) => storeIds.includes(id))
      .map((store) => ({ ...store, lastValidatedAt: validationTimesByStoreId[store.id] ?? null }))
      .sort((a, b) => b.lastValidatedAt - a.lastValidatedAt || a.name.localeCompare(b.name));
  }

  routes.get('/stores', (request, response) => {
    const { user } = authorizeRequest(state, request, 'store_selection');
    response.json({ stores: listAssignedStores(user) });
  });

  routes.post('/sessions', (request, response) => {
    const { user, signIn } = authorizeRequest(state, request, 'store_selection');
    const { storeId, ...fix } = parseInput(presenceSchema, request.body);
    const store = listAssignedStores(user).find(({ id }) => id === storeId);
    if (!store) throw createNotFoundError();

    const now = state.clock.now();
    signIn.storeSession = {
      id: randomUUID(),
      userId: user.userId,
      storeId,
      storeName: store.name,
      distanceM: validatePresence(store, fix),
      accuracyM: fix.accuracyM,
      validatedAt: now,
      expiresAt: getExpiry(now, LIFETIMES_MS.storeSession),
    };
    user.validationTimesByStoreId[storeId] = now;
    response.status(201).json(signIn.storeSession);
  });
}
