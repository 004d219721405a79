import {randomUUID} from 'node:crypto';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {range} from 'es-toolkit';
import {beforeEach, describe, expect, test} from 'vitest';
import {createMember, createOwner} from '../../../dev/support/accounts';
import {buildQuoteInput, createChat, listUserMessages, sendQuote} from '../../support/chat';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();
let staff, owner, threadId, params;

beforeEach(async () => {
  ({staff, owner, threadId, params} = await createChat(server));
});

const getPricing = () => owner.call(quoteRoutes.getPricing, {params});
const approveQuote = quoteId => staff.send(quoteRoutes.approveQuote, {params: {threadId, quoteId}});
const rejectQuote = (quoteId, reason) =>
  staff.send(quoteRoutes.rejectQuote, {params: {threadId, quoteId}, body: {reason}});

async function getStatuses(...quoteIds) {
  const {quotes} = await getPricing();
  return quoteIds.map(quoteId => quotes.find(quote => quote.id === quoteId).status);
}

describe('quotes', () => {
  test('a new quote supersedes the undecided one', async () => {
    const firstId = await sendQuote(owner, threadId);
    const secondId = await sendQuote(owner, threadId);

    expect(await getStatuses(firstId, secondId)).toEqual(['superseded', 'sent']);
  });

  test('a superseded quote cannot be approved', async () => {
    const firstId = await sendQuote(owner, threadId);
    await sendQuote(owner, threadId);

    expect(await approveQuote(firstId)).toMatchObject({
      status: 409,
      body: {error: {code: 'quote_not_pending'}},
    });
  });

  test('a double tap makes one quote', async () => {
    const clientId = randomUUID();

    await Promise.all(range(2).map(() => sendQuote(owner, threadId, {clientId})));

    expect((await getPricing()).quotes).toMatchObject([{status: 'sent'}]);
    expect(await listUserMessages(staff, threadId)).toHaveLength(1);
  });

  test.each(range(10))('approval racing a new quote has one outcome (run %i)', async () => {
    const firstId = await sendQuote(owner, threadId);

    const [approval, secondId] = await Promise.all([
      approveQuote(firstId),
      sendQuote(owner, threadId),
    ]);

    expect([approval.status, ...(await getStatuses(firstId, secondId))]).toBeOneOf([
      [204, 'approved', 'sent'],
      [409, 'superseded', 'sent'],
    ]);
  });

  test('approval racing a rejection has one outcome', async () => {
    const quoteId = await sendQuote(owner, threadId);

    const responses = await Promise.all([approveQuote(quoteId), rejectQuote(quoteId, 'Too high')]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  test('a repeated approval succeeds', async () => {
    const quoteId = await sendQuote(owner, threadId);
    await approveQuote(quoteId);

    expect(await approveQuote(quoteId)).toMatchObject({status: 204});
  });

  test('a rejection needs a reason', async () => {
    const {body} = await rejectQuote(await sendQuote(owner, threadId), ' ');

    expect(body.error.fields).toMatchObject([{path: 'reason', code: 'required'}]);
  });

  test('the supplier reads the reason of a rejection', async () => {
    await rejectQuote(await sendQuote(owner, threadId), 'Too high');

    expect((await getPricing()).quotes).toMatchObject([
      {status: 'rejected', rejectReason: 'Too high'},
    ]);
  });

  test('a member cannot quote', async () => {
    const member = await createMember(server, owner, {seesAllOrders: true});

    const response = await member.send(quoteRoutes.sendQuote, {params, body: buildQuoteInput()});

    expect(response.status).toBe(403);
  });

  test('another supplier cannot read the pricing', async () => {
    const rival = await createOwner(server);

    expect(await rival.send(quoteRoutes.getPricing, {params})).toMatchObject({status: 404});
  });
});

describe('the agreed price', () => {
  test('is not set by accepting a custom order', async () => {
    expect((await getPricing()).agreedPrice).toBeNull();
  });

  test('of an accepted catalog order is its stated price', async () => {
    const chat = await createChat(server, {kind: 'catalog', workMode: 'ready_stock'});

    const {agreedPrice} = await chat.owner.call(quoteRoutes.getPricing, {params: chat.params});

    expect(agreedPrice).toEqual({unitPrice: '4.50', currency: 'USD', priceBasis: 1});
  });

  test('stays while a newer quote is undecided', async () => {
    await approveQuote(await sendQuote(owner, threadId, {unitPrice: '4.20'}));

    await sendQuote(owner, threadId, {unitPrice: '4.80'});

    expect((await getPricing()).agreedPrice.unitPrice).toBe('4.20');
  });

  test('follows the newest approved quote', async () => {
    await approveQuote(await sendQuote(owner, threadId, {unitPrice: '4.20'}));

    await approveQuote(await sendQuote(owner, threadId, {unitPrice: '4.80'}));

    expect((await getPricing()).agreedPrice.unitPrice).toBe('4.80');
  });
});

describe('price requests', () => {
  async function requestPrice() {
    const input = {params, body: {clientId: randomUUID()}};
    return (await staff.call(quoteRoutes.requestPrice, input)).payload.requestId;
  }

  function sendReply(requestId, clientId = randomUUID(), chat = {owner, threadId}) {
    return chat.owner.send(quoteRoutes.replyToPriceRequest, {
      params: {threadId: chat.threadId, requestId},
      body: {clientId, unitPrice: '4,20', currency: 'USD', leadDays: '３０'},
    });
  }

  test("a request without a quantity asks about the order's", async () => {
    const id = await requestPrice();

    expect((await getPricing()).priceRequests).toEqual([{id, quantity: 1200, isAnswered: false}]);
  });

  test('a reply is tied to its request', async () => {
    const requestId = await requestPrice();

    const {body: reply} = await sendReply(requestId);

    expect(reply.payload).toMatchObject({requestId, unitPrice: '4.20', leadDays: 30});
    expect((await getPricing()).priceRequests).toMatchObject([{isAnswered: true}]);
  });

  test('a reply is not a quote', async () => {
    await sendReply(await requestPrice());

    expect(await getPricing()).toMatchObject({quotes: [], agreedPrice: null});
  });

  test('a double tap makes one reply', async () => {
    const requestId = await requestPrice();
    const clientId = randomUUID();

    const [first, second] = await Promise.all(range(2).map(() => sendReply(requestId, clientId)));

    expect(second).toMatchObject({status: 200, body: first.body});
  });

  test('a second reply is refused', async () => {
    const requestId = await requestPrice();
    await sendReply(requestId);

    expect((await sendReply(requestId)).body.error.code).toBe('price_request_answered');
  });

  test("a supplier cannot answer another thread's request", async () => {
    const requestId = await requestPrice();

    expect(await sendReply(requestId, randomUUID(), await createChat(server))).toMatchObject({
      status: 404,
    });
  });
});
