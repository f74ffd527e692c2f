import { z } from 'zod';
import { idParamsSchema } from '../http/schemas.js';
import {
  storeFieldsSchema,
  storeNamesSchema,
  storePageSchema,
  storeQuerySchema,
} from './storeAdminSchemas.js';
import { createStore, listStoreNames, listStores, replaceStore } from './storeAdminService.js';
import { storeSchema } from './storeSchemas.js';

export async function registerStoreAdminRoutes(server, { context }) {
  server.get('/stores', {
    config: { access: 'administrator' },
    schema: {
      summary: "List and search the company's stores by name",
      querystring: storeQuerySchema,
      response: { 200: storePageSchema },
    },
    handler: ({ actor, query }) => listStores(context, actor, query),
  });

  server.get('/stores/names', {
    config: { access: 'administrator' },
    schema: {
      summary: 'List the name of every store, for pickers',
      response: { 200: z.object({ stores: storeNamesSchema }) },
    },
    handler: ({ actor }) => listStoreNames(context, actor),
  });

  server.post('/stores', {
    config: { access: 'administrator' },
    schema: { summary: 'Add a store', body: storeFieldsSchema, response: { 201: storeSchema } },
    async handler({ actor, body }, reply) {
      const store = await createStore(context, actor, body);
      return reply.status(201).send(store);
    },
  });

  server.put('/stores/:id', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Change a store',
      params: idParamsSchema,
      body: storeFieldsSchema,
      response: { 200: storeSchema },
    },
    handler: ({ actor, params, body }) => replaceStore(context, actor, params.id, body),
  });
}
