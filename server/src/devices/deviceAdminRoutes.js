import { formatIdentifier, formatText, formatTimestamp } from '../csv/cellFormats.js';
import { sendCsvExport } from '../csv/sendCsv.js';
import { idParamsSchema } from '../http/schemas.js';
import {
  deviceCorrectionSchema,
  deviceExportQuerySchema,
  devicePageSchema,
  deviceQuerySchema,
  releaseReasonSchema,
} from './deviceAdminSchemas.js';
import {
  correctDevice,
  exportDevices,
  listCompanyDevices,
  releaseWithoutDelivery,
} from './deviceAdminService.js';
import { deviceSchema } from './deviceSchemas.js';
import { getDevice } from './deviceService.js';

const EXPORT_COLUMNS = {
  imei: ({ imei }) => formatIdentifier(imei),
  brand: ({ brand }) => formatText(brand),
  model: ({ model }) => formatText(model),
  customer_ref: ({ customerRef }) => formatIdentifier(customerRef),
  status: ({ status }) => status,
  store: ({ storeName }) => formatText(storeName),
  enrolled_by: ({ enrolledByName }) => formatText(enrolledByName),
  enrolled_at_utc: ({ enrolledAt }) => formatTimestamp(enrolledAt),
  last_check_in_at_utc: ({ lastCheckInAt }) => formatTimestamp(lastCheckInAt),
  released_at_utc: ({ releasedAt }) => formatTimestamp(releasedAt),
  id: ({ id }) => id,
};

export async function registerDeviceAdminRoutes(server, { context }) {
  server.get('/devices', {
    config: { access: 'administrator' },
    schema: {
      summary: 'List and search the devices of every store, newest first',
      querystring: deviceQuerySchema,
      response: { 200: devicePageSchema },
    },
    handler: ({ actor, query }) => listCompanyDevices(context, actor, query),
  });

  server.get('/devices/export', {
    config: { access: 'administrator' },
    exposeHeadRoute: false,
    schema: { summary: 'Export devices as text/csv', querystring: deviceExportQuerySchema },
    async handler({ actor, query: { delimiter, ...filter } }, reply) {
      const batches = await exportDevices(context, actor, filter);
      return sendCsvExport(reply, { name: 'devices', columns: EXPORT_COLUMNS, batches, delimiter });
    },
  });

  server.get('/devices/:id', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Read a device of any store',
      params: idParamsSchema,
      response: { 200: deviceSchema },
    },
    handler: ({ actor, params }) => getDevice(context, actor, params.id),
  });

  server.patch('/devices/:id', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Correct the customer reference, or move the device to another store',
      params: idParamsSchema,
      body: deviceCorrectionSchema,
      response: { 200: deviceSchema },
    },
    handler: ({ actor, params, body }) => correctDevice(context, actor, params.id, body),
  });

  server.post('/devices/:id/release', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Release a device without delivery; its pending commands fail',
      params: idParamsSchema,
      body: releaseReasonSchema,
      response: { 200: deviceSchema },
    },
    handler: ({ actor, params, body }) =>
      releaseWithoutDelivery(context, actor, params.id, body.reason),
  });
}
