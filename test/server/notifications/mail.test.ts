import {getCalendarDate} from '@seamlane/contract';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {offerRoutes} from '@seamlane/contract/offers';
import {beforeEach, describe, expect, test} from 'vitest';
import {createOwner} from '../../../dev/support/accounts';
import {runTransaction} from '../../../server/src/platform/context';
import {jobHandlers} from '../../../server/src/server';
import {offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {disableToggle, setUpThread} from './setup';

const server = setUpTestServer();

beforeEach(() => server.clock.setTime(`${getCalendarDate(Date.now())}T05:00:00+08:00`));

/** Advances the clock, runs the scheduled job as two workers would, and waits for the mail jobs. */
async function runAfter(duration, jobName) {
  server.clock.advance(duration);
  await Promise.all([server.runJob(jobName), server.runJob(jobName)]);
  await server.waitForJobs();
}

describe('the digest', () => {
  const runDigestsAfter = duration => runAfter(duration, 'enqueue_digests');

  test('is not sent before two hours', async () => {
    const {owner, sendMessage} = await setUpThread(server);
    await sendMessage('Hello');

    await runDigestsAfter({minutes: 115});

    expect(server.listMailTo(owner.email)).toEqual([]);
  });

  test('is sent once by two workers, with the unread messages and a link', async () => {
    const {owner, threadId, reference, sendMessage} = await setUpThread(server);
    await sendMessage('Is the rib in?');
    await sendMessage('And the cords?');

    await runDigestsAfter({hours: 2});

    const mails = server.listMailTo(owner.email);
    expect(mails).toMatchObject([
      {subject: `2 unread messages: ${reference} · Organic cotton crew tee`},
    ]);
    expect(mails[0].text).toMatch(/Is the rib in\?.*And the cords\?/s);
    expect(mails[0].text).toContain(`${server.url}/orders/${threadId}/chat`);
  });

  test("is written in the user's language", async () => {
    const {owner, sendMessage} = await setUpThread(server, {language: 'zh'});
    await sendMessage('你好');

    await runDigestsAfter({hours: 2});

    expect(server.listMailTo(owner.email)[0].subject).toContain('1 条未读消息');
  });

  test('is dropped when the messages are read after it was queued', async () => {
    const {owner, sendMessage, readThrough} = await setUpThread(server);
    const message = await sendMessage('Hello');
    server.clock.advance({hours: 2});

    // The worker sees the queued job only once this transaction commits.
    await runTransaction(server.context, async transaction => {
      await jobHandlers.find(({name}) => name === 'enqueue_digests').run(transaction);
      await readThrough(message);
    });

    await server.waitForJobs();
    expect(server.listMailTo(owner.email)).toEqual([]);
  });

  test("for a later message waits for midnight in the business's time zone", async () => {
    const {owner, sendMessage} = await setUpThread(server);
    await sendMessage('First');
    await runDigestsAfter({hours: 2});
    await sendMessage('Second');

    await runDigestsAfter({hours: 16, minutes: 30});
    expect(server.listMailTo(owner.email)).toHaveLength(1);

    await runDigestsAfter({hours: 1});
    expect(server.listMailTo(owner.email)).toHaveLength(2);
  });

  test('is not repeated for the same message', async () => {
    const {owner, sendMessage} = await setUpThread(server);
    await sendMessage('Hello');
    await runDigestsAfter({hours: 2});

    await runDigestsAfter({days: 1});

    expect(server.listMailTo(owner.email)).toHaveLength(1);
  });

  test.each(['mail', 'messages'])('is not sent while %s is switched off', async toggle => {
    const {owner, sendMessage} = await setUpThread(server);
    await disableToggle(owner, toggle);
    await sendMessage('Hello');

    await runDigestsAfter({hours: 2});

    expect(server.listMailTo(owner.email)).toEqual([]);
  });
});

describe('the five-minute mail', () => {
  const runUnseenMailsAfter = minutes => runAfter({minutes}, 'enqueue_unseen_mails');

  test('is sent once for an unseen offer, and not earlier', async () => {
    const {staff, owner} = await setUpThread(server);
    const {reference} = await offerOrder(staff, [owner]);

    await runUnseenMailsAfter(3);
    expect(server.listMailTo(owner.email)).toEqual([]);

    await runUnseenMailsAfter(2);
    expect(server.listMailTo(owner.email)).toMatchObject([
      {subject: `New offer: ${reference} · Organic cotton crew tee`},
    ]);
  });

  test('is not sent for an offer that was seen', async () => {
    const {staff, owner} = await setUpThread(server);
    const {threadIds} = await offerOrder(staff, [owner]);
    await owner.call(notificationRoutes.readNotifications, {
      body: {path: `/offers/${threadIds[0]}`},
    });

    await runUnseenMailsAfter(5);

    expect(server.listMailTo(owner.email)).toEqual([]);
  });

  test('is not sent for an offer that a rival has taken', async () => {
    const {staff, owner} = await setUpThread(server);
    const rival = await createOwner(server);
    const {threadIds} = await offerOrder(staff, [owner, rival]);
    await rival.call(offerRoutes.acceptOffer, {params: {threadId: threadIds[1]}});

    await runUnseenMailsAfter(5);

    expect(server.listMailTo(owner.email)).toEqual([]);
  });

  test('holds all the unread urgent messages of a thread, and no ordinary one', async () => {
    const {owner, sendMessage} = await setUpThread(server);
    await sendMessage('Stop cutting', {urgent: true});
    await sendMessage('Call me', {urgent: true});
    await sendMessage('Thanks');

    await runUnseenMailsAfter(5);

    const mails = server.listMailTo(owner.email);
    expect(mails).toMatchObject([{text: expect.stringMatching(/Stop cutting.*Call me/s)}]);
    expect(mails[0].text).not.toContain('Thanks');
  });

  test('is not sent for an urgent message that was read', async () => {
    const {owner, sendMessage, readThrough} = await setUpThread(server);
    await readThrough(await sendMessage('Stop cutting', {urgent: true}));

    await runUnseenMailsAfter(5);

    expect(server.listMailTo(owner.email)).toEqual([]);
  });

  test('is not sent while mail is switched off', async () => {
    const {owner, sendMessage} = await setUpThread(server);
    await disableToggle(owner, 'mail');
    await sendMessage('Stop cutting', {urgent: true});

    await runUnseenMailsAfter(5);

    expect(server.listMailTo(owner.email)).toEqual([]);
  });
});
