import { LIFETIMES_MS, SECOND_MS, getExpiry } from '@tenlo/domain/durations';
import { parseInput, parseQuery } from '@tenlo/server/src/http/validation.js';
import { buildInvitationEmail } from '@tenlo/server/src/mail/emails.js';
import { generateCode } from '@tenlo/server/src/security/secrets.js';
import {
  clockAdvanceSchema,
  devInvitationSchema,
  emailQuerySchema,
  faceScriptSchema,
  previewChangeSchema,
} from '../server/devSchemas.js';

const scriptedResultSchema = faceScriptSchema.extend({
  result: faceScriptSchema.shape.result.exclude(['real']),
});

export function registerDevRoutes(routes, state) {
  routes.get('/dev/emails', (request, response) => {
    const query = parseQuery(emailQuerySchema, request.query);
    response.json({ emails: state.emails.filter(({ to }) => !query.to || to === query.to) });
  });

  routes.post('/dev/invitations', (request, response) => {
    const { email, role, locale, storeIds } = parseInput(devInvitationSchema, request.body);
    const code = generateCode();
    const invitation = {
      companyName: state.company.name,
      email,
      roleName: role,
      locale: locale ?? state.company.locales[0],
      storeIds: storeIds ?? state.stores.map(({ id }) => id),
      status: 'pending',
      expiresAt: getExpiry(state.clock.now(), LIFETIMES_MS.invitation),
    };
    state.invitationsByCode.set(code, invitation);
    state.emails.unshift(buildInvitationEmail(invitation, { code, url: `tenlo://invite/${code}` }));
    response.json({ code });
  });

  routes.get('/dev/face-result', async (request, response) => {
    const { result, failureReason } = await state.faceVerifier.verify();
    response.json({ result, failureReason });
  });

  routes.put('/dev/face-result', (request, response) => {
    const script = parseInput(scriptedResultSchema, request.body);
    state.faceVerifier.setScript(script);
    response.json(script);
  });

  routes.get('/dev/clock', (request, response) => response.json({ now: state.clock.now() }));

  routes.post('/dev/clock', (request, response) => {
    const { advanceSeconds } = parseInput(clockAdvanceSchema, request.body);
    state.clock.advanceBy(advanceSeconds * SECOND_MS);
    response.json({ now: state.clock.now() });
  });

  routes.get('/dev/preview', (request, response) => response.json(state.preview));

  routes.patch('/dev/preview', (request, response) => {
    response.json(Object.assign(state.preview, parseInput(previewChangeSchema, request.body)));
  });
}
