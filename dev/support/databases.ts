import {join} from 'node:path';
import pg from 'pg';
import {migrateDatabase} from '../../server/src/platform/database/migrate';
import {createLogger} from '../../server/src/platform/logger';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/seamlane_dev';
const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../../server/migrations');

export const DEV_DATABASE_NAME = new URL(SERVER_URL).pathname.slice(1) || 'seamlane_dev';

export class DatabaseUnreachableError extends Error {}

/** Returns the address of `databaseName` on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(sql: string, values: unknown[] = []) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(cause => {
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${new URL(SERVER_URL).host} (${cause.message || cause.code}): set DATABASE_URL to postgres://user:password@host:5432/seamlane_dev, with a user who can create databases.`,
      {cause},
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(name: string, templateName = 'template0') {
  const {rowCount} = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

export async function prepareMigratedDatabase(name: string) {
  await createDatabaseIfMissing(name);
  await migrateDatabase(getDatabaseUrl(name), MIGRATIONS_DIRECTORY, createLogger('warn'));
}

export async function dropDatabase(name: string) {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
