import type {OfferState, OrderStatus} from '@seamlane/contract';
import {
  EXPIRY_WARNING_SECONDS,
  getRemainingSeconds,
  type OfferClock,
} from '@seamlane/contract/offers';

type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  offered: 'warning',
  accepted: 'success',
  in_progress: 'primary',
  shipped: 'success',
  closed: 'neutral',
  cancelled: 'danger',
};

export const OFFER_STATE_TONES: Record<OfferState, Tone> = {
  open: 'primary',
  asked: 'warning',
  accepted: 'success',
  declined: 'danger',
  lost: 'neutral',
  expired: 'neutral',
  released: 'warning',
  withdrawn: 'neutral',
};

export function getClockTone(clock: OfferClock, now: number): Tone {
  if (clock.pausedAt) {
    return 'warning';
  }
  return getRemainingSeconds(clock, now) <= EXPIRY_WARNING_SECONDS ? 'danger' : 'primary';
}
