import { getTac } from '@tenlo/domain/imei';
import { matchesSearchQuery } from '@tenlo/domain/search';
import { activationRequestSchema } from '@tenlo/server/src/agent/agentSchemas.js';
import { DEMO_MODELS } from '../demo/demoCompanies.js';
import { phoneChangeSchema, phoneParamsSchema, phoneQuerySchema } from './consoleSchemas.js';

const MAX_LISTED_PHONES = 6;

export async function registerPhoneRoutes(server, { simulator }) {
  server.get('/dev/phones', { schema: { querystring: phoneQuerySchema } }, async ({ query }) => {
    const phones = simulator
      .getStates()
      .map(serializePhone)
      .filter((phone) => matchesSearchQuery({ ...phone, customerRef: '' }, query.q));
    return { phones: phones.slice(0, MAX_LISTED_PHONES), matchCount: phones.length };
  });

  server.post('/dev/phones', { schema: { body: activationRequestSchema } }, async ({ body }) =>
    serializePhone(await simulator.connectPhone(body)),
  );

  server.patch('/dev/phones/:imei', {
    schema: { params: phoneParamsSchema, body: phoneChangeSchema },
    handler: async ({ params, body }) =>
      serializePhone(simulator.setPhoneOnline(params.imei, body.isOnline)),
  });
}

function serializePhone({ deviceToken, ...state }) {
  const { brand = '', model = 'Phone' } =
    DEMO_MODELS.find(({ tac }) => tac === getTac(state.imei)) ?? {};
  return { ...state, brand, model, isConnected: deviceToken !== null };
}
