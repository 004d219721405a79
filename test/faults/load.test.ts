import {mkdir, rename, symlink, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {fileRoutes} from '@seamlane/contract/files';
import {sumBy} from 'es-toolkit';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {createDeployment} from '../support/productionServer';
import {getStockItem} from '../support/stock';
import {startTcpProxy} from '../support/tcpProxy';
import {RECOVERY_TIMEOUT} from './setup';
import {createWorkload, HOLD_QUANTITY, INITIAL_QUANTITY} from './workload';

const ORDERS_BETWEEN_FAULTS = 8;

let deployment, databaseProxy, smtpProxy, secondServerProxy, settings, servers, workload;

/** Atomically points the storage path at `target`. Every write fails while that is a regular file. */
async function linkStorage(target) {
  const temporaryLink = join(deployment.directory, 'next');
  await symlink(join(deployment.directory, target), temporaryLink);
  await rename(temporaryLink, settings.STORAGE_DIRECTORY);
}

async function killAndRestartServer() {
  await servers[1].stop('SIGKILL');
  servers[1] = await deployment.startServer(settings);
  secondServerProxy.setTarget(servers[1].url);
}

async function terminateDatabaseSessions() {
  await deployment.database.execute(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
}

async function interruptDatabase() {
  databaseProxy.startOutage();
  await workload.waitForFailures(100);
  databaseProxy.resumeForwarding();
}

async function interruptSmtp() {
  smtpProxy.startOutage();
  await smtpProxy.waitForConnection();
  await workload.waitForOrders(ORDERS_BETWEEN_FAULTS);
  smtpProxy.resumeForwarding();
}

async function interruptStorage() {
  await linkStorage('regular-file');
  await workload.waitForFailures(10, fileRoutes.uploadFile);
  await linkStorage('files');
}

async function selectIds(sql) {
  const rows = await deployment.database.queryRows(sql);
  return rows.map(row => row.id).sort();
}

beforeAll(async () => {
  deployment = await createDeployment();
  databaseProxy = await startTcpProxy(deployment.databaseUrl);
  smtpProxy = await startTcpProxy(deployment.smtpUrl);
  settings = {
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
    STORAGE_DIRECTORY: join(deployment.directory, 'storage'),
  };
  await mkdir(join(deployment.directory, 'files'));
  await writeFile(join(deployment.directory, 'regular-file'), '');
  await linkStorage('files');
  servers = await Promise.all([deployment.startServer(settings), deployment.startServer(settings)]);
  // A restarted process has a new port, and its client needs a constant address.
  secondServerProxy = await startTcpProxy(servers[1].url);
});

beforeAll(async () => {
  workload = await createWorkload(servers, [servers[0].url, secondServerProxy.url]);
  const faults = [
    killAndRestartServer,
    terminateDatabaseSessions,
    interruptDatabase,
    interruptSmtp,
    interruptStorage,
  ];
  for (const injectFault of faults) {
    await workload.runDuring(async () => {
      await workload.waitForOrders(ORDERS_BETWEEN_FAULTS);
      await injectFault();
      await workload.waitForOrders(ORDERS_BETWEEN_FAULTS);
    });
  }
});

afterAll(async () => {
  workload?.subscribers.forEach(subscriber => subscriber.close());
  await deployment.destroy();
  databaseProxy.stop();
  smtpProxy.stop();
  secondServerProxy.stop();
});

test.each([
  ['orderIds', 'SELECT id FROM orders'],
  ['messageIds', 'SELECT client_id AS id FROM messages WHERE client_id IS NOT NULL'],
  ['holdIds', `SELECT id FROM stock_requests`],
  ['shippedThreadIds', 'SELECT thread_id AS id FROM shipments'],
])('the acknowledged %s are each stored once', async (name, sql) => {
  expect(await selectIds(sql)).toEqual(workload.acknowledged[name].toSorted());
});

test('every acknowledged upload has its content', async () => {
  for (const {id, content} of workload.acknowledged.files) {
    const bytes = await workload.staff.call(fileRoutes.downloadOfficeFile, {
      params: {fileId: id, variant: 'original'},
    });

    expect(bytes.toString()).toBe(content);
  }
});

test('each order has one winner, and only that supplier was told so', async () => {
  const winningThreadIds = await selectIds(
    `SELECT threads.id FROM orders
     LEFT JOIN threads ON order_id = orders.id AND business_id = winner_business_id AND offer_state = 'accepted'`,
  );

  expect(winningThreadIds).toEqual(workload.acknowledged.wonThreadIds.toSorted());
});

test('each hold is either still held or deducted once', async () => {
  const {owners, acknowledged} = workload;
  const items = await Promise.all(owners.map(owner => getStockItem(owner, owner.item)));
  const variants = items.flatMap(item => item.variants);

  const shippedQuantity = acknowledged.shippedThreadIds.length * HOLD_QUANTITY;
  expect({
    onHand: sumBy(variants, variant => variant.qty),
    held: sumBy(variants, variant => variant.held),
  }).toEqual({
    onHand: owners.length * INITIAL_QUANTITY - shippedQuantity,
    held: acknowledged.holdIds.length * HOLD_QUANTITY - shippedQuantity,
  });
});

test('the ledger of each item adds up to its quantity on hand', async () => {
  const mismatchedItemIds = await selectIds(
    `SELECT item_id AS id FROM stock_variants variants
     WHERE qty IS DISTINCT FROM (
       SELECT sum(on_hand_after - on_hand_before) FROM stock_ledger WHERE item_id = variants.item_id
     )`,
  );

  expect(mismatchedItemIds).toEqual([]);
});

test.each([0, 1])('the client of process %i catches up on every message', async index => {
  const {messageIds} = workload.subscribers[index];
  const listMissingIds = () => workload.acknowledged.messageIds.filter(id => !messageIds.has(id));

  await expect.poll(listMissingIds, RECOVERY_TIMEOUT).toEqual([]);
});

test('every queued mail is delivered', async () => {
  const listMissingRecipients = () =>
    workload.acknowledged.mailRecipients.filter(email => deployment.listMailTo(email).length === 0);

  await expect.poll(listMissingRecipients, RECOVERY_TIMEOUT).toEqual([]);
});

test('both processes outlive the faults', () => {
  expect(servers.map(server => server.isRunning())).toEqual([true, true]);
});
