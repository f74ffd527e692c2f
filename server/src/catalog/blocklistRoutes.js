import { emptyResponseSchema } from '../http/schemas.js';
import { addBlocklistEntry, listBlocklist, removeBlocklistEntry } from './blocklistService.js';
import {
  blocklistEntrySchema,
  blocklistFieldsSchema,
  blocklistPageSchema,
  blocklistQuerySchema,
  imeiParamsSchema,
} from './catalogSchemas.js';

export async function registerBlocklistRoutes(server, { context }) {
  server.get('/blocklist', {
    config: { access: 'administrator' },
    schema: {
      summary: 'List and search the blocklist, newest first',
      querystring: blocklistQuerySchema,
      response: { 200: blocklistPageSchema },
    },
    handler: ({ actor, query }) => listBlocklist(context, actor, query),
  });

  server.post('/blocklist', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Add an IMEI to the blocklist',
      body: blocklistFieldsSchema,
      response: { 201: blocklistEntrySchema },
    },
    async handler({ actor, body }, reply) {
      const entry = await addBlocklistEntry(context, actor, body);
      return reply.status(201).send(entry);
    },
  });

  server.delete('/blocklist/:imei', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Remove an IMEI from the blocklist',
      params: imeiParamsSchema,
      response: { 204: emptyResponseSchema },
    },
    async handler({ actor, params }, reply) {
      await removeBlocklistEntry(context, actor, params.imei);
      return reply.status(204).send();
    },
  });
}
