import {randomUUID} from 'node:crypto';
import {buildAppPath} from '@seamlane/contract';
import {isOrderInProduction} from '@seamlane/contract/orders';
import {sortVariants, type StockVariant} from '@seamlane/contract/stock';
import {
  checkAvailability,
  MAX_REQUEST_LINES,
  type NewChecks,
  type NewHold,
  type StockRequest,
} from '@seamlane/contract/stock-requests';
import {chunk, groupBy, isSubset, uniq, uniqBy} from 'es-toolkit';
import {notifyBusiness} from '../notifications/notifyService';
import {lockOrder} from '../orders/statusService';
import type {OfficeActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {requireVariant} from '../stock/countService';
import {lockItems, selectVariants} from '../stock/itemQueries';
import {hasEndedThread} from '../threads/queries';
import {buildTextValues, emitRequestUpdated, recordHoldEvent} from './events';
import {selectLiveRequests, selectRequests} from './readQueries';
import {getRequest} from './readService';
import {insertRequests, type NewRequest} from './writeQueries';

const INBOX_PATH = buildAppPath('StockRequests');

/** Locks items that head office can ask about, and returns their variants. */
async function lockRequestableItems({database, clock}: Context, itemIds: string[]) {
  const items = await lockItems(database, itemIds);
  if (items.filter(item => item.isBusinessApproved).length < itemIds.length) {
    throw new ApiError('not_found');
  }
  if (items.some(item => item.isArchived)) {
    throw new ApiError('item_archived');
  }
  return selectVariants(database, itemIds, clock.now());
}

function buildChecks(
  {itemId, variantIds}: NewChecks['items'][number],
  itemVariants: StockVariant[],
): NewRequest[] {
  const variants = variantIds
    ? uniq(variantIds).map(variantId => requireVariant(itemVariants, variantId))
    : itemVariants;
  const lines = sortVariants(variants).map(variant => ({...variant, variantId: variant.id}));
  return chunk(lines, MAX_REQUEST_LINES).map(requestLines => ({
    id: randomUUID(),
    itemId,
    lines: requestLines,
  }));
}

function findCoveringCheck(liveRequests: StockRequest[], check: NewRequest) {
  const listVariantIds = ({lines}: StockRequest | NewRequest) => lines.map(line => line.variantId);
  return liveRequests.find(
    request =>
      request.kind === 'check' &&
      request.item.id === check.itemId &&
      isSubset(listVariantIds(request), listVariantIds(check)),
  );
}

/** Sends each business one notification and one socket event, however many checks it received. */
async function announceChecks(transaction: Context, checks: StockRequest[]) {
  for (const firstCheck of uniqBy(checks, check => check.businessId)) {
    const requestCount = checks.filter(check => check.businessId === firstCheck.businessId).length;
    await notifyBusiness(transaction, firstCheck.businessId, {
      code: requestCount === 1 ? 'stock_check_requested' : 'stock_checks_requested',
      values: {styleNumber: firstCheck.item.styleNumber, requestCount},
      path: INBOX_PATH,
    });
    await emitRequestUpdated(transaction, firstCheck);
  }
}

export function requestChecks(context: Context, actor: OfficeActor, {items, note}: NewChecks) {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const itemIds = items.map(item => item.itemId);
    const variantsByItem = groupBy(
      await lockRequestableItems(transaction, itemIds),
      variant => variant.itemId,
    );
    const liveRequests = await selectLiveRequests(database, itemIds, clock.now());
    const checks = items.flatMap(item => buildChecks(item, variantsByItem[item.itemId] ?? []));
    const requestIds = checks.map(check => (findCoveringCheck(liveRequests, check) ?? check).id);
    const newChecks = checks.filter(check => requestIds.includes(check.id));

    await insertRequests(database, newChecks, {note, requestedBy: actor.userId}, clock.now());
    const requests = await selectRequests(database, requestIds, clock.now());
    const newIds = new Set(newChecks.map(check => check.id));
    await announceChecks(
      transaction,
      requests.filter(request => newIds.has(request.id)),
    );
    return {requests};
  });
}

async function assertCanRequestHold({database}: Context, hold: StockRequest, orderId: string) {
  // The hold's end would tell a supplier that lost the order when its rival ships it.
  if (await hasEndedThread(database, orderId, hold.businessId)) {
    throw new ApiError('hold_for_rival_order');
  }
  const shortage = checkAvailability(hold);
  if (shortage) {
    throw new ApiError(shortage.code, shortage.values);
  }
}

export function requestHold(
  context: Context,
  actor: OfficeActor,
  itemId: string,
  {orderId, note, lines}: NewHold,
): Promise<StockRequest> {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const order = await lockOrder(transaction, orderId);
    if (!isOrderInProduction(order.status)) {
      throw new ApiError('hold_order_not_confirmed');
    }
    const variants = await lockRequestableItems(transaction, [itemId]);
    const requestLines = lines.map(({variantId, qty}) => ({
      ...requireVariant(variants, variantId),
      variantId,
      requestedQty: qty,
    }));
    const hold = {id: randomUUID(), itemId, lines: sortVariants(requestLines)};
    await insertRequests(database, [hold], {orderId, note, requestedBy: actor.userId}, clock.now());

    const request = await getRequest(transaction, hold.id);
    await assertCanRequestHold(transaction, request, orderId);
    await recordHoldEvent(transaction, request, 'hold.requested', actor.userId);
    await notifyBusiness(transaction, request.businessId, {
      code: 'stock_hold_requested',
      values: buildTextValues(request),
      path: INBOX_PATH,
    });
    await emitRequestUpdated(transaction, request);
    return request;
  });
}
