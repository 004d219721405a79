import Big from 'big.js';
import {clamp} from 'es-toolkit';
import {CURRENCIES, type Currency} from '../values/money';
import type {MonthlyVolume, Ratio} from './schemas';

/** A scorecard covers this many calendar months, including the current one. */
export const SCORECARD_MONTHS = 12;
/** A figure about offers or orders rests on at most this many of the latest ones. */
export const SCORECARD_SAMPLE_SIZE = 100;

/** Returns a whole percentage, or null without data. Rounding alone never yields 0 or 100. */
export function calculatePercentage({count, total}: Ratio): number | null {
  if (total === 0) {
    return null;
  }
  const percentage = (100 * count) / total;
  const isExact = count === 0 || count === total;
  return isExact ? percentage : clamp(Math.round(percentage), 1, 99);
}

export function listVolumeCurrencies(months: MonthlyVolume[]): Currency[] {
  return CURRENCIES.filter(currency => months.some(({amounts}) => currency in amounts));
}

export function sumVolume(months: MonthlyVolume[], currency: Currency): string {
  return months.reduce((sum, {amounts}) => sum.plus(amounts[currency] ?? 0), new Big(0)).toFixed(2);
}
