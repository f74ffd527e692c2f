import { LIMITS } from '@tenlo/domain/limits';
import { sendCsvTemplate } from '../csv/sendCsv.js';
import { registerRawBodyParser } from '../http/bodyParsers.js';
import { importResultSchema, templateQuerySchema } from './catalogSchemas.js';
import { BLOCKLIST_COLUMNS, MODEL_COLUMNS } from './importColumns.js';
import { importBlocklist, importModels } from './importService.js';

const IMPORTS = [
  { name: 'models', columns: MODEL_COLUMNS, importFile: importModels },
  { name: 'blocklist', columns: BLOCKLIST_COLUMNS, importFile: importBlocklist },
];

export async function registerImportRoutes(server, { context }) {
  // Browsers label a .csv file by what is installed: text/csv, application/vnd.ms-excel or nothing.
  registerRawBodyParser(server);

  for (const { name, columns, importFile } of IMPORTS) {
    server.post(`/${name}/import`, {
      config: { access: 'administrator' },
      bodyLimit: LIMITS.csvBytes,
      schema: {
        summary: `Add every row of a raw CSV body to the ${name}, or none`,
        response: { 200: importResultSchema },
      },
      handler: ({ actor, body = Buffer.alloc(0) }) => importFile(context, actor, body),
    });

    server.get(`/${name}/template`, {
      config: { access: 'administrator' },
      schema: {
        summary: `Download the text/csv template of the ${name} import`,
        querystring: templateQuerySchema,
      },
      async handler({ query }, reply) {
        const headers = columns.flatMap(({ labels }) => labels?.[query.locale] ?? []);
        return sendCsvTemplate(reply, { name, headers });
      },
    });
  }
}
