import {sumBy} from 'es-toolkit';
import type {LabelKey} from '../i18n/sharedTexts';
import {formatVariantName, getAvailableQty} from '../stock/rules';
import {addCalendarDays} from '../values/dates';
import type {CodedError} from '../values/issues';
import type {RequestLine, StockAnswer, StockRequest} from './schemas';

const SUGGESTED_HOLD_DAYS = 7;

export const ANSWERS_BY_KIND: Record<StockRequest['kind'], StockAnswer['answer'][]> = {
  check: ['same', 'changed', 'out'],
  hold: ['accept', 'decline'],
};

type CountedLine = RequestLine & {countedQty: number};

/** Applies the answer to a check's lines. A line that a `changed` answer omits keeps its quantity. */
export function countCheckedLines(lines: RequestLine[], answer: StockAnswer): CountedLine[] {
  if (answer.answer === 'out') {
    return lines.map(line => ({...line, countedQty: 0}));
  }
  const counts = answer.answer === 'changed' ? answer.counts : [];
  return lines.map(line => ({
    ...line,
    countedQty: counts.find(count => count.variantId === line.variantId)?.qty ?? line.qty,
  }));
}

export function getCheckOutcome(lines: CountedLine[]): 'same' | 'changed' | 'out' {
  if (lines.every(line => line.countedQty === 0)) {
    return 'out';
  }
  return lines.every(line => line.countedQty === line.qty) ? 'same' : 'changed';
}

export function suggestHoldUntil(today: string): string {
  return addCalendarDays(today, SUGGESTED_HOLD_DAYS);
}

export function checkHoldUntil(holdUntil: string, today: string): CodedError | undefined {
  return holdUntil < today ? {code: 'hold_date_in_past'} : undefined;
}

/** Returns the error for the first line of a hold that asks for more than is available. */
export function checkAvailability({item, lines}: StockRequest): CodedError | undefined {
  const shortLine = lines.find(line => (line.requestedQty ?? 0) > getAvailableQty(line));
  return (
    shortLine && {
      code: 'insufficient_stock',
      values: {
        variant: formatVariantName(shortLine) || item.styleNumber,
        available: getAvailableQty(shortLine),
      },
    }
  );
}

export function isHoldActive({state, holdEndReason}: StockRequest): boolean {
  return state === 'hold_accepted' && holdEndReason === null;
}

/** True for an open request and for an active hold, which are those that head office can end. */
export function isRequestLive(request: StockRequest): boolean {
  return request.state === 'open' || isHoldActive(request);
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

/** True when a count has left less on hand than is held of one of an active hold's variants. */
export function hasShortfall(request: StockRequest): boolean {
  return isHoldActive(request) && request.lines.some(line => line.qty < line.held);
}
