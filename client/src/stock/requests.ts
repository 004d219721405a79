import type {StockRequest} from '@seamlane/contract/stock-requests';

const TONES_BY_STATE = {
  open: 'warning',
  same: 'success',
  changed: 'primary',
  out: 'danger',
  hold_accepted: 'success',
  hold_declined: 'danger',
  expired: 'neutral',
} as const;

export function getRequestTone({state, holdEndReason}: StockRequest) {
  return holdEndReason ? 'neutral' : TONES_BY_STATE[state];
}

/** The query of each tab of a request list. */
export const REQUEST_SECTION_FILTERS = {
  open: {isOpen: true},
  held: {isActiveHold: true},
  answered: {isOpen: false},
};
export type RequestSection = keyof typeof REQUEST_SECTION_FILTERS;
