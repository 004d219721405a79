import {once} from 'node:events';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {migrateDatabase} from './platform/database/migrate';
import {serveWebBuilds} from './platform/http/webBuilds';
import {startWorker} from './platform/jobs/worker';
import {createLogger} from './platform/logger';
import {createSmtpMailer} from './platform/mail/mailer';
import {parseSettings} from './platform/settings';
import {createDirectoryStorage} from './platform/storage/directoryStorage';
import {createTaskRunner} from './platform/tasks/taskRunner';
import {attachServer, jobHandlers} from './server';

const settings = parseSettings(process.env);
const logger = createLogger(settings.LOG_LEVEL);
await migrateDatabase(settings.DATABASE_URL, join(import.meta.dirname, 'migrations'), logger);

const httpServer = createServer();
const server = attachServer(
  httpServer,
  {
    settings,
    logger,
    clock: {now: () => new Date()},
    mailer: createSmtpMailer(settings),
    storage: createDirectoryStorage(settings.STORAGE_DIRECTORY),
    tasks: createTaskRunner({directory: import.meta.dirname, extension: '.js', execArgv: []}),
  },
  [serveWebBuilds(join(import.meta.dirname, '..'))],
);
const worker = await startWorker(server.context, jobHandlers);
await once(httpServer.listen(settings.PORT), 'listening');
logger.info({port: settings.PORT}, 'Listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await worker.stop();
await server.stop();
