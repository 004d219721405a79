import Big from 'big.js';
import * as z from 'zod';
import {addIssue} from './issues';
import {normalizeTypedText} from './strings';

export const CURRENCIES = [
  'USD',
  'CNY',
  'EUR',
  'GBP',
  'HKD',
  'JPY',
  'AUD',
  'CAD',
  'INR',
  'TRY',
  'VND',
  'BDT',
] as const;
export type Currency = (typeof CURRENCIES)[number];
export const currencySchema = z.preprocess(
  (input: string) => (typeof input === 'string' ? normalizeTypedText(input).toUpperCase() : input),
  z.enum(CURRENCIES),
);

/** The number of units that one price covers. */
export const PRICE_BASES = [1, 100, 1000] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];
export const priceBasisSchema = z.literal(PRICE_BASES);

/** A response's exact decimal amount with two fraction digits. */
export const amountSchema = z.string().regex(/^-?\d+\.\d{2}$/);

const MAX_PRICE = 999_999_999;
const POINT_DECIMAL = /^(-?\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/;
const COMMA_DECIMAL = /^(-?\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+),(\d+)$/;
const AMBIGUOUS_SEPARATOR = /^[1-9]\d{0,2}(?:,\d{3}|\.\d\d0)$/;

/** Parses a typed price such as `4,20` or `１,２００.５` into decimal text with two fraction digits. */
export const priceSchema = z
  .string()
  .max(40)
  .transform((input, context) => {
    const text = normalizeTypedText(input);
    if (AMBIGUOUS_SEPARATOR.test(text)) {
      return addIssue(context, {code: 'ambiguous_price', values: {value: text}});
    }
    const match = POINT_DECIMAL.exec(text) ?? COMMA_DECIMAL.exec(text);
    if (!match || !/\d/.test(text)) {
      return addIssue(context, {code: text === '' ? 'required' : 'invalid_price'});
    }
    const [, integerPart = '', fractionPart = ''] = match;
    const price = new Big(`${integerPart.replace(/[^\d-]/g, '')}.${fractionPart}`);
    if (price.lte(0)) {
      return addIssue(context, {code: 'price_not_positive'});
    }
    if (!price.round(2).eq(price)) {
      return addIssue(context, {code: 'price_too_precise'});
    }
    if (price.gt(MAX_PRICE)) {
      return addIssue(context, {code: 'number_too_large', values: {maximum: MAX_PRICE}});
    }
    return price.toFixed(2);
  });

/** Returns `quantity × unitPrice ÷ priceBasis`, rounded half up to two fraction digits. */
export function calculateTotal(
  quantity: number,
  unitPrice: string,
  priceBasis: PriceBasis,
): string {
  return new Big(unitPrice).times(quantity).div(priceBasis).toFixed(2);
}

/** Groups the thousands of decimal text. Hermes's `Intl.NumberFormat` would round it through a float. */
export function formatAmount(amount: string): string {
  return amount.replace(/\B(?=(\d{3})+\.)/g, ',');
}

export function formatMoney(amount: string, currency: string): string {
  return `${formatAmount(amount)} ${currency}`;
}
