import { randomUUID } from 'node:crypto';
import { parseInput } from '@tenlo/server/src/http/validation.js';
import { consentSchema, preferencesSchema } from '@tenlo/server/src/users/userSchemas.js';
import { authorizeRequest, removeSignIns, serializeAccess } from './accounts.js';

export function registerUserRoutes(routes, state) {
  function revokeFaceConsent({ user, faceCheckExpiresAt, installationId }) {
    user.faceConsentAt = null;
    user.faceTemplateRef = null;
    if (faceCheckExpiresAt) user.trustedInstallationId = installationId;
    removeSignIns(state, user);
  }

  routes.get('/me', (request, response) => {
    const { signIn } = authorizeRequest(state, request);
    response.json(serializeAccess(state, signIn));
  });

  routes.patch('/me', (request, response) => {
    const { user, signIn } = authorizeRequest(state, request);
    Object.assign(user, parseInput(preferencesSchema, request.body));
    response.json(serializeAccess(state, signIn));
  });

  routes.post('/consents', (request, response) => {
    const { user, signIn } = authorizeRequest(state, request);
    const { dataConsent, faceConsent } = parseInput(consentSchema, request.body);
    const now = state.clock.now();

    user.dataConsentAt = dataConsent ? (user.dataConsentAt ?? now) : null;
    if (faceConsent) user.faceConsentAt ??= now;
    else if (user.faceConsentAt) revokeFaceConsent(signIn);
    response.json(serializeAccess(state, signIn));
  });

  routes.delete('/me/face', (request, response) => {
    revokeFaceConsent(authorizeRequest(state, request).signIn);
    response.status(204).end();
  });

  routes.post('/me/deletion', (request, response) => {
    const { user, userId, signIn } = authorizeRequest(state, request);
    revokeFaceConsent(signIn);
    user.status = 'deletion_requested';
    response
      .status(202)
      .json({ id: randomUUID(), userId, requestedAt: state.clock.now(), state: 'open' });
  });
}
