import { INVITATION_STATUSES } from '@tenlo/domain/backOffice';
import { ROLE_NAMES } from '@tenlo/domain/permissions';
import { z } from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
  cursorTimestampSchema,
} from '../http/pagination.js';
import { emailSchema, idSchema, localeSchema, searchQuerySchema } from '../http/schemas.js';
import { storeNamesSchema } from '../stores/storeAdminSchemas.js';

export const invitationSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    roleId: z.string(),
    roleName: z.enum(ROLE_NAMES),
    stores: storeNamesSchema,
    locale: localeSchema,
    status: z.enum(INVITATION_STATUSES),
    createdAt: z.date(),
    expiresAt: z.date(),
    deliveredAt: z.date().nullable().describe('Null when the SMTP server did not accept the email'),
  })
  .meta({ id: 'Invitation' });

export const invitationPageSchema = createPageSchema('invitations', invitationSchema);

export const invitationQuerySchema = createPageQuerySchema(cursorTimestampSchema, idSchema).extend({
  q: searchQuerySchema,
  status: z.enum([...INVITATION_STATUSES, 'undelivered']).optional(),
});

export const invitationFieldsSchema = z.object({
  email: emailSchema,
  roleId: idSchema,
  storeIds: z.array(idSchema),
  locale: localeSchema,
});
