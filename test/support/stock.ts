import {randomUUID} from 'node:crypto';
import {addCalendarDays, getCalendarDate} from '@seamlane/contract';
import {stockRoutes} from '@seamlane/contract/stock';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {createAcceptedThread} from './orders';

/** Returns navy variants from quantities keyed by size, such as `{S: 10, M: 20}`. */
export function buildVariants(quantitiesBySize) {
  return Object.entries(quantitiesBySize).map(([size, qty]) => ({colour: 'Navy', size, qty}));
}

/** Creates an item that has 100 of one variant, unless `overrides` says otherwise. */
export function createStockItem(owner, overrides = {}) {
  return owner.call(stockRoutes.createStockItem, {
    body: {
      styleNumber: `T-${randomUUID().slice(0, 8)}`,
      name: 'Crew tee',
      variants: buildVariants({M: 100}),
      ...overrides,
    },
  });
}

export function getStockItem(user, item) {
  return user.call(stockRoutes.getStockItem, {params: {itemId: item.id}});
}

export async function listQuantities(user, item) {
  const {variants} = await getStockItem(user, item);
  return variants.map(variant => variant.qty);
}

export async function listHistory(user, item) {
  const {items} = await user.call(stockRoutes.listStockHistory, {
    params: {itemId: item.id},
    query: {},
  });
  return items;
}

export function recountFirstVariant(owner, item, qty) {
  return owner.call(stockRoutes.recountStockItem, {
    params: {itemId: item.id},
    body: {counts: [{variantId: item.variants[0].id, qty}]},
  });
}

export async function requestCheck(staff, item, variantIds = undefined) {
  const {requests} = await staff.call(stockRequestRoutes.requestStockChecks, {
    body: {items: [{itemId: item.id, variantIds}]},
  });
  return requests[0];
}

/** Returns the input of a hold on the item's first variant. */
export function buildHoldInput(item, orderId, qty, note = '') {
  return {
    params: {itemId: item.id},
    body: {orderId, note, lines: [{variantId: item.variants[0].id, qty}]},
  };
}

/** Asks for a hold for a newly accepted order. The result also has that order's `threadId`. */
export async function requestHold(staff, owner, item, qty, note = '') {
  const {orderId, threadId} = await createAcceptedThread(staff, owner);
  const request = await staff.call(
    stockRequestRoutes.requestStockHold,
    buildHoldInput(item, orderId, qty, note),
  );
  return {...request, threadId};
}

/** Returns the whole response, so that a test can inspect a refusal. */
export function sendAnswer(user, request, body) {
  return user.send(stockRequestRoutes.answerStockRequest, {params: {requestId: request.id}, body});
}

export function buildAcceptance(dayCount = 7) {
  return {
    answer: 'accept',
    holdUntil: addCalendarDays(getCalendarDate(Date.now(), 'Asia/Shanghai'), dayCount),
  };
}

export async function createActiveHold(staff, owner, item, qty) {
  const request = await requestHold(staff, owner, item, qty);
  const hold = await owner.call(stockRequestRoutes.answerStockRequest, {
    params: {requestId: request.id},
    body: buildAcceptance(),
  });
  return {...hold, threadId: request.threadId};
}

export async function createWarehouseUrl(user, request) {
  const {url} = await user.call(stockRequestRoutes.createWarehouseLink, {
    params: {requestId: request.id},
  });
  return url;
}
