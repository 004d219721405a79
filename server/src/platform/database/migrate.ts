import {runMigrations as migrateJobQueue} from 'graphile-worker';
import {runner as runMigrationFiles} from 'node-pg-migrate';
import pg from 'pg';
import type {Logger} from 'pino';
import {createWorkerLogger} from '../jobs/runner';

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(
  connectionString: string,
  migrationsDirectory: string,
  logger: Logger,
): Promise<void> {
  const client = new pg.Client({connectionString});
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('seamlane.migrations'))`);
    await migrateJobQueue({connectionString, logger: createWorkerLogger(logger)});
    const appliedMigrations = await runMigrationFiles({
      dbClient: client,
      dir: migrationsDirectory,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: message => logger.debug(message),
    });
    for (const {name} of appliedMigrations) {
      logger.info({name}, 'Applied migration');
    }
  } finally {
    await client.end();
  }
}
