import { readFile } from 'node:fs/promises';
import { normalizeCode } from '@tenlo/domain/codes';
import { z } from 'zod';
import { renderInvitationPage } from './renderInvitationPage.js';
import { renderPrivacyPage } from './renderPrivacyPage.js';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const pageQuerySchema = z.object({
  locale: z.string().optional().describe('A language tag, such as `es` or `es-MX`'),
});

export async function registerPageRoutes(server, { context }) {
  const logo = await readFile(new URL('logo.svg', import.meta.url));

  server.get('/privacy', {
    config: { access: 'public' },
    schema: { summary: 'The privacy policy, as HTML', querystring: pageQuerySchema },
    handler: (request, reply) =>
      reply.type(HTML_CONTENT_TYPE).send(renderPrivacyPage(getLocale(request))),
  });

  server.get('/invite/:code', {
    config: { access: 'public' },
    schema: {
      summary: "The invitation link's landing page, as HTML",
      params: z.object({ code: z.string().overwrite(normalizeCode) }),
      querystring: pageQuerySchema,
    },
    handler(request, reply) {
      const { downloadLinks } = context.config;
      const page = { locale: getLocale(request), code: request.params.code, downloadLinks };
      return reply.type(HTML_CONTENT_TYPE).send(renderInvitationPage(page));
    },
  });

  server.get('/logo.svg', {
    config: { access: 'public' },
    schema: { hide: true },
    handler: (request, reply) => reply.type('image/svg+xml').send(logo),
  });
}

function getLocale({ query, headers }) {
  const languageTag = query.locale ?? headers['accept-language'] ?? '';
  return /^es\b/i.test(languageTag) ? 'es' : 'en';
}
