import type {NotificationCode, SystemMessageCode, TextValues} from '@seamlane/contract';
import {postSystemMessages} from '../chat/postingService';
import {notifyThreads} from '../notifications/notifyService';
import type {Context} from '../platform/context';
import {recordOrderEvents} from '../threads/events';
import type {OrderEvent} from '../threads/queries';
import {selectOfferRecipients, selectParticipatingThreadIds} from './queries';

/** Sends each thread's viewers their own offer's state, and staff one event for the whole order. */
export async function emitOfferUpdates(
  {database, realtime}: Context,
  orderId: string,
  threadIds: string[],
): Promise<void> {
  for (const {userIds, ...offer} of await selectOfferRecipients(database, threadIds)) {
    realtime.emit({userIds}, 'offer.updated', {...offer, orderId});
  }
  realtime.emit({staff: true}, 'order.updated', {orderId});
}

export function recordOfferEvents(
  transaction: Context,
  threadIds: string[],
  event: Omit<OrderEvent, 'threadId'>,
): Promise<void> {
  return recordOrderEvents(
    transaction,
    threadIds.map(threadId => ({...event, threadId})),
  );
}

interface Announcement {
  code: SystemMessageCode & NotificationCode;
  values?: TextValues;
}

/** Sends `threadIds` a system message, a notification and an `offer.updated` event. */
export async function announceToThreads(
  transaction: Context,
  orderId: string,
  threadIds: string[],
  {code, values}: Announcement,
): Promise<void> {
  await postSystemMessages(transaction, threadIds, code, values);
  await notifyThreads(transaction, threadIds, {code, values, destination: 'offer'});
  await emitOfferUpdates(transaction, orderId, threadIds);
}

/** Announces a change to the suppliers whose offer is live or accepted. */
export async function announceOrderChange(
  transaction: Context,
  orderId: string,
  announcement: Announcement,
): Promise<void> {
  const threadIds = await selectParticipatingThreadIds(transaction.database, orderId);
  await announceToThreads(transaction, orderId, threadIds, announcement);
}
