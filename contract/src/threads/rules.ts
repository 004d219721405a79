import * as z from 'zod';
import {idSchema} from '../values/strings';
import type {OfferState, OrderStatus} from '../vocabulary/codes';

export const threadParamsSchema = z.object({threadId: idSchema});
export const orderParamsSchema = z.object({orderId: idSchema});

/** A thread is one order offered to one business. */
export interface ThreadState {
  offerState: OfferState;
  orderStatus: OrderStatus;
}

export function isOfferLive(offerState: OfferState): boolean {
  return offerState === 'open' || offerState === 'asked';
}

export function canReadTechPack(offerState: OfferState): boolean {
  return isOfferLive(offerState) || offerState === 'accepted';
}

export function hasOrderEnded(status: OrderStatus): boolean {
  return status === 'closed' || status === 'cancelled';
}

export function isThreadWritable({offerState, orderStatus}: ThreadState): boolean {
  return !hasOrderEnded(orderStatus) && (isOfferLive(offerState) || offerState === 'accepted');
}
