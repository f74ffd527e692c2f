import { SECOND_MS } from '@tenlo/domain/durations';
import { createInvitation } from '@tenlo/server/src/invitations/invitationService.js';
import { findDemoCompany } from '../demo/seedCompanies.js';
import { createPreviewState } from '../standIns/createPreviewState.js';
import {
  clockAdvanceSchema,
  devInvitationSchema,
  emailQuerySchema,
  faceScriptSchema,
  previewChangeSchema,
} from './devSchemas.js';

/** The routes through which the dev console and the tests control the stand-ins. */
export async function registerDevRoutes(server, { context, emails }) {
  const { database, clock, mailer, faceVerifier } = context;
  const previewState = createPreviewState();

  server.get('/dev/emails', { schema: { querystring: emailQuerySchema } }, async ({ query }) => {
    await mailer.flush();
    return { emails: emails.filter(({ to }) => !query.to || to === query.to) };
  });

  server.post('/dev/invitations', { schema: { body: devInvitationSchema } }, async ({ body }) => {
    const company = await findDemoCompany(database, body.companyIndex);
    const { email, role, locale = company.locales[0], storeIds = company.storeIds } = body;
    const invitation = { email, roleId: company.roleIds[role], storeIds, locale };
    return createInvitation(context, { companyId: company.id }, invitation);
  });

  server.get('/dev/face-result', async () => faceVerifier.getScript());

  server.put('/dev/face-result', { schema: { body: faceScriptSchema } }, async ({ body }) => {
    faceVerifier.setScript(body);
    return body;
  });

  server.get('/dev/clock', async () => ({ now: clock.now() }));

  server.post('/dev/clock', { schema: { body: clockAdvanceSchema } }, async ({ body }) => {
    clock.advanceBy(body.advanceSeconds * SECOND_MS);
    return { now: clock.now() };
  });

  server.get('/dev/preview', async () => previewState);

  server.patch('/dev/preview', { schema: { body: previewChangeSchema } }, async ({ body }) =>
    Object.assign(previewState, body),
  );
}
