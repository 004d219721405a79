import {getCalendarDate} from '@seamlane/contract';
import {canMoveDueDate, type OfficeOrder} from '@seamlane/contract/orders';
import {announceOrderChange} from '../offers/events';
import type {OfficeActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {createFieldError} from '../platform/errors';
import {respreadSteps} from '../steps/planningService';
import {recordOrderEvents} from '../threads/events';
import {refreshProductionOrder} from './productionQueries';
import {updateDueDate} from './queries';
import {getOfficeOrder} from './readService';
import {lockOrder} from './statusService';
import {freezeEndedOffers} from './versionService';

export function isDueDatePast({clock, settings}: Context, dueDate: string): boolean {
  return dueDate < getCalendarDate(clock.now(), settings.OFFICE_TIME_ZONE);
}

export function validateDueDate(context: Context, dueDate: string): void {
  if (isDueDatePast(context, dueDate)) {
    throw createFieldError('dueDate', 'due_date_in_past');
  }
}

/** Changes the due date, and fits unstarted steps to it. The caller holds the order's lock. */
export async function applyDueDate(
  transaction: Context,
  orderId: string,
  dueDate: string,
): Promise<void> {
  await updateDueDate(transaction.database, orderId, dueDate);
  await respreadSteps(transaction, orderId);
  await refreshProductionOrder(transaction.database, orderId);
}

export function moveDueDate(
  context: Context,
  actor: OfficeActor,
  orderId: string,
  dueDate: string,
): Promise<OfficeOrder> {
  return runTransaction(context, async transaction => {
    const order = await lockOrder(transaction, orderId, canMoveDueDate);
    validateDueDate(transaction, dueDate);
    if (dueDate !== order.dueDate) {
      const values = {previousDate: order.dueDate, dueDate};
      await freezeEndedOffers(transaction, actor, orderId);
      await applyDueDate(transaction, orderId, dueDate);
      await recordOrderEvents(transaction, [
        {type: 'order.due_date_moved', orderId, actorId: actor.userId, values},
      ]);
      await announceOrderChange(transaction, orderId, {code: 'order_due_date_moved', values});
    }
    return getOfficeOrder(transaction, orderId);
  });
}
