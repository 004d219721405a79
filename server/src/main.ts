import {once} from 'node:events';
import {createServer} from 'node:http';
import {join} from 'node:path';
import type {Dependencies} from './platform/context';
import {migrateDatabase} from './platform/database/migrate';
import {serveWebBuilds} from './platform/http/webBuilds';
import {startWorker} from './platform/jobs/worker';
import {createLogger} from './platform/logger';
import {createSmtpMailer} from './platform/mail/mailer';
import {startHeartbeat} from './platform/processes/heartbeat';
import {socketPushSender} from './platform/push';
import {parseSettings, type Settings} from './platform/settings';
import {createDirectoryStorage} from './platform/storage/directoryStorage';
import {createTaskRunner} from './platform/tasks/taskRunner';
import {attachServer, jobHandlers} from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;
/** Node's default of 511 drops connections when thousands of sockets reconnect at once. */
const LISTEN_BACKLOG = 4096;

/** The Sentry and S3 libraries are large, so they load only when their settings are present. */
async function createDependencies(settings: Settings): Promise<Dependencies> {
  const onError = settings.SENTRY_DSN
    ? (await import('./platform/crashReports')).startCrashReports(settings.SENTRY_DSN)
    : undefined;
  const storage = settings.STORAGE_DIRECTORY
    ? createDirectoryStorage(settings.STORAGE_DIRECTORY)
    : await (await import('./platform/storage/s3Storage')).createS3Storage(settings);
  return {
    settings,
    storage,
    logger: createLogger(settings.LOG_LEVEL, {onError}),
    clock: {now: () => new Date()},
    mailer: createSmtpMailer(settings),
    pushSender: socketPushSender,
    tasks: createTaskRunner({directory: import.meta.dirname, extension: '.js', execArgv: []}),
  };
}

/** The listeners stay, because a signal arrives twice when both the terminal and npm send it. */
function waitForStopSignal() {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(settings: Settings) {
  const dependencies = await createDependencies(settings);
  const {logger} = dependencies;
  await migrateDatabase(settings.DATABASE_URL, join(import.meta.dirname, 'migrations'), logger);

  const httpServer = createServer();
  const server = attachServer(httpServer, dependencies, [
    serveWebBuilds(join(import.meta.dirname, '..'), settings.SENTRY_DSN),
  ]);
  const worker =
    settings.PROCESS_ROLE === 'api' ? undefined : await startWorker(server.context, jobHandlers);
  const heartbeat = await startHeartbeat(
    server.context,
    () => worker?.getPoolId(),
    server.reconnectClients,
  );
  if (settings.PROCESS_ROLE !== 'worker') {
    await once(httpServer.listen(settings.PORT, settings.LISTEN_HOST, LISTEN_BACKLOG), 'listening');
  }
  const stopSignal = waitForStopSignal();
  logger.info({role: settings.PROCESS_ROLE, address: httpServer.address()}, 'Started');

  await stopSignal;
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([server.closeConnections(), worker?.stop()]);
  await heartbeat.stop();
  await server.stop();
  logger.info('Stopped');
}

try {
  await runServer(parseSettings(process.env));
} catch (error) {
  const {message, code} = error as NodeJS.ErrnoException;
  process.stderr.write(`Seamlane cannot run. ${message || code}\n`);
  process.exit(1);
}
