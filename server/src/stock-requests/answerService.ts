import {getCalendarDate} from '@seamlane/contract';
import {
  ANSWERS_BY_KIND,
  checkAvailability,
  checkHoldUntil,
  countCheckedLines,
  getCheckOutcome,
  type StockAnswer,
  type StockRequest,
} from '@seamlane/contract/stock-requests';
import type {SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError, createFieldError} from '../platform/errors';
import {recordCounts, recordUnchanged} from '../stock/ledgerService';
import {emitRequestUpdated, recordHoldEvent} from './events';
import {getRequest, lockOpenRequest} from './readService';
import {updateAnswer, updateCountedQuantities} from './writeQueries';

type Answerer = {via: 'app'; actorId: string} | {via: 'web'; actorId?: undefined};

function assertAnswerFits(request: StockRequest, answer: StockAnswer) {
  if (!ANSWERS_BY_KIND[request.kind].includes(answer.answer)) {
    throw createFieldError('answer', 'invalid_value');
  }
  const variantIds = request.lines.map(line => line.variantId);
  if (
    answer.answer === 'changed' &&
    answer.counts.some(count => !variantIds.includes(count.variantId))
  ) {
    throw new ApiError('variant_unknown');
  }
}

function assertCanHold(request: StockRequest, holdUntil: string, now: Date) {
  const dateError = checkHoldUntil(holdUntil, getCalendarDate(now, request.timeZone));
  if (dateError) {
    throw createFieldError('holdUntil', dateError.code);
  }
  const shortage = checkAvailability(request);
  if (shortage) {
    throw new ApiError(shortage.code, shortage.values);
  }
}

async function recordCheckAnswer(
  transaction: Context,
  request: StockRequest,
  answer: StockAnswer,
  {via, actorId}: Answerer,
) {
  const {database, clock} = transaction;
  const countedLines = countCheckedLines(request.lines, answer);
  await updateAnswer(database, request, {state: getCheckOutcome(countedLines), via}, clock.now());
  await updateCountedQuantities(
    database,
    request.id,
    countedLines.map(line => line.countedQty),
  );
  await recordCounts(
    transaction,
    {businessId: request.businessId, requestId: request.id, reason: 'check', actorId},
    countedLines.map(line => ({...line, itemId: request.item.id, qty: line.countedQty})),
  );
}

async function recordHoldAnswer(
  transaction: Context,
  request: StockRequest,
  answer: StockAnswer,
  {via, actorId}: Answerer,
) {
  const now = transaction.clock.now();
  const holdUntil = answer.answer === 'accept' ? answer.holdUntil : undefined;
  if (holdUntil) {
    assertCanHold(request, holdUntil, now);
  }
  const state = holdUntil ? 'hold_accepted' : 'hold_declined';
  await updateAnswer(transaction.database, request, {state, via, holdUntil}, now);
  await recordUnchanged(
    transaction,
    {businessId: request.businessId, requestId: request.id, reason: state, actorId},
    [request.item.id],
  );
  await recordHoldEvent(
    transaction,
    request,
    holdUntil ? 'hold.accepted' : 'hold.declined',
    actorId,
  );
}

/** Records the answer to `request`, which the caller obtained from `lockOpenRequest`. */
export async function recordAnswer(
  transaction: Context,
  request: StockRequest,
  answer: StockAnswer,
  answerer: Answerer,
): Promise<StockRequest> {
  assertAnswerFits(request, answer);
  if (request.kind === 'check') {
    await recordCheckAnswer(transaction, request, answer, answerer);
  } else {
    await recordHoldAnswer(transaction, request, answer, answerer);
  }
  await emitRequestUpdated(transaction, request);
  return getRequest(transaction, request.id);
}

export function answerRequest(
  context: Context,
  actor: SupplierActor,
  requestId: string,
  answer: StockAnswer,
): Promise<StockRequest> {
  return runTransaction(context, async transaction => {
    const request = await lockOpenRequest(transaction, actor.businessId, requestId);
    return recordAnswer(transaction, request, answer, {via: 'app', actorId: actor.userId});
  });
}
