import { z } from 'zod';
import { setUpCompany } from '../administrators/operatorService.js';
import { emailSchema, localeSchema, nameSchema } from '../http/schemas.js';
import { runOperatorCommand } from './runOperatorCommand.js';

await runOperatorCommand({
  usage:
    'Usage: npm run company:create -- --name NAME --admin-name NAME --admin-email EMAIL [--locale es|en]',
  optionsSchema: z.object({
    name: nameSchema,
    'admin-name': nameSchema,
    'admin-email': emailSchema,
    locale: localeSchema.default('es'),
  }),
  execute: (context, options) =>
    setUpCompany(context, {
      name: options.name,
      locale: options.locale,
      administrator: { name: options['admin-name'], email: options['admin-email'] },
    }),
});
