import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

function getServerUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // A default Linux install accepts the system user on its socket, but asks for a password on TCP.
  const query = existsSync(DEBIAN_SOCKET_DIRECTORY) ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : '';
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres${query}`;
}

async function runAdminQuery(text, values) {
  const client = new pg.Client({
    connectionString: getServerUrl(),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `PostgreSQL is not reachable (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host:5432/postgres`,
      { cause: error },
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` beside the one that DATABASE_URL names, and returns its URL. */
export async function ensureDatabase(name) {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  const url = new URL(getServerUrl());
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name) {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
