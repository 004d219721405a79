import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {noop} from 'es-toolkit';
import {createApiClient} from '../../dev/support/apiClient';
import {startMailCatcher} from '../../dev/support/mailCatcher';
import {createDatabase} from '../../server/src/platform/database/database';
import {createPool} from '../../server/src/platform/database/pool';
import {createLogger} from '../../server/src/platform/logger';
import {createTestDatabase} from './templateDatabase';
import {waitUntil} from './waitUntil';

const START_TIMEOUT_MS = 60_000;
const START_ENTRY_PATTERN = /^.*"msg":"Started"}$/m;

/** Runs the command of `npm start` with only the variables of `environment`. */
function spawnServer(environment) {
  const child = spawn(process.execPath, ['--enable-source-maps', 'dist/server/main.js'], {
    env: environment,
  });
  const closure = once(child, 'close');
  let output = '';
  let isRunning = true;
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  child.on('close', () => (isRunning = false));

  return {
    pid: child.pid,
    getOutput: () => output,
    isRunning: () => isRunning,
    /** Returns the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await closure;
      return exitCode;
    },
  };
}

/**
 * Starts the built server on a loopback port that the system chooses, so the links that it writes
 * lack the port. It rejects with the server's output when the start fails.
 */
export async function startProductionServer(settings) {
  const environment = {
    LISTEN_HOST: '127.0.0.1',
    PORT: 0,
    PUBLIC_URL: 'http://127.0.0.1',
    MAIL_FROM: 'orders@seamlane.example',
    ...settings,
  };
  const server = spawnServer(environment);
  const findStartEntry = () => server.getOutput().match(START_ENTRY_PATTERN)?.[0];

  await waitUntil(() => findStartEntry() || !server.isRunning(), START_TIMEOUT_MS).catch(noop);
  if (!findStartEntry()) {
    throw new Error(`Exit code ${await server.stop('SIGKILL')}: ${server.getOutput()}`);
  }
  const {address} = JSON.parse(findStartEntry());
  return {...server, environment, url: address && `http://127.0.0.1:${address.port}`};
}

/** Creates an empty database, an SMTP server and a directory, which built server processes share. */
export async function createDeployment() {
  const {url: databaseUrl, drop: dropDatabase} = await createTestDatabase('template0');
  const pool = createPool(databaseUrl, 2, createLogger('silent'));
  const database = createDatabase(pool);
  const mailCatcher = await startMailCatcher();
  const directory = await mkdtemp(join(tmpdir(), 'seamlane-test-'));
  const servers = [];

  return {
    database,
    databaseUrl,
    directory,
    smtpUrl: mailCatcher.url,
    listMailTo: mailCatcher.listMailTo,
    /** The result can be passed wherever test support takes a `server`. */
    async startServer(settings = {}) {
      const server = await startProductionServer({
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: 5,
        SMTP_URL: mailCatcher.url,
        STORAGE_DIRECTORY: join(directory, 'files'),
        ...settings,
      });
      servers.push(server);
      return {
        ...server,
        context: {database, clock: {now: () => new Date()}},
        anonymous: createApiClient(server.url),
        createClient: user => ({...user, ...createApiClient(server.url, user.token)}),
        listMailTo: mailCatcher.listMailTo,
      };
    },
    async destroy() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await pool.end();
      await mailCatcher.stop();
      await dropDatabase();
      await rm(directory, {recursive: true});
    },
  };
}
