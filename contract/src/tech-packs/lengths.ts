import {round} from 'es-toolkit';
import * as z from 'zod';
import {normalizeTypedText} from '../values/strings';

export const LENGTH_UNITS = ['cm', 'in'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export const lengthUnitSchema = z.enum(LENGTH_UNITS);

export const MAX_LENGTH_CM = 999;

const CM_PER_UNIT = {cm: 1, mm: 0.1, in: 2.54};
/** Six decimals hold 1/32 inch exactly. */
const STORED_DECIMALS = 6;
const INCH_DENOMINATORS = [2, 4, 8, 16];

const UNIT_SUFFIXES = [
  {unit: 'cm', pattern: /\s*(cms?|厘米|公分)$/i},
  {unit: 'mm', pattern: /\s*(mm|毫米)$/i},
  {unit: 'in', pattern: /\s*(in\.?|inch(es)?|英寸|["”“]|''|′′)$/i},
] as const;

const DECIMAL = /^(\d+|\d*[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[\s-]+)?(\d+)\s*\/\s*(2|4|8|16|32)$/;
/** The start of `½` or `¹⁄₂`. Without a space before it, NFKC turns `21½` into `211⁄2`. */
const FRACTION_GLYPH = /[¼-¾⅛-⅞]|[¹²³⁰⁴-⁹]+/;
const PLUS_MINUS_PREFIX = /^(±|\+\s*\/?\s*-|-\s*\/?\s*\+)\s*/;
const PLUS_MINUS_PAIR = /^\+\s*(.+?)\s*\/?\s*-\s*\1$/;

function normalizeLengthText(text: string): string {
  return normalizeTypedText(text.replace(FRACTION_GLYPH, ' $&'))
    .replace(/⁄/g, '/')
    .replace(/[−–]/g, '-');
}

function parseNumber(text: string): number | undefined {
  if (DECIMAL.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, whole = '0', numerator, denominator] = FRACTION.exec(text) ?? [];
  // An improper fraction such as `211/2` is a mixed number that lost its space.
  const isProperFraction = Number(numerator) < Number(denominator);
  return isProperFraction ? Number(whole) + Number(numerator) / Number(denominator) : undefined;
}

/**
 * Parses `52.5`, `52,5`, `21 1/2` or `21½` into centimetres. A unit in `text` overrides `unit`.
 * Returns undefined for other text and for a length above `MAX_LENGTH_CM`.
 */
export function parseLength(text: string, unit: LengthUnit | 'mm'): number | undefined {
  const normalized = normalizeLengthText(text);
  const suffix = UNIT_SUFFIXES.find(({pattern}) => pattern.test(normalized));
  const value = parseNumber(suffix ? normalized.replace(suffix.pattern, '') : normalized);
  if (value === undefined) {
    return undefined;
  }
  const lengthCm = round(value * CM_PER_UNIT[suffix?.unit ?? unit], STORED_DECIMALS);
  return lengthCm <= MAX_LENGTH_CM ? lengthCm : undefined;
}

/** Like `parseLength`, but also reads `±1`, `+/- 1/4` and `+1/-1`. An asymmetric pair is invalid. */
export function parseTolerance(text: string, unit: LengthUnit): number | undefined {
  const magnitude = normalizeLengthText(text)
    .replace(PLUS_MINUS_PREFIX, '')
    .replace(PLUS_MINUS_PAIR, '$1');
  return parseLength(magnitude, unit);
}

function formatInches(inches: number): string {
  const rounded = Math.round(inches * 16) / 16;
  const whole = Math.floor(rounded);
  const fraction = rounded - whole;
  if (fraction === 0) {
    return String(whole);
  }
  const denominator = INCH_DENOMINATORS.find(value => Number.isInteger(fraction * value)) ?? 16;
  const fractionText = `${fraction * denominator}/${denominator}`;
  return whole === 0 ? fractionText : `${whole} ${fractionText}`;
}

/** Formats a non-negative length without its unit: to 0.01 cm, or to 1/16 inch as a fraction. */
export function formatLength(lengthCm: number, unit: LengthUnit): string {
  return unit === 'cm' ? String(round(lengthCm, 2)) : formatInches(lengthCm / CM_PER_UNIT.in);
}

export function formatTolerance(toleranceCm: number | null, unit: LengthUnit): string {
  return toleranceCm === null ? '' : `±${formatLength(toleranceCm, unit)}`;
}

/** A measurement without a tolerance must match exactly. */
export function isWithinTolerance(
  measuredCm: number,
  {valueCm, tolCm}: {valueCm: number; tolCm: number | null},
): boolean {
  return round(Math.abs(measuredCm - valueCm), STORED_DECIMALS) <= (tolCm ?? 0);
}
