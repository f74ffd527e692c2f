import fastifyStatic from '@fastify/static';
import { createNotFoundError } from '@tenlo/domain/errors';
import { idParamsSchema } from '@tenlo/server/src/http/schemas.js';
import { CONSOLE_ASSET_DIRECTORIES, CONSOLE_PATH } from './consoleAssets.js';
import { storeLocationSchema } from './consoleSchemas.js';
import { describeDemo } from './describeDemo.js';
import { registerPhoneRoutes } from './phoneRoutes.js';

/** The console page and its routes, as one of `startDevServer`'s `plugins`. */
export function createConsolePlugin({ simulator, previewUrl }) {
  return async function registerConsoleRoutes(server, { context: { database } }) {
    for (const [prefix, root] of Object.entries(CONSOLE_ASSET_DIRECTORIES)) {
      server.register(fastifyStatic, { prefix, root, decorateReply: false, redirect: true });
    }
    server.register(registerPhoneRoutes, { simulator });

    server.get('/dev', (request, reply) => reply.redirect(CONSOLE_PATH));

    server.get('/dev/demo', async () => {
      const stores = await database.queryRows(
        `SELECT s.id, s.name, s.lat, s.lng, c.name AS company_name
         FROM stores s JOIN companies c ON c.id = s.company_id ORDER BY c.name, s.name`,
      );
      return describeDemo({ hasDatabase: true, previewUrl, stores });
    });

    server.put('/dev/stores/:id/location', {
      schema: { params: idParamsSchema, body: storeLocationSchema },
      async handler({ params, body }) {
        const rowCount = await database.execute(
          'UPDATE stores SET lat = $2, lng = $3 WHERE id = $1',
          [params.id, body.lat, body.lng],
        );
        if (rowCount === 0) throw createNotFoundError();
        return body;
      },
    });
  };
}
