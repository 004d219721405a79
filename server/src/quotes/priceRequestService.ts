import type {Message} from '@seamlane/contract/chat';
import type {PriceReplyInput, PriceRequestInput} from '@seamlane/contract/quotes';
import {postClientMessage} from '../chat/postingService';
import {notifyThreads} from '../notifications/notifyService';
import type {OfficeActor, SupplierActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import {
  getPriceTextValues,
  postPricingMessage,
  recordPricingChange,
  requireRecordCapacity,
} from './pricingService';
import * as queries from './queries';

export function requestPrice(
  context: Context,
  actor: OfficeActor,
  threadId: string,
  {clientId, quantity, note}: PriceRequestInput,
): Promise<Message> {
  return postPricingMessage(context, actor, {threadId, clientId}, async (transaction, thread) => {
    const {database, clock} = transaction;
    const {priceRequestCount} = await queries.countPricingRecords(database, threadId);
    requireRecordCapacity(priceRequestCount);
    const request = await queries.insertPriceRequest(database, threadId, quantity, clock.now());
    await notifyThreads(transaction, [threadId], {code: 'price_requested', destination: 'chat'});
    await recordPricingChange(transaction, actor, thread, {
      type: 'price_request.sent',
      values: request,
    });
    return postClientMessage(transaction, actor, threadId, {
      clientId,
      kind: 'price_request',
      body: note,
      payload: request,
    });
  });
}

export function replyToPriceRequest(
  context: Context,
  actor: SupplierActor,
  {threadId, requestId}: {threadId: string; requestId: string},
  {clientId, note, ...figures}: PriceReplyInput,
): Promise<Message> {
  return postPricingMessage(context, actor, {threadId, clientId}, async (transaction, thread) => {
    const {database, clock} = transaction;
    const request = requireFound(await queries.selectPriceRequest(database, threadId, requestId));
    if (request.answeredAt !== null) {
      throw new ApiError('price_request_answered');
    }
    await queries.markPriceRequestAnswered(database, requestId, clock.now());
    await recordPricingChange(transaction, actor, thread, {
      type: 'price_request.answered',
      values: {requestId, ...getPriceTextValues(figures)},
    });
    return postClientMessage(transaction, actor, threadId, {
      clientId,
      kind: 'price_reply',
      body: note,
      payload: {requestId, quantity: request.quantity, ...figures},
    });
  });
}
