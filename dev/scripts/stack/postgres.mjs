import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { PrerequisiteError } from './prerequisites.mjs';

const CONNECTION_TIMEOUT_MS = 10_000;
const DEFAULT_TEST_DATABASE_URL = 'postgres://localhost:5432/postgres';

// The server connects as the OS user when a URL names none; pg reads $USER, which may be unset.
pg.defaults.user = userInfo().username;

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

/** Creates the database of `databaseUrl` if absent. Errors cite the setting `variableName`. */
export async function ensureDatabase(databaseUrl, variableName) {
  const databaseName = getDatabaseName(databaseUrl);
  await runOnServer(databaseUrl, variableName, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

/** Creates an empty database with a random name on the server of TEST_DATABASE_URL. */
export async function createTemporaryDatabase() {
  const databaseName = `congress_agenda_e2e_${randomBytes(8).toString('hex')}`;
  const serverUrl = process.env.TEST_DATABASE_URL || DEFAULT_TEST_DATABASE_URL;
  const url = replaceDatabaseName(serverUrl, databaseName);
  await ensureDatabase(url, 'TEST_DATABASE_URL');

  const drop = () =>
    runOnServer(url, 'TEST_DATABASE_URL', (client) =>
      client.query(`DROP DATABASE ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`),
    );
  return { url, drop };
}

/** Runs `operation` with a client of the maintenance database on the server of `databaseUrl`. */
async function runOnServer(databaseUrl, variableName, operation) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await operation(client);
  } catch (cause) {
    throw new PrerequisiteError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}): ` +
        `start PostgreSQL, or set ${variableName} to a URL whose role has CREATEDB.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}
