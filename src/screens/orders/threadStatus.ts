import {OFFER_STATE_TONES, ORDER_STATUS_TONES} from '@seamlane/client/orders';
import type {LabelKey, ThreadState} from '@seamlane/contract';
import type {Tone} from '../../utils/theme';

/** Returns the order's status once it is accepted or cancelled, and the offer's state otherwise. */
export function getThreadStatus({offerState, orderStatus}: ThreadState): {
  labelKey: LabelKey;
  tone: Tone;
} {
  return orderStatus === 'offered'
    ? {labelKey: `offerState.${offerState}`, tone: OFFER_STATE_TONES[offerState]}
    : {labelKey: `orderStatus.${orderStatus}`, tone: ORDER_STATUS_TONES[orderStatus]};
}
