import { formatIdentifier, formatText, formatTimestamp } from '../csv/cellFormats.js';
import { sendCsvExport } from '../csv/sendCsv.js';
import { auditExportQuerySchema, auditPageSchema, auditQuerySchema } from './auditLogSchemas.js';
import { exportAuditEvents, listAuditEvents } from './auditLogService.js';

const EXPORT_COLUMNS = {
  at_utc: ({ at }) => formatTimestamp(at),
  action: ({ action }) => action,
  person: ({ userName }) => formatText(userName),
  target: ({ targetName }) => formatText(targetName),
  imei: ({ deviceImei }) => formatIdentifier(deviceImei),
  details: ({ details }) => JSON.stringify(details),
  person_id: ({ userId }) => userId,
  target_id: ({ targetId }) => targetId,
};

export async function registerAuditLogRoutes(server, { context }) {
  server.get('/audit-events', {
    config: { access: 'administrator' },
    schema: {
      summary: 'List audit events, newest first',
      querystring: auditQuerySchema,
      response: { 200: auditPageSchema },
    },
    handler: ({ actor, query }) => listAuditEvents(context, actor, query),
  });

  server.get('/audit-events/export', {
    config: { access: 'administrator' },
    exposeHeadRoute: false,
    schema: { summary: 'Export audit events as text/csv', querystring: auditExportQuerySchema },
    async handler({ actor, query: { delimiter, ...filter } }, reply) {
      const batches = await exportAuditEvents(context, actor, filter);
      return sendCsvExport(reply, { name: 'audit', columns: EXPORT_COLUMNS, batches, delimiter });
    },
  });
}
