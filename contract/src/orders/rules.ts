import type {OrderStatus} from '../vocabulary/codes';

/** The statuses that each status can change to. Releasing the winner returns an order to `offered`. */
const ORDER_TRANSITIONS: Record<OrderStatus, OrderStatus[]> = {
  draft: ['offered', 'cancelled'],
  offered: ['accepted', 'cancelled'],
  accepted: ['in_progress', 'shipped', 'offered', 'cancelled'],
  in_progress: ['shipped', 'offered', 'cancelled'],
  shipped: ['closed', 'in_progress'],
  closed: [],
  cancelled: [],
};

export function canTransitionOrder(from: OrderStatus, to: OrderStatus): boolean {
  return ORDER_TRANSITIONS[from].includes(to);
}

/** An order can be edited and offered until a supplier accepts it. */
export function isOrderUnassigned(status: OrderStatus): boolean {
  return status === 'draft' || status === 'offered';
}

export function isOrderInProduction(status: OrderStatus): boolean {
  return status === 'accepted' || status === 'in_progress';
}

export function canMoveDueDate(status: OrderStatus): boolean {
  return isOrderUnassigned(status) || isOrderInProduction(status);
}
