import { emptyResponseSchema, idParamsSchema } from '../http/schemas.js';
import {
  deviceSchema,
  draftSchema,
  eligibilityRequestSchema,
  eligibilitySchema,
  inventoryQuerySchema,
  inventorySchema,
} from './deviceSchemas.js';
import { getDevice } from './deviceService.js';
import { abandonEnrollment, checkEligibility, startEnrollment } from './enrollmentService.js';
import { listStoreDevices } from './inventoryService.js';

export async function registerDeviceRoutes(server, { context }) {
  server.post('/eligibility', {
    config: { access: 'store_validated' },
    schema: {
      summary: 'Check whether an IMEI can be enrolled',
      body: eligibilityRequestSchema,
      response: { 200: eligibilitySchema },
    },
    handler: ({ actor, body }) => checkEligibility(context, actor, body.imei),
  });

  server.post('/devices', {
    config: { access: 'store_validated' },
    schema: {
      summary: 'Start an enrollment; a repeated draftId returns the same device',
      body: draftSchema,
      response: { 200: deviceSchema, 201: deviceSchema },
    },
    async handler({ actor, body }, reply) {
      const { device, isCreated } = await startEnrollment(context, actor, body);
      return reply.status(isCreated ? 201 : 200).send(device);
    },
  });

  server.get('/devices', {
    config: { access: 'store_validated' },
    schema: {
      summary: "List and search a store's devices, newest first",
      querystring: inventoryQuerySchema,
      response: { 200: inventorySchema },
    },
    handler: ({ actor, query }) => listStoreDevices(context, actor, query),
  });

  server.get('/devices/:id', {
    config: { access: 'store_validated' },
    schema: { summary: 'Read a device', params: idParamsSchema, response: { 200: deviceSchema } },
    handler: ({ actor, params }) => getDevice(context, actor, params.id),
  });

  server.delete('/devices/:id', {
    config: { access: 'store_validated' },
    schema: {
      summary: 'Abandon an enrollment',
      params: idParamsSchema,
      response: { 204: emptyResponseSchema },
    },
    async handler({ actor, params }, reply) {
      await abandonEnrollment(context, actor, params.id);
      return reply.status(204).send();
    },
  });
}
