import { emptyResponseSchema } from '../http/schemas.js';
import {
  importResultSchema,
  modelFieldsSchema,
  modelNameSchema,
  modelPageSchema,
  modelQuerySchema,
  modelTacPageSchema,
  modelTacQuerySchema,
  refusedTacPageSchema,
  refusedTacQuerySchema,
  tacParamsSchema,
} from './catalogSchemas.js';
import {
  addModelTacs,
  dismissRefusedTac,
  listModelTacs,
  listModels,
  listRefusedTacs,
  removeModel,
  removeTac,
} from './modelService.js';

export async function registerModelRoutes(server, { context }) {
  server.get('/models', {
    config: { access: 'administrator' },
    schema: {
      summary: 'List and search the supported models',
      querystring: modelQuerySchema,
      response: { 200: modelPageSchema },
    },
    handler: ({ actor, query }) => listModels(context, actor, query),
  });

  server.post('/models', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Add a model, or more TACs to one',
      body: modelFieldsSchema,
      response: { 201: importResultSchema },
    },
    async handler({ actor, body }, reply) {
      const counts = await addModelTacs(context, actor, body);
      return reply.status(201).send(counts);
    },
  });

  server.delete('/models', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Remove a model with all of its TACs',
      querystring: modelNameSchema,
      response: { 204: emptyResponseSchema },
    },
    async handler({ actor, query }, reply) {
      await removeModel(context, actor, query);
      return reply.status(204).send();
    },
  });

  server.get('/models/tacs', {
    config: { access: 'administrator' },
    schema: {
      summary: "List a model's TACs",
      querystring: modelTacQuerySchema,
      response: { 200: modelTacPageSchema },
    },
    handler: ({ actor, query }) => listModelTacs(context, actor, query),
  });

  server.delete('/models/tacs/:tac', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Remove one TAC from its model',
      params: tacParamsSchema,
      response: { 204: emptyResponseSchema },
    },
    async handler({ actor, params }, reply) {
      await removeTac(context, actor, params.tac);
      return reply.status(204).send();
    },
  });

  server.get('/refused-tacs', {
    config: { access: 'administrator' },
    schema: {
      summary: 'List the TACs that stores were refused as unknown_model, most recent first',
      querystring: refusedTacQuerySchema,
      response: { 200: refusedTacPageSchema },
    },
    handler: ({ actor, query }) => listRefusedTacs(context, actor, query),
  });

  server.delete('/refused-tacs/:tac', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Dismiss a refused TAC until a store tries it again',
      params: tacParamsSchema,
      response: { 204: emptyResponseSchema },
    },
    async handler({ actor, params }, reply) {
      await dismissRefusedTac(context, actor, params.tac);
      return reply.status(204).send();
    },
  });
}
