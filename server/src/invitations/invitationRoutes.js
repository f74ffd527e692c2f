import { invitationCodeSchema, invitationSummarySchema } from './invitationSchemas.js';
import { loadPendingInvitation } from './invitationService.js';

export async function registerInvitationRoutes(server, { context }) {
  server.post('/invitations/redeem', {
    config: { access: 'public' },
    schema: {
      summary: 'Look up an invitation without consuming it',
      body: invitationCodeSchema,
      response: { 200: invitationSummarySchema },
    },
    handler: ({ body, ip }) => loadPendingInvitation(context, body.code, ip),
  });
}
