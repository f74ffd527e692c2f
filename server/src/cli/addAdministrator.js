import { z } from 'zod';
import { addAdministrator } from '../administrators/operatorService.js';
import { emailSchema, nameSchema } from '../http/schemas.js';
import { runOperatorCommand } from './runOperatorCommand.js';

await runOperatorCommand({
  usage: 'Usage: npm run administrator:add -- --email EMAIL [--name NAME] [--company ID_OR_NAME]',
  optionsSchema: z.object({
    email: emailSchema,
    name: nameSchema.optional(),
    company: nameSchema.optional(),
  }),
  execute: (context, { email, name, company }) =>
    addAdministrator(context, { email, name, companyReference: company }),
});
