import { mkdir } from 'node:fs/promises';
import { readConfig } from './config/readConfig.js';
import { createLogger } from './createLogger.js';
import { createServer } from './createServer.js';
import { createDatabase } from './database/createDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { disabledFaceVerifier } from './face/disabledFaceVerifier.js';
import { createFaceVerifier } from './face/verifier/createFaceVerifier.js';
import { createMailer } from './mail/createMailer.js';
import { createPhotoStorage } from './photos/createPhotoStorage.js';
import { systemClock } from './systemClock.js';

async function main() {
  const config = readConfig(process.env);
  const { databaseUrl, poolSize, smtpUrl, mailFrom, photoDirectory, faceWorkerCount } = config;
  const logger = createLogger(config.logLevel);

  await mkdir(photoDirectory, { recursive: true });
  await migrateDatabase({ databaseUrl, logger });

  const context = {
    config,
    logger,
    clock: systemClock,
    database: createDatabase({ databaseUrl, poolSize, logger }),
    mailer: createMailer({ smtpUrl, mailFrom, logger }),
    faceVerifier:
      faceWorkerCount === 0
        ? disabledFaceVerifier
        : createFaceVerifier({ workerCount: faceWorkerCount }),
    photoStorage: createPhotoStorage(photoDirectory),
  };
  const server = createServer(context);
  const stopSignal = waitForStopSignal();
  await server.listen({ host: config.host, port: config.port });

  logger.info(`Shutting down on ${await stopSignal}`);
  await server.close();
  await Promise.all([
    context.mailer.flush(),
    context.faceVerifier.close(),
    context.database.close(),
  ]);
}

function waitForStopSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
