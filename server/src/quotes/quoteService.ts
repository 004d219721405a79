import type {Message} from '@seamlane/contract/chat';
import type {QuoteInput} from '@seamlane/contract/quotes';
import {postClientMessage, postSystemMessages} from '../chat/postingService';
import {notifyThreads} from '../notifications/notifyService';
import type {OfficeActor, SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import {lockWritableThread} from '../threads/access';
import {
  getPriceTextValues,
  postPricingMessage,
  recordPricingChange,
  requireRecordCapacity,
} from './pricingService';
import * as queries from './queries';

export function sendQuote(
  context: Context,
  actor: SupplierActor,
  threadId: string,
  input: QuoteInput,
): Promise<Message> {
  const {clientId, terms, ...figures} = input;
  return postPricingMessage(context, actor, {threadId, clientId}, async (transaction, thread) => {
    const {database, clock} = transaction;
    const {quoteCount} = await queries.countPricingRecords(database, threadId);
    requireRecordCapacity(quoteCount);
    await queries.supersedeQuotes(database, [threadId], ['sent']);
    const {quoteId} = await queries.insertQuote(database, threadId, input, clock.now());
    await recordPricingChange(transaction, actor, thread, {
      type: 'quote.sent',
      values: {quoteId, ...getPriceTextValues(input)},
    });
    return postClientMessage(transaction, actor, threadId, {
      clientId,
      kind: 'quote',
      body: terms,
      payload: {quoteId, ...figures},
    });
  });
}

/** Approves or rejects a quote whose status is `sent`. Repeating the same decision changes nothing. */
export function decideQuote(
  context: Context,
  actor: OfficeActor,
  {threadId, quoteId}: {threadId: string; quoteId: string},
  decision: queries.QuoteDecision,
): Promise<void> {
  const {status, reason} = decision;
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const thread = await lockWritableThread(transaction, actor, threadId);
    const quote = requireFound(await queries.selectQuote(database, threadId, quoteId));
    if (quote.status === status) {
      return;
    }
    if (quote.status !== 'sent') {
      throw new ApiError('quote_not_pending');
    }
    if (status === 'approved') {
      await queries.supersedeQuotes(database, [threadId], ['approved']);
    }
    const deciderId = actor.userId;
    await queries.updateQuoteDecision(database, quoteId, {...decision, deciderId}, clock.now());

    const code = `quote_${status}` as const;
    const values = {quoteId, ...getPriceTextValues(quote), ...(reason && {reason})};
    await postSystemMessages(transaction, [threadId], code, values);
    await notifyThreads(transaction, [threadId], {code, values, destination: 'chat'});
    await recordPricingChange(transaction, actor, thread, {type: `quote.${status}`, values});
  });
}
