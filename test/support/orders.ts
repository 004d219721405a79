import {addCalendarDays, getCalendarDate} from '@seamlane/contract';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';

export function buildOrderFields(overrides = {}) {
  return {
    title: 'Organic cotton crew tee',
    kind: 'custom',
    category: 't_shirts',
    workMode: 'custom',
    brief: '180 gsm single jersey with a one-colour chest print.',
    quantity: 1200,
    dueDate: addCalendarDays(getCalendarDate(Date.now()), 60),
    targetPrice: '4.50',
    currency: 'USD',
    ...overrides,
  } as const;
}

/** Creates a draft and returns it as head office sees it. */
export function createOrder(staff, overrides = {}) {
  return staff.call(orderRoutes.createOrder, {body: buildOrderFields(overrides)});
}

/** Offers an existing order, and returns the thread ids in the order of `owners`. */
export async function sendOffers(staff, orderId, owners, responseHours = 24): Promise<string[]> {
  const businessIds = owners.map(owner => owner.businessId);
  const {threads} = await staff.call(offerRoutes.offerOrder, {
    params: {orderId},
    body: {businessIds, responseHours},
  });
  return businessIds.map(id => threads.find(thread => thread.businessId === id).threadId);
}

/** Creates an order and offers it. `overrides` holds order fields and `responseHours`. */
export async function offerOrder(staff, owners, overrides = {}) {
  const {responseHours, ...fields} = {responseHours: 24, ...overrides};
  const {orderId, reference} = await createOrder(staff, fields);
  return {orderId, reference, threadIds: await sendOffers(staff, orderId, owners, responseHours)};
}

export async function createAcceptedThread(staff, owner, overrides = {}) {
  const {orderId, reference, threadIds} = await offerOrder(staff, [owner], overrides);
  const [threadId] = threadIds;
  await owner.call(offerRoutes.acceptOffer, {params: {threadId}});
  return {orderId, reference, threadId};
}

/** Returns the codes of the user's notifications, newest first. */
export async function listNotificationCodes(user) {
  const {items} = await user.call(notificationRoutes.listNotifications, {query: {}});
  return items.map(notification => notification.code);
}

export async function listThreadIds(user, section, search = '') {
  const {items} = await user.call(orderRoutes.listThreads, {query: {section, search}});
  return items.map(thread => thread.threadId);
}
