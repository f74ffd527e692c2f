import { z } from 'zod';

const DELIMITERS = { comma: ',', semicolon: ';' };

/** The filters of a list, without its paging, and the export's `delimiter`. */
export function createExportQuerySchema(listQuerySchema) {
  return listQuerySchema.omit({ cursor: true, limit: true }).extend({
    delimiter: z
      .enum(Object.keys(DELIMITERS))
      .default('comma')
      .transform((name) => DELIMITERS[name]),
  });
}
