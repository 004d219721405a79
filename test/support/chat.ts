import {randomUUID} from 'node:crypto';
import {chatRoutes} from '@seamlane/contract/chat';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {createOwner, createStaff} from '../../dev/support/accounts';
import {createAcceptedThread} from './orders';

/** Creates an accepted order of 1,200 pieces with a target of 4.50 USD, and both of its sides. */
export async function createChat(server, orderOverrides = {}) {
  const staff = await createStaff(server);
  const owner = await createOwner(server);
  const {orderId, threadId} = await createAcceptedThread(staff, owner, orderOverrides);
  return {staff, owner, orderId, threadId, params: {threadId}};
}

export function sendMessage(user, threadId, body, overrides = {}) {
  return user.call(user.businessId ? chatRoutes.sendMessage : chatRoutes.sendOfficeMessage, {
    params: {threadId},
    body: {clientId: randomUUID(), body, ...overrides},
  });
}

export function getMessagePage(user, threadId, query = {}) {
  const route = user.businessId ? chatRoutes.listMessages : chatRoutes.listOfficeMessages;
  return user.call(route, {params: {threadId}, query});
}

/** Returns the newest messages that people sent, without the system lines. */
export async function listUserMessages(user, threadId) {
  const {items} = await getMessagePage(user, threadId, {limit: 100});
  return items.filter(message => message.kind !== 'system');
}

export function buildQuoteInput(overrides = {}) {
  return {
    clientId: randomUUID(),
    unitPrice: '4.20',
    currency: 'USD',
    moq: 1000,
    leadDays: 30,
    terms: 'FOB Ningbo',
    ...overrides,
  };
}

/** Sends a quote and returns its id. */
export async function sendQuote(owner, threadId, overrides = {}) {
  const message = await owner.call(quoteRoutes.sendQuote, {
    params: {threadId},
    body: buildQuoteInput(overrides),
  });
  return message.payload.quoteId;
}

export async function markAllRead(user, threadId) {
  const {lastSeq: seq} = await getMessagePage(user, threadId);
  const route = user.businessId ? chatRoutes.markThreadRead : chatRoutes.markOfficeThreadRead;
  await user.call(route, {params: {threadId}, body: {seq}});
}

/** Appends "Message 1" to "Message <count>" from `staff`, to a thread that already has a message. */
export function insertMessageHistory(server, staff, threadId, count) {
  return server.context.database.execute(
    `WITH chat AS (
       UPDATE thread_chats SET last_seq = last_seq + $3, hq_message_count = hq_message_count + $3
       WHERE thread_id = $1 RETURNING last_seq - $3 AS previous_seq
     )
     INSERT INTO messages (thread_id, seq, sender_kind, sender_id, kind, body, urgent, created_at)
     SELECT $1, previous_seq + number, 'hq', $2, 'text', 'Message ' || number, false, $4
     FROM chat, generate_series(1, $3) AS number`,
    [threadId, staff.userId, count, server.clock.now()],
  );
}
