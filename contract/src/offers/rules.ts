import {addSeconds, differenceInMilliseconds} from 'date-fns';
import type {OfferClock} from './schemas';

/** An open offer with this much time left is running out, and its supplier is warned once. */
export const EXPIRY_WARNING_SECONDS = 30 * 60;

/** Returns `deadline + pausedTotal − (pausedAt ?? now)`, rounded up and never negative. */
export function getRemainingSeconds(clock: OfferClock, now: Date | number): number {
  const expiresAt = addSeconds(clock.deadline, clock.pausedTotalSeconds);
  return Math.max(0, Math.ceil(differenceInMilliseconds(expiresAt, clock.pausedAt ?? now) / 1000));
}
