import {createServer} from 'node:http';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {Router} from 'express';
import createPrettyStream from 'pino-pretty';
import {startWorker} from '../server/src/platform/jobs/worker';
import {createLogger} from '../server/src/platform/logger';
import {jobHandlers} from '../server/src/server';
import {serveMailPage} from './mailPage';
import {loadSampleDataOnce} from './sampleData';
import {SAMPLE_LOGINS} from './sampleData/accounts';
import {TEST_PASSWORD} from './support/accounts';
import {createAdjustableClock} from './support/adjustableClock';
import {
  DatabaseUnreachableError,
  DEV_DATABASE_NAME,
  dropDatabase,
  getDatabaseUrl,
  prepareMigratedDatabase,
} from './support/databases';
import {startMailCatcher} from './support/mailCatcher';
import {startSourceServer} from './support/sourceServer';
import {createViteRouter} from './viteHandlers';

const {values: options} = parseArgs({
  options: {reset: {type: 'boolean'}, host: {type: 'string', default: '127.0.0.1'}},
});

try {
  if (options.reset) {
    await dropDatabase(DEV_DATABASE_NAME);
  }
  await prepareMigratedDatabase(DEV_DATABASE_NAME);
} catch (error) {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
}

const httpServer = createServer();
const clock = createAdjustableClock();
const mailCatcher = await startMailCatcher();
const server = await startSourceServer({
  httpServer,
  host: options.host,
  port: Number(process.env.PORT || 3000),
  clock,
  logger: createLogger('info', {destination: createPrettyStream()}),
  environment: {
    SMTP_URL: mailCatcher.url,
    STORAGE_DIRECTORY: join(import.meta.dirname, '../.data/files'),
    ...process.env,
    DATABASE_URL: getDatabaseUrl(DEV_DATABASE_NAME),
  },
  webHandlers: [
    Router().get('/dev/mail', serveMailPage(mailCatcher.messages)),
    await createViteRouter(httpServer),
  ],
});
await loadSampleDataOnce({...server, clock});
await startWorker(server.context, jobHandlers);

console.log(`
Seamlane is running.

  Supplier app   ${server.url}/
  Back office    ${server.url}/office
  API            ${server.url}/api/openapi.json
  Caught mail    ${server.url}/dev/mail

Test logins, all with the password ${TEST_PASSWORD}:

${SAMPLE_LOGINS.map(({email, description}) => `  ${email.padEnd(32)}${description}`).join('\n')}
`);
