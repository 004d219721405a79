import {sumBy} from 'es-toolkit';
import type {Price} from '../quotes/schemas';
import {getVariantKey, indexVariants, listVariantAxes} from '../stock/rules';
import {countCalendarDays} from '../values/dates';
import type {OrderStatus} from '../vocabulary/codes';
import type {BreakdownEntry, OrderProgress, OrderTerms} from './schemas';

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

/** Returns the days by which an order ships after its due date, or 0 when it is on time. */
export function countLateDays({
  dueDate,
  progress,
}: {
  dueDate: string;
  progress: OrderProgress | null;
}): number {
  return progress ? Math.max(0, countCalendarDays(dueDate, progress.shipDate)) : 0;
}

export function getTargetPrice({targetPrice, currency, priceBasis}: OrderTerms): Price {
  return {unitPrice: targetPrice, currency, priceBasis};
}

/** Arranges a breakdown as one row per colour and one column per size, from small to large. */
export function buildBreakdownTable(breakdown: BreakdownEntry[]) {
  const {colours, sizes} = listVariantAxes(breakdown);
  const entries = indexVariants(breakdown);
  const getQuantity = (colour: string, size: string) =>
    entries.get(getVariantKey({colour, size}))?.qty ?? 0;
  return {
    sizes,
    rows: colours.map(colour => ({
      colour,
      quantities: sizes.map(size => getQuantity(colour, size)),
    })),
    sizeTotals: sizes.map(size => sumBy(colours, colour => getQuantity(colour, size))),
  };
}
