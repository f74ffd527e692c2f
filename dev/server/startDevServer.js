import cors from '@fastify/cors';
import { appIdentitySchema } from '@tenlo/server/src/config/environmentSchema.js';
import { buildConfig } from '@tenlo/server/src/config/readConfig.js';
import { createLogger } from '@tenlo/server/src/createLogger.js';
import { createServer } from '@tenlo/server/src/createServer.js';
import { createDatabase } from '@tenlo/server/src/database/createDatabase.js';
import { migrateDatabase } from '@tenlo/server/src/database/migrateDatabase.js';
import { createMailer } from '@tenlo/server/src/mail/createMailer.js';
import { createPhotoStorage } from '@tenlo/server/src/photos/createPhotoStorage.js';
import { KEY_BYTES } from '@tenlo/server/src/security/encryption.js';
import { seedCompanies } from '../demo/seedCompanies.js';
import { createAdjustableClock } from '../standIns/createAdjustableClock.js';
import { registerAdminSessionRoutes } from './adminSessionRoutes.js';
import { CORS_OPTIONS } from './corsOptions.js';
import { createSwitchableFaceVerifier } from './createSwitchableFaceVerifier.js';
import { registerDevRoutes } from './devRoutes.js';
import { startSmtpServer } from './startSmtpServer.js';

export const DEV_ENCRYPTION_KEY = Buffer.alloc(KEY_BYTES, 'tenlo-dev');

/**
 * Migrates the database, adds the demo companies, and starts the real server with the dev
 * stand-ins and routes. `previewUrl` is accepted as a passkey origin. `plugins` are more Fastify
 * plugins, which receive `{ context }`.
 */
export async function startDevServer({
  databaseUrl,
  photoDirectory,
  host = '127.0.0.1',
  port = 0,
  previewUrl,
  clock = createAdjustableClock(),
  logger = createLogger('error'),
  plugins = [],
}) {
  await migrateDatabase({ databaseUrl, logger });
  const smtpServer = await startSmtpServer();
  const context = {
    config: buildDevConfig(port, previewUrl),
    logger,
    clock,
    database: createDatabase({ databaseUrl, logger }),
    mailer: createMailer({
      smtpUrl: smtpServer.url,
      mailFrom: 'Tenlo <tenlo@example.com>',
      logger,
    }),
    faceVerifier: createSwitchableFaceVerifier(),
    photoStorage: createPhotoStorage(photoDirectory),
  };
  await seedCompanies(context);

  const server = createServer(context);
  server.register(cors, CORS_OPTIONS);
  server.register(registerDevRoutes, { context, emails: smtpServer.emails });
  server.register(registerAdminSessionRoutes, { context });
  for (const plugin of plugins) server.register(plugin, { context });
  await server.listen({ host, port });
  // With port 0, the public address is known only now.
  Object.assign(context.config, buildDevConfig(server.server.address().port, previewUrl));

  return {
    url: context.config.publicUrl,
    context,
    async close() {
      await server.close();
      await context.mailer.flush();
      await Promise.all([
        smtpServer.close(),
        context.faceVerifier.close(),
        context.database.close(),
      ]);
    },
  };
}

function buildDevConfig(port, previewUrl) {
  const config = buildConfig({
    ...appIdentitySchema.parse({}),
    PUBLIC_URL: `http://localhost:${port}`,
    ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
  });
  if (previewUrl) config.passkeyOrigins.app.push(previewUrl);
  return config;
}
