import {expect, onTestFinished, test} from 'vitest';
import {createChat, sendMessage} from '../support/chat';
import {connectSocket} from '../support/socketClient';
import {startTcpProxy} from '../support/tcpProxy';
import {waitUntil} from '../support/waitUntil';
import {queueMail, RECOVERY_TIMEOUT, setUpDeployment} from './setup';

async function startProxiedServer(deployment) {
  const databaseProxy = await startTcpProxy(deployment.databaseUrl);
  const smtpProxy = await startTcpProxy(deployment.smtpUrl);
  onTestFinished(databaseProxy.stop);
  onTestFinished(smtpProxy.stop);
  const server = await deployment.startServer({
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
  });
  return {...server, databaseProxy, smtpProxy};
}

/** Leaves the server's worker in the middle of a mail job, and returns the recipient. */
async function stallMailJob(server) {
  server.smtpProxy.stallConnections();
  const [email] = await Promise.all([queueMail(server), server.smtpProxy.waitForConnection()]);
  return email;
}

async function waitForHeartbeat({database}) {
  const {startTime} = await database.queryRow('SELECT now() AS start_time');
  await waitUntil(() =>
    database.execute('SELECT FROM server_processes WHERE seen_at > $1', [startTime]),
  );
}

/** Kills the only process and backdates its heartbeat, so that it counts as dead at once. */
async function killServer({database}, server) {
  await server.stop('SIGKILL');
  await database.execute(`UPDATE server_processes SET seen_at = seen_at - interval '20 seconds'`);
}

async function getHealthStatus(server) {
  return (await fetch(`${server.url}/healthz`)).status;
}

test('another process takes over the job of a killed worker', async () => {
  const deployment = await setUpDeployment();
  const server = await startProxiedServer(deployment);
  const email = await stallMailJob(server);

  await killServer(deployment, server);
  await deployment.startServer();

  await expect.poll(() => deployment.listMailTo(email), RECOVERY_TIMEOUT).toHaveLength(1);
});

test('another process takes over from a worker that was killed after a database outage', async () => {
  const deployment = await setUpDeployment();
  const server = await startProxiedServer(deployment);
  server.databaseProxy.startOutage();
  await expect.poll(server.getOutput).toContain('Job runner restart failed');
  server.databaseProxy.resumeForwarding();
  const email = await stallMailJob(server);
  await waitForHeartbeat(deployment);

  await killServer(deployment, server);
  await deployment.startServer();

  await expect.poll(() => deployment.listMailTo(email), RECOVERY_TIMEOUT).toHaveLength(1);
});

test('a job that fails during a database outage is retried', async () => {
  const deployment = await setUpDeployment();
  const server = await startProxiedServer(deployment);
  const email = await stallMailJob(server);

  server.databaseProxy.startOutage();
  server.smtpProxy.startOutage();
  await expect.poll(server.getOutput).toContain('Heartbeat failed');
  server.databaseProxy.resumeForwarding();
  server.smtpProxy.resumeForwarding();

  await expect.poll(() => deployment.listMailTo(email)).toHaveLength(1);
});

test('the health check follows the database', async () => {
  const server = await startProxiedServer(await setUpDeployment());

  server.databaseProxy.startOutage();
  expect(await getHealthStatus(server)).toBe(503);

  server.databaseProxy.resumeForwarding();
  await expect.poll(() => getHealthStatus(server)).toBe(200);
});

test('after a database outage a client is made to reconnect, and hears other processes again', async () => {
  const deployment = await setUpDeployment();
  const [server, otherServer] = await Promise.all([
    startProxiedServer(deployment),
    deployment.startServer(),
  ]);
  const {staff, owner, threadId} = await createChat(otherServer);
  const {socket} = await connectSocket(server, owner);

  server.databaseProxy.startOutage();
  server.databaseProxy.resumeForwarding();
  await expect.poll(() => socket.connected).toBe(false);
  const connection = await connectSocket(server, owner);
  await sendMessage(staff, threadId, 'The fabric is booked.');

  expect(await connection.waitForEvent('message.created')).toMatchObject({threadId});
});

test('a shutdown during a database outage exits cleanly', async () => {
  const server = await startProxiedServer(await setUpDeployment());

  server.databaseProxy.startOutage();

  expect(await server.stop(), server.getOutput()).toBe(0);
});
