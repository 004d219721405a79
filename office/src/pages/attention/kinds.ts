import type {AttentionItem, AttentionKind} from '@seamlane/contract/attention';
import {
  IconBuildingOff,
  IconCalendarExclamation,
  IconFileAlert,
  IconHandOff,
  IconMessage,
  IconMessageExclamation,
  IconMessageQuestion,
  IconPackageOff,
  IconShirt,
  IconTag,
  IconTruckDelivery,
  IconUserCheck,
  type Icon,
} from '@tabler/icons-react';
import type {FocusState, FocusTarget} from '../../components/useInitialFocus';

export const KIND_APPEARANCES: Record<AttentionKind, {Icon: Icon; color: string}> = {
  question: {Icon: IconMessageQuestion, color: 'danger'},
  urgent_message: {Icon: IconMessageExclamation, color: 'danger'},
  supplier_closed: {Icon: IconBuildingOff, color: 'danger'},
  unread_message: {Icon: IconMessage, color: 'primary'},
  quote: {Icon: IconTag, color: 'primary'},
  sample: {Icon: IconShirt, color: 'primary'},
  untaken_order: {Icon: IconHandOff, color: 'warning'},
  late_step: {Icon: IconCalendarExclamation, color: 'warning'},
  projected_late: {Icon: IconTruckDelivery, color: 'warning'},
  tech_pack: {Icon: IconFileAlert, color: 'neutral'},
  stock_shortfall: {Icon: IconPackageOff, color: 'neutral'},
  application: {Icon: IconUserCheck, color: 'neutral'},
};

/** A question needs no entry, because its answer box takes focus on mount. */
const FOCUS_TARGETS: Partial<Record<AttentionKind, FocusTarget>> = {
  urgent_message: 'composer',
  unread_message: 'composer',
  quote: 'quoteDecision',
  sample: 'sampleDecision',
  tech_pack: 'composer',
};

export function getItemFocusState({kind}: AttentionItem): FocusState {
  return {focusTarget: FOCUS_TARGETS[kind]};
}

/** Returns the path of the page where `item` is settled. */
export function getItemPath({kind, recordId, order}: AttentionItem): string {
  if (!order) {
    return kind === 'application' ? `/applications/${recordId}` : `/stock/${recordId}`;
  }
  switch (kind) {
    case 'untaken_order':
    case 'supplier_closed':
      return `/orders/${order.id}`;
    case 'sample':
    case 'late_step':
    case 'projected_late':
      return `/orders/${order.id}?thread=${recordId}&tab=steps`;
    default:
      return `/orders/${order.id}?thread=${recordId}&tab=chat`;
  }
}

export function getItemKey({kind, recordId}: AttentionItem): string {
  return `${kind}:${recordId}`;
}
