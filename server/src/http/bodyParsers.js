/**
 * Parses an empty JSON body as `{}`. Many HTTP clients set Content-Type on every request, also one
 * without a body, which Fastify's own parser refuses.
 */
export function registerJsonBodyParser(server) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
}

/** Makes every body in `scope` a Buffer, whatever its Content-Type. */
export function registerRawBodyParser(scope) {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => body);
}
