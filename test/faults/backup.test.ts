import {execFile} from 'node:child_process';
import {cp} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {fileRoutes} from '@seamlane/contract/files';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {createChat, listUserMessages, sendMessage} from '../support/chat';
import {createOrder} from '../support/orders';
import {createDeployment} from '../support/productionServer';
import {createStockItem, getStockItem} from '../support/stock';
import {uploadFile} from '../support/uploads';
import {queueMail} from './setup';

const runCommand = promisify(execFile);

let source, target, restoredServer, records;

async function createRecords(server) {
  const chat = await createChat(server);
  const file = await uploadFile(chat.owner, 'document', 'notes.txt', 'Packing list');
  await sendMessage(chat.owner, chat.threadId, '装箱单', {fileIds: [file.id]});
  return {
    ...chat,
    file,
    messages: await listUserMessages(chat.owner, chat.threadId),
    item: await createStockItem(chat.owner),
    mailRecipient: await queueMail(server),
  };
}

// These are the steps of "Backup and restore" in docs/deployment.md.
beforeAll(async () => {
  [source, target] = await Promise.all([createDeployment(), createDeployment()]);
  records = await createRecords(await source.startServer({PROCESS_ROLE: 'api'}));
  const dumpPath = join(source.directory, 'seamlane.dump');

  await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, source.databaseUrl]);
  await cp(join(source.directory, 'files'), join(target.directory, 'files'), {recursive: true});
  await runCommand('pg_restore', [
    '--no-owner',
    '--single-transaction',
    '--dbname',
    target.databaseUrl,
    dumpPath,
  ]);
  restoredServer = await target.startServer();
});

afterAll(() => Promise.all([source.destroy(), target.destroy()]));

test('a restored thread has its messages', async () => {
  const owner = restoredServer.createClient(records.owner);

  expect(await listUserMessages(owner, records.threadId)).toEqual(records.messages);
});

test('a restored stock item is unchanged', async () => {
  const owner = restoredServer.createClient(records.owner);

  expect(await getStockItem(owner, records.item)).toEqual(records.item);
});

test('a restored file has its content', async () => {
  const bytes = await restoredServer.createClient(records.owner).call(fileRoutes.downloadFile, {
    params: {fileId: records.file.id, variant: 'original'},
  });

  expect(bytes.toString()).toBe('Packing list');
});

test('order references continue after a restore', async () => {
  const order = await createOrder(restoredServer.createClient(records.staff));

  expect(order.reference).toBe('SL-1002');
});

test('mail that was queued at the backup is sent after the restore', async () => {
  await expect.poll(() => target.listMailTo(records.mailRecipient)).toHaveLength(1);
});
