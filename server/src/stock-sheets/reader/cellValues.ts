import {
  CATEGORIES,
  CURRENCIES,
  normalizeTypedText,
  priceSchema,
  quantitySchema,
  describeIssue,
  sharedTexts,
  UNITS,
  type Category,
  type CodedError,
  type Currency,
  type ErrorCode,
  type TextValues,
  type Unit,
} from '@seamlane/contract';
import type * as z from 'zod';
import type {Cell} from '../formats/sheet';

const MAX_QUOTED_LENGTH = 40;

/** Returns the start of a cell's text, cut between code points, for a message or a sample. */
export function abbreviateText(text: string): string {
  const characters = [...text.slice(0, 4 * MAX_QUOTED_LENGTH)];
  return characters.length > MAX_QUOTED_LENGTH
    ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : text;
}

/** A cell that cannot be read. It makes its row faulty and leaves the rest of the file readable. */
export class CellError extends Error {
  readonly fault: CodedError;

  constructor(code: ErrorCode, cell?: Cell, values?: TextValues) {
    super(code);
    this.fault = {code, values: {...(cell && {value: abbreviateText(cell.text)}), ...values}};
  }
}

const UNIT_PATTERNS: Record<Unit, RegExp> = {
  pcs: /^(pcs?|pieces?|ea|each|units?|[件条條个個顶頂只枚张張粒片])$/,
  sets: /^(sets?|套)$/,
  pairs: /^(pairs?|prs?|[双雙对對副])$/,
  m: /^(m|mtrs?|meters?|metres?|米)$/,
  yd: /^(y|yds?|yards?|[码碼])$/,
  kg: /^(kgs?|公斤|千克)$/,
  rolls: /^(rolls?|[卷捲匹])$/,
};

/** In the order of testing: `HK$` also contains `$`. */
const CURRENCY_SYMBOLS: [RegExp, Currency][] = [
  [/HK\$|港[币幣元]/, 'HKD'],
  [/AU?\$|澳元/, 'AUD'],
  [/CA?\$|加元/, 'CAD'],
  [/\$|美[元金]/, 'USD'],
  [/€|[欧歐]元/, 'EUR'],
  [/£|英[镑鎊]/, 'GBP'],
  [/日元|円/, 'JPY'],
  [/₹/, 'INR'],
  [/¥|RMB|元|人民[币幣]/, 'CNY'],
];

const OUT_OF_STOCK =
  /^(out( of stock)?|sold out|no stock|oos|nil|[断斷缺无無没沒][货貨]|售[罄完])$/i;
const PLACEHOLDER = /^([-–—/\\×x]+|n\/?a|[无無])$/i;
/** Splits text into what precedes its number, the number, and what follows it. */
const NUMBER_WITH_AFFIXES = /^([^\d.-]*)([\d.-](?:[\d.,'’ ]*\d)?)(\D*)$/;

export function isPlaceholder(cell: Cell): boolean {
  return cell.number === undefined && PLACEHOLDER.test(normalizeTypedText(cell.text));
}

function getUsableText(cell: Cell): string {
  if (cell.errorCode) {
    throw new CellError(cell.errorCode, cell);
  }
  return cell.text;
}

/** Returns a cell's text with ASCII digits. `1.5E+01` is expanded, but not `1.5E+03`, which may be rounded. */
function getNumberText(cell: Cell): string {
  const text = normalizeTypedText(getUsableText(cell));
  const [, fraction, exponent] = /^\d\.(\d+)E\+(\d+)$/i.exec(text) ?? [];
  return fraction && fraction.length >= Number(exponent) ? String(Number(text)) : text;
}

export function readText(cell: Cell | undefined, schema: z.ZodString): string {
  if (!cell) {
    return '';
  }
  const result = schema.safeParse(getUsableText(cell));
  if (!result.success) {
    throw new CellError('sheet_text_too_long', cell, {maximum: schema.maxLength ?? 0});
  }
  return result.data;
}

export function findUnit(text: string): Unit | undefined {
  const term = normalizeTypedText(text).toLowerCase().replace(/\.$/, '');
  return UNITS.find(unit => UNIT_PATTERNS[unit].test(term));
}

export function findCurrency(text: string): Currency | undefined {
  const term = normalizeTypedText(text).toUpperCase();
  const words = term.split(/[^A-Z]/);
  return (
    CURRENCIES.find(currency => words.includes(currency)) ??
    CURRENCY_SYMBOLS.find(([pattern]) => pattern.test(term))?.[1]
  );
}

const CATEGORIES_BY_NAME = new Map(
  CATEGORIES.flatMap(category => {
    const {en, zh} = sharedTexts.labels[`category.${category}`];
    return [category, en, zh].map(name => [name.toLowerCase(), category] as const);
  }),
);

/** A supplier's own category names are common, so an unknown one is not a fault. */
export function readCategory(cell: Cell | undefined): Category | undefined {
  return cell && CATEGORIES_BY_NAME.get(cell.text.toLowerCase());
}

export function readUnit(cell: Cell | undefined): Unit | undefined {
  const unit = cell && findUnit(cell.text);
  if (cell && !unit && !isPlaceholder(cell)) {
    throw new CellError('sheet_unit_unknown', cell);
  }
  return unit;
}

export function readCurrency(cell: Cell | undefined): Currency | undefined {
  const currency = cell && findCurrency(cell.text);
  if (cell && !currency && !isPlaceholder(cell)) {
    throw new CellError('sheet_currency_unknown', cell);
  }
  return currency;
}

/** Reads `1200`, `1,200`, `120件` or `sold out`. */
export function readQuantity(cell: Cell): {qty: number; unit?: Unit} {
  const text = getNumberText(cell);
  if (OUT_OF_STOCK.test(text)) {
    return {qty: 0};
  }
  const [, prefix, digits, suffix] = NUMBER_WITH_AFFIXES.exec(text) ?? [];
  const unit = suffix && !prefix ? findUnit(suffix) : undefined;
  const result = quantitySchema.safeParse(cell.number ?? (unit ? digits : text));
  if (result.success) {
    return {qty: result.data, unit};
  }
  throw result.error.issues.some(issue => describeIssue(issue).code === 'ambiguous_integer')
    ? new CellError('ambiguous_integer', cell)
    : new CellError('sheet_quantity_invalid', cell);
}

/** Reads `4.2`, `4,20` or `¥18.50`. Zero and words such as `TBC` mean that there is no price. */
export function readPrice(cell: Cell | undefined): {price?: string; currency?: Currency} {
  const text = cell ? getNumberText(cell) : '';
  if (!cell || !/[1-9]/.test(String(cell.number ?? text))) {
    return {};
  }
  const [, prefix = '', digits = '', suffix = ''] = NUMBER_WITH_AFFIXES.exec(text) ?? [];
  const [currencyText = '', unitText] = `${prefix}${suffix}`.trim().split('/');
  const currency = currencyText ? findCurrency(currencyText) : undefined;
  const hasUnknownAffix = (currencyText && !currency) || (unitText && !findUnit(unitText));
  // A formula's result can have more decimals than a price. Its displayed value applies then.
  const storedPrice = cell.number && priceSchema.safeParse(String(cell.number)).data;
  const price = storedPrice || priceSchema.safeParse(digits).data;
  if (!price || hasUnknownAffix) {
    throw new CellError('sheet_price_invalid', cell);
  }
  return {price, currency};
}
