import { enforceRouteAccess, getBearerToken } from '../http/routeAccess.js';
import { hashToken } from '../security/secrets.js';
import { activateAgent } from './activationService.js';
import { AGENT_CHANNEL } from './agentQueries.js';
import {
  activationRequestSchema,
  activationSchema,
  agentStateSchema,
  checkInRequestSchema,
} from './agentSchemas.js';
import { handleCheckIn, wakeMissedPolls } from './checkInService.js';
import { createCheckInBatcher } from './createCheckInBatcher.js';
import { createLongPolls } from './createLongPolls.js';

export async function registerAgentRoutes(server, { context }) {
  // The check-in's own statement authenticates the hash, which saves a round trip.
  enforceRouteAccess(server, {
    agent: (request) => ({ tokenHash: hashToken(getBearerToken(request)) }),
  });

  const batcher = createCheckInBatcher(context);
  const longPolls = createLongPolls();
  const listener = await context.database.listen(AGENT_CHANNEL, {
    onNotification: longPolls.wake,
    onConnect: () => wakeMissedPolls(context, longPolls),
  });
  server.addHook('preClose', async () => longPolls.close());
  server.addHook('onClose', async () => listener.close());

  server.post('/agent/activate', {
    config: { access: 'public' },
    schema: {
      summary: 'Exchange an activation code for a device token',
      body: activationRequestSchema,
      response: { 200: activationSchema },
    },
    handler: ({ body, ip }) => activateAgent(context, body, ip),
  });

  server.post('/agent/check-in', {
    config: { access: 'agent' },
    logLevel: 'warn',
    schema: {
      summary: 'Report command results and wait for pending commands',
      body: checkInRequestSchema,
      response: { 200: agentStateSchema },
    },
    handler({ actor: { tokenHash }, body }, reply) {
      function openPoll(timeoutMs) {
        const poll = longPolls.open(tokenHash.toString('hex'), timeoutMs);
        // Frees the poll of a phone that disconnects.
        reply.raw.once('close', () => poll.end(false));
        return poll;
      }
      return handleCheckIn(context, tokenHash, body, { batcher, openPoll });
    },
  });
}
