import type {OrderEventType, TextValues} from '@seamlane/contract';
import {
  getRequestStatusLabel,
  getRequestTotal,
  type StockRequest,
} from '@seamlane/contract/stock-requests';
import type {Context} from '../platform/context';
import {emitToBusiness, recordOrderEvents} from '../threads/events';

/** Returns the values that the notifications and order events of a request interpolate. */
export function buildTextValues(request: StockRequest): TextValues {
  return {
    styleNumber: request.item.styleNumber,
    qty: getRequestTotal(request),
    status: getRequestStatusLabel(request),
  };
}

export function emitRequestUpdated(
  context: Context,
  {id, businessId}: StockRequest,
): Promise<void> {
  return emitToBusiness(context, businessId, 'stockRequest.updated', {businessId, requestId: id});
}

/** Appends to the history of a hold's order. A check has no order, so it records nothing. */
export async function recordHoldEvent(
  transaction: Context,
  request: StockRequest,
  type: OrderEventType,
  actorId?: string,
): Promise<void> {
  if (request.order) {
    await recordOrderEvents(transaction, [
      {type, orderId: request.order.id, actorId, values: buildTextValues(request)},
    ]);
  }
}
