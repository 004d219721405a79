import {expect, test} from 'vitest';
import {defineJob} from '../../../server/src/platform/jobs/jobs';
import {createLogger} from '../../../server/src/platform/logger';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer({logger: createLogger('silent')});

async function countJobsAfterCleanup(days) {
  server.clock.advance({days});
  await server.runJob('delete_failed_jobs');
  return server.context.database.execute('SELECT FROM graphile_worker.jobs');
}

test('a job without attempts left is deleted after a week', async () => {
  await defineJob('send_mail', 1).enqueue(server.context, {to: 'lin@tidewater.example'});
  await server.waitForJobs();

  expect(await countJobsAfterCleanup(6)).toBe(1);
  expect(await countJobsAfterCleanup(2)).toBe(0);
});
