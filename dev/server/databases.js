import { randomBytes } from 'node:crypto';
import os from 'node:os';
import { getConnectionOptions } from '@tenlo/server/src/database/connectionOptions.js';
import pg from 'pg';

const URL_FORMAT = 'postgres://USER:PASSWORD@HOST:PORT/tenlo_dev';

/** DATABASE_URL, or a `tenlo_dev` database on localhost under the operating system's user name. */
export function getDevDatabaseUrl() {
  const username = encodeURIComponent(os.userInfo().username);
  const url = URL.parse(process.env.DATABASE_URL || 'postgres://localhost:5432');
  if (!url?.protocol.startsWith('postgres')) {
    throw new Error(
      `DATABASE_URL must have the form ${URL_FORMAT}, with PASSWORD percent-encoded.`,
    );
  }
  url.username ||= process.env.PGUSER ?? username;
  if (url.pathname.length <= 1) url.pathname = '/tenlo_dev';
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await queryCluster(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryCluster(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database with a random name on the server at DATABASE_URL. */
export async function createTemporaryDatabase() {
  const name = `tenlo_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await queryCluster(url, `CREATE DATABASE ${name}`);
  return { name, url, drop: () => queryCluster(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** Runs one statement in the `postgres` database of the server at `databaseUrl`. */
export async function queryCluster(databaseUrl, statement, values) {
  const client = new pg.Client(getConnectionOptions(replaceDatabaseName(databaseUrl, 'postgres')));
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ` +
        `Set DATABASE_URL to ${URL_FORMAT}, with a USER that may create databases.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}
