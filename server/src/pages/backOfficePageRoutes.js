import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { handleUnknownRoute } from '../http/errorHandler.js';

const NOT_BUILT_MESSAGE = 'The back office is not built. Run "npm run build" and reload this page.';

// A missing API route or file is an error. Any other path is a page that the web app routes itself.
const NON_PAGE_PATH = /^\/admin\/(api|assets)\//;

/** Serves the web app's build in `directory`. */
export async function registerBackOfficePages(server, { directory }) {
  async function sendPage(request, reply) {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !NON_PAGE_PATH.test(request.url);
    if (!isPage) return handleUnknownRoute(request, reply);
    try {
      const html = await readFile(path.join(directory, 'index.html'));
      return reply.status(200).type('text/html; charset=utf-8').send(html);
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
      return reply.status(503).send(NOT_BUILT_MESSAGE);
    }
  }

  server.get('/', { schema: { hide: true } }, sendPage);
  server.setNotFoundHandler(sendPage);
  server.register(fastifyStatic, { root: directory, index: false, suppressWarning: true });
  // The name of each asset holds a hash of its content.
  server.register(fastifyStatic, {
    root: path.join(directory, 'assets'),
    prefix: '/assets',
    maxAge: '1y',
    immutable: true,
    decorateReply: false,
    suppressWarning: true,
  });
}
