import * as z from 'zod';
import {addIssue} from './issues';
import {normalizeTypedText} from './strings';

export const UNITS = ['pcs', 'sets', 'pairs', 'm', 'yd', 'kg', 'rolls'] as const;
export type Unit = (typeof UNITS)[number];
export const unitSchema = z.enum(UNITS);

const MAX_QUANTITY = 100_000_000;

/** Matches `1200`, `1,200`, `1 200`, `1'200` and `1,20,000`, with an optional zero fraction. */
const INTEGER = /^(-?(?:\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3}))(?:\.00?)?$/;
const REPEATED_POINT_GROUPS = /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/;
const SINGLE_POINT_GROUP = /^[1-9]\d{0,2}\.\d{3}$/;

/** An integer from `minimum` to `maximum`, given as a number or as typed text. */
export function createIntegerSchema(minimum: number, maximum: number) {
  return z
    .union([z.number(), z.string().max(40)])
    .transform((input, context) => {
      const text = normalizeTypedText(String(input));
      const digits = (INTEGER.exec(text) ?? REPEATED_POINT_GROUPS.exec(text))?.[1];
      if (digits !== undefined) {
        return Number(digits.replace(/[^\d-]/g, ''));
      }
      if (typeof input === 'string' && SINGLE_POINT_GROUP.test(text)) {
        return addIssue(context, {code: 'ambiguous_integer', values: {value: text}});
      }
      return addIssue(context, {code: text === '' ? 'required' : 'invalid_integer'});
    })
    .pipe(z.number().min(minimum).max(maximum));
}

export const quantitySchema = createIntegerSchema(0, MAX_QUANTITY);
export const positiveQuantitySchema = createIntegerSchema(1, MAX_QUANTITY);

const groupedIntegerFormat = new Intl.NumberFormat('en-US');

/** English and Chinese both group thousands with a comma. */
export function formatQuantity(quantity: number): string {
  return groupedIntegerFormat.format(quantity);
}
