import {range} from 'es-toolkit';
import {beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {defineJob} from '../../../server/src/platform/jobs/jobs';
import {startWorker} from '../../../server/src/platform/jobs/worker';
import {createLogger} from '../../../server/src/platform/logger';
import {setUpTestServer} from '../../support/serverFixture';
import {startTcpProxy} from '../../support/tcpProxy';
import {waitUntil} from '../../support/waitUntil';

const server = setUpTestServer();
const blockingJob = defineJob('blocking', 1);
const laterJob = defineJob('later');

let databaseProxy;

beforeEach(async () => {
  databaseProxy = await startTcpProxy(server.context.settings.DATABASE_URL);
  return databaseProxy.stop;
});

async function startProxiedWorker() {
  const {context} = server;
  const logLines = [];
  const blockedJobs = [];
  const runLaterJob = vi.fn();
  const worker = await startWorker(
    {
      ...context,
      settings: {...context.settings, DATABASE_URL: databaseProxy.url},
      logger: createLogger('debug', {destination: {write: line => logLines.push(line)}}),
    },
    [
      blockingJob.createHandler(
        () => new Promise((resolve, reject) => blockedJobs.push({resolve, reject})),
      ),
      laterJob.createHandler(runLaterJob),
    ],
  );
  onTestFinished(worker.stop);
  return {
    blockedJobs,
    runLaterJob,
    countLogLines: text => logLines.filter(line => line.includes(text)).length,
  };
}

test('a worker runs jobs again after an outage that lost several results', async () => {
  const {blockedJobs, runLaterJob, countLogLines} = await startProxiedWorker();
  await Promise.all(range(3).map(() => blockingJob.enqueue(server.context, {})));
  await waitUntil(() => blockedJobs.length === 3);

  databaseProxy.startOutage();
  for (const index of range(2)) {
    blockedJobs[index].resolve();
    await waitUntil(() => countLogLines('Failed to complete') > index);
  }
  blockedJobs[2].reject(new Error('The database is unreachable'));
  databaseProxy.resumeForwarding();
  await laterJob.enqueue(server.context, {});

  await expect.poll(() => runLaterJob).toHaveBeenCalled();
});

test('a worker runs jobs after the database refused some connections at its start', async () => {
  const [{runLaterJob, countLogLines}] = await Promise.all([
    startProxiedWorker(),
    databaseProxy.waitForConnection().then(databaseProxy.refuseNewConnections),
  ]);
  await waitUntil(() => countLogLines('Failed to acquire job'));

  databaseProxy.resumeForwarding();
  await laterJob.enqueue(server.context, {});

  await expect.poll(() => runLaterJob).toHaveBeenCalled();
});
