import { assignedStoresSchema, presenceSchema, storeSessionSchema } from './storeSchemas.js';
import { listAssignedStores, openStoreSession } from './storeService.js';

export async function registerStoreRoutes(server, { context }) {
  server.get('/stores', {
    config: { access: 'face_checked' },
    schema: {
      summary: "List the user's stores, most recently validated first",
      response: { 200: assignedStoresSchema },
    },
    handler: ({ actor }) => listAssignedStores(context, actor),
  });

  server.post('/sessions', {
    config: { access: 'face_checked' },
    schema: {
      summary: 'Validate presence at a store',
      body: presenceSchema,
      response: { 201: storeSessionSchema },
    },
    async handler({ actor, body }, reply) {
      const storeSession = await openStoreSession(context, actor, body);
      return reply.status(201).send(storeSession);
    },
  });
}
