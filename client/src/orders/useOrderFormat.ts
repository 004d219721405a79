import {
  calculateTotal,
  formatCalendarDate,
  formatMoney,
  formatQuantity,
  type Unit,
} from '@seamlane/contract';
import {getRemainingSeconds, type OfferClock} from '@seamlane/contract/offers';
import {
  countLateDays,
  getTargetPrice,
  type OrderProgress,
  type OrderTerms,
} from '@seamlane/contract/orders';
import type {Price} from '@seamlane/contract/quotes';
import {secondsToHours, secondsToMinutes} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../useLanguage';

const padDigits = (value: number) => String(value).padStart(2, '0');

/** Returns formatters for an order's values in the user's language. */
export function useOrderFormat() {
  const {t} = useTranslation(['orders', 'labels']);
  const language = useLanguage();

  /** Returns `1:59:07` below a day, and `2d 4h` from a day up. */
  function formatDuration(seconds: number): string {
    const hours = secondsToHours(seconds);
    return hours < 24
      ? `${hours}:${padDigits(secondsToMinutes(seconds) % 60)}:${padDigits(seconds % 60)}`
      : t('daysAndHours', {days: Math.floor(hours / 24), hours: hours % 24});
  }

  function formatClock(clock: OfferClock, now: number): string {
    const seconds = getRemainingSeconds(clock, now);
    if (seconds === 0) {
      return t('labels:offerState.expired');
    }
    return t(clock.pausedAt ? 'timePaused' : 'timeLeft', {time: formatDuration(seconds)});
  }

  function formatOrderQuantity({quantity, unit}: {quantity: number; unit: Unit}): string {
    return `${formatQuantity(quantity)} ${t(`labels:unit.${unit}`)}`;
  }

  function formatPrice({unitPrice, currency, priceBasis}: Price): string {
    const money = formatMoney(unitPrice, currency);
    return priceBasis === 1 ? money : `${money} / ${formatQuantity(priceBasis)}`;
  }

  /** Returns undefined for an order that is on time. */
  function formatLateness(order: {
    dueDate: string;
    progress: OrderProgress | null;
  }): string | undefined {
    const count = countLateDays(order);
    if (count === 0) {
      return undefined;
    }
    return order.progress?.currentStep ? t('labels:shipsLate', {count}) : t('shippedLate', {count});
  }

  /** The price and the total are the target's until a price is agreed. */
  function listTerms(
    order: OrderTerms & {agreedPrice: Price | null},
  ): {label: string; value: string}[] {
    const price = order.agreedPrice ?? getTargetPrice(order);
    const priceKind = order.agreedPrice ? 'agreed' : 'target';
    const total = calculateTotal(order.quantity, price.unitPrice, price.priceBasis);
    return [
      {label: t('quantity'), value: formatOrderQuantity(order)},
      {label: t('dueDate'), value: formatCalendarDate(order.dueDate, language)},
      {label: t(`${priceKind}Price`), value: formatPrice(price)},
      {label: t(`${priceKind}Total`), value: formatMoney(total, price.currency)},
    ];
  }

  return {formatClock, formatOrderQuantity, formatPrice, formatLateness, listTerms};
}
