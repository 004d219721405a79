import {sumBy} from 'es-toolkit';
import type {LabelKey} from '../i18n/sharedTexts';
import {formatVariantName, getAvailableQty} from '../stock/rules';
import {addCalendarDays} from '../values/dates';
import type {CodedError} from '../values/issues';
import type {RequestLine, StockRequest} from './schemas';

const SUGGESTED_HOLD_DAYS = 7;

export function suggestHoldUntil(today: string): string {
  return addCalendarDays(today, SUGGESTED_HOLD_DAYS);
}

export function checkHoldUntil(holdUntil: string, today: string): CodedError | undefined {
  return holdUntil < today ? {code: 'hold_date_in_past'} : undefined;
}

/** Returns the error for the first line of a hold that asks for more than is available. */
export function checkAvailability(
  styleNumber: string,
  lines: Pick<RequestLine, 'colour' | 'size' | 'qty' | 'held' | 'requestedQty'>[],
): CodedError | undefined {
  const shortLine = lines.find(line => (line.requestedQty ?? 0) > getAvailableQty(line));
  return (
    shortLine && {
      code: 'insufficient_stock',
      values: {
        variant: formatVariantName(shortLine) || styleNumber,
        available: getAvailableQty(shortLine),
      },
    }
  );
}

export function isHoldActive({state, holdEndReason}: StockRequest): boolean {
  return state === 'hold_accepted' && holdEndReason === null;
}

/** Returns the amount that a line is about: requested for a hold, counted or on hand for a check. */
export function getLineQty(line: RequestLine): number {
  return line.requestedQty ?? line.countedQty ?? line.qty;
}

export function getRequestTotal({lines}: StockRequest): number {
  return sumBy(lines, getLineQty);
}

export function getRequestStatusLabel({state, holdEndReason}: StockRequest): LabelKey {
  return holdEndReason ? `holdEndReason.${holdEndReason}` : `stockRequestState.${state}`;
}
