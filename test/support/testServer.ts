import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createAdjustableClock} from '../../dev/support/adjustableClock';
import {createApiClient} from '../../dev/support/apiClient';
import {startMailCatcher} from '../../dev/support/mailCatcher';
import {startSourceServer} from '../../dev/support/sourceServer';
import {startWorker} from '../../server/src/platform/jobs/worker';
import {createLogger} from '../../server/src/platform/logger';
import {jobHandlers} from '../../server/src/server';
import {createTestDatabase} from './templateDatabase';
import {waitUntil} from './waitUntil';

/** Never repeats a value, so records that are created within one millisecond keep their order. */
function createIncreasingTimeSource() {
  let lastTimeMs = 0;
  return () => {
    lastTimeMs = Math.max(Date.now(), lastTimeMs + 1);
    return lastTimeMs;
  };
}

/**
 * Starts the real server with its own database, SMTP server, storage directory and clock.
 * Queued jobs run as usual. Scheduled jobs run only through `runJob`.
 */
export async function startTestServer({
  environment = {},
  webHandlers = [],
  logger = createLogger('error'),
} = {}) {
  const database = await createTestDatabase();
  const mailCatcher = await startMailCatcher();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'seamlane-test-'));
  const clock = createAdjustableClock(createIncreasingTimeSource());
  const httpServer = createServer();
  const server = await startSourceServer({
    httpServer,
    host: '127.0.0.1',
    port: 0,
    clock,
    logger,
    webHandlers,
    environment: {
      DATABASE_URL: database.url,
      SMTP_URL: mailCatcher.url,
      STORAGE_DIRECTORY: storageDirectory,
      ...environment,
    },
  });
  const {url, context} = server;
  const worker = await startWorker(
    context,
    jobHandlers.map(handler => ({...handler, schedule: undefined})),
  );

  return {
    url,
    context,
    clock,
    anonymous: createApiClient(url),
    listMailTo: mailCatcher.listMailTo,
    /** Returns the mail at `index` of those sent to `address`, once it has arrived. */
    waitForMail: (address, index = 0) => waitUntil(() => mailCatcher.listMailTo(address)[index]),
    runJob: (name, payload?) =>
      jobHandlers.find(handler => handler.name === name).run(context, payload),
    /** Resolves when no queued job is due or running. */
    waitForJobs: (timeoutMs?) =>
      waitUntil(async () => {
        const dueCount = await context.database.execute(
          `SELECT FROM graphile_worker.jobs
           WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`,
        );
        return dueCount === 0;
      }, timeoutMs),
    async stop() {
      await worker.stop();
      httpServer.closeAllConnections();
      await server.stop();
      await mailCatcher.stop();
      await database.drop();
      await rm(storageDirectory, {recursive: true});
    },
  };
}
