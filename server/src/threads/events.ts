import type {ServerEventName, ServerEvents} from '@seamlane/contract';
import type {Context} from '../platform/context';
import {
  insertOrderEvents,
  selectBusinessUserIds,
  selectThreadViewerIds,
  type OrderEvent,
} from './queries';

/** Sends a socket event to staff and to the supplier users who can read the thread. */
export async function emitToThread<Name extends ServerEventName>(
  context: Context,
  threadId: string,
  name: Name,
  payload: ServerEvents[Name],
): Promise<void> {
  const userIds = await selectThreadViewerIds(context.database, threadId);
  context.realtime.emit({userIds, staff: true}, name, payload);
}

/** Sends a socket event to staff and to every active member of the business. */
export async function emitToBusiness<Name extends ServerEventName>(
  context: Context,
  businessId: string,
  name: Name,
  payload: ServerEvents[Name],
): Promise<void> {
  const userIds = await selectBusinessUserIds(context.database, businessId);
  context.realtime.emit({userIds, staff: true}, name, payload);
}

/** Appends to the orders' history, which is also the head-office event feed. */
export async function recordOrderEvents(context: Context, events: OrderEvent[]): Promise<void> {
  await insertOrderEvents(context.database, events, context.clock.now());
}
