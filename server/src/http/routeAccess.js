import { SECOND_MS } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';

const MAX_ACTOR_AGE_MS = SECOND_MS;

/**
 * Makes every route in `scope` declare `config.access`: `public`, or a key of `guards`. The guard
 * runs before the body is read, and its result becomes `request.actor`. It runs again after a body
 * that arrived slowly, since access may have ended in the meantime.
 */
export function enforceRouteAccess(scope, guards) {
  scope.decorateRequest('actor', null);
  scope.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (access === 'public') return;
    if (!guards[access]) {
      throw new Error(`${route.method} ${route.url} has an unknown config.access: ${access}`);
    }
    const authorizeRequest = async (request) => {
      request.actor = await guards[access](request);
    };
    const reauthorizeSlowRequest = async (request, reply) => {
      if (reply.elapsedTime > MAX_ACTOR_AGE_MS) await authorizeRequest(request);
    };
    route.onRequest = [authorizeRequest, route.onRequest ?? []].flat();
    route.preHandler = [reauthorizeSlowRequest, route.preHandler ?? []].flat();
  });
}

export function getBearerToken(request) {
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  if (!token) throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
  return token;
}

export function createUnauthenticatedError() {
  return new ApiError('unauthenticated', 'The token is unknown, expired or revoked');
}
