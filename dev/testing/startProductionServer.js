import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import https from 'node:https';
import os from 'node:os';
import path from 'node:path';
import selfsigned from 'selfsigned';
import { createTemporaryDatabase } from '../server/databases.js';
import { startSmtpServer } from '../server/startSmtpServer.js';
import { spawnProductionServer } from './spawnProductionServer.js';

/**
 * A whole deployment: the production entry point over TLS on an empty database, with its own SMTP
 * server. `httpsAgent` trusts its certificate, and `environment` suits the operator's commands.
 */
export async function startProductionServer(variables) {
  const database = await createTemporaryDatabase();
  const smtpServer = await startSmtpServer();
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tenlo-production-'));

  const certificate = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    keyType: 'ec',
  });
  await writeFile(path.join(directory, 'cert.pem'), certificate.cert);
  await writeFile(path.join(directory, 'key.pem'), certificate.private);

  const server = await spawnProductionServer({
    DATABASE_URL: database.url,
    SMTP_URL: smtpServer.url,
    PHOTO_DIRECTORY: path.join(directory, 'photos'),
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
    ...variables,
  });

  return {
    ...server,
    emails: smtpServer.emails,
    certificate: certificate.cert,
    httpsAgent: new https.Agent({ ca: certificate.cert }),
    async close() {
      await server.stop();
      await Promise.all([smtpServer.close(), database.drop(), rm(directory, { recursive: true })]);
    },
  };
}
