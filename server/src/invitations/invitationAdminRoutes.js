import { idParamsSchema } from '../http/schemas.js';
import {
  invitationFieldsSchema,
  invitationPageSchema,
  invitationQuerySchema,
  invitationSchema,
} from './invitationAdminSchemas.js';
import {
  inviteEmployee,
  listInvitations,
  resendInvitation,
  revokeInvitation,
} from './invitationAdminService.js';

export async function registerInvitationAdminRoutes(server, { context }) {
  server.get('/invitations', {
    config: { access: 'administrator' },
    schema: {
      summary: 'List and search invitations, newest first',
      querystring: invitationQuerySchema,
      response: { 200: invitationPageSchema },
    },
    handler: ({ actor, query }) => listInvitations(context, actor, query),
  });

  server.post('/invitations', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Invite an employee by email',
      body: invitationFieldsSchema,
      response: { 201: invitationSchema },
    },
    async handler({ actor, body }, reply) {
      const invitation = await inviteEmployee(context, actor, body);
      return reply.status(201).send(invitation);
    },
  });

  server.post('/invitations/:id/resend', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Email a pending or expired invitation again, with a new code',
      params: idParamsSchema,
      response: { 200: invitationSchema },
    },
    handler: ({ actor, params }) => resendInvitation(context, actor, params.id),
  });

  server.post('/invitations/:id/revoke', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Revoke an invitation',
      params: idParamsSchema,
      response: { 200: invitationSchema },
    },
    handler: ({ actor, params }) => revokeInvitation(context, actor, params.id),
  });
}
