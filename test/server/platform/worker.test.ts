import {range} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {defineJob} from '../../../server/src/platform/jobs/jobs';
import {startWorker} from '../../../server/src/platform/jobs/worker';
import {createLogger} from '../../../server/src/platform/logger';
import {setUpTestServer} from '../../support/serverFixture';
import {startTcpProxy} from '../../support/tcpProxy';
import {waitUntil} from '../../support/waitUntil';

const server = setUpTestServer();
const blockingJob = defineJob('blocking', 1);
const laterJob = defineJob('later');

async function startProxiedWorker(handlers) {
  const {context} = server;
  const databaseProxy = await startTcpProxy(context.settings.DATABASE_URL);
  onTestFinished(databaseProxy.stop);
  const logLines = [];
  const worker = await startWorker(
    {
      ...context,
      settings: {...context.settings, DATABASE_URL: databaseProxy.url},
      logger: createLogger('warn', {destination: {write: line => logLines.push(line)}}),
    },
    handlers,
  );
  onTestFinished(worker.stop);
  return {
    databaseProxy,
    countLostResults: () => logLines.filter(line => line.includes('Failed to complete')).length,
  };
}

test('a worker runs jobs again after an outage that lost several results', async () => {
  const runningJobs = [];
  let hasLaterJobRun = false;
  const {databaseProxy, countLostResults} = await startProxiedWorker([
    blockingJob.createHandler(
      () => new Promise((resolve, reject) => runningJobs.push({resolve, reject})),
    ),
    laterJob.createHandler(async () => (hasLaterJobRun = true)),
  ]);
  await Promise.all(range(3).map(() => blockingJob.enqueue(server.context, {})));
  await waitUntil(() => runningJobs.length === 3);

  databaseProxy.startOutage();
  for (const index of range(2)) {
    runningJobs[index].resolve();
    await waitUntil(() => countLostResults() > index);
  }
  runningJobs[2].reject(new Error('The database is unreachable'));
  databaseProxy.resumeForwarding();
  await laterJob.enqueue(server.context, {});

  await expect.poll(() => hasLaterJobRun).toBe(true);
});
