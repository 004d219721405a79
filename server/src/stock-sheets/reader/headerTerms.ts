import {normalizeTypedText} from '@seamlane/contract';
import type {ColumnRole} from '@seamlane/contract/stock-sheets';

export interface HeaderMatch {
  role: ColumnRole;
  /** Of two headers with one role, the lower rank is the better column. */
  rank: number;
}

const COMBINED_VARIANT =
  /^(colou?r(and)?size|variant)$|^([颜顏]色[及和]?([规規]格|尺[码碼])|[销銷]售[属屬]性)$/;

/** Each pattern matches a whole header in lower case, without spaces, punctuation or brackets. */
const HEADER_PATTERNS: [ColumnRole, ...RegExp[]][] = [
  [
    'style',
    /^style(no|nr|number|code|id|ref)$/,
    /^(商品|[产產]品|工[厂廠])?款式?[编編]?[号號码碼]$/,
  ],
  ['style', /^styles?$/, /^(商品|[产產]品)?[货貨][号號]$/],
  [
    'style',
    /^(art|article|model|ref|reference)(no|nr|number|code)?$/,
    /^(item|product|design)(no|nr|number|code|id)$/,
    /^[型品料][号號]$|^(商品|[产產货貨]品|物料|存[货貨])[编編代][号號码碼]$/,
  ],
  ['style', /^(code|sku(no|code|id)?)$/, /^(商家)?[编編][号號码碼]$/],
  [
    'name',
    /^(product|item|style|article)?name$/,
    /^[品款]名$|^(商品|[产產货貨]品|款式|物料|存[货貨])?名[称稱]$/,
  ],
  ['name', /^(product|item|style)?(description|desc|title)$/, /^(商品|[产產货貨]品|款式|描述)$/],
  ['name', /^(product|item)s?$/],
  [
    'colour',
    /^colou?r(s|name|way|desc|description)?$/,
    /^[颜顏]色(名[称稱]|分[类類])?$|^(花色|色名|配色)$/,
  ],
  ['colour', /^(colou?r(code|no)|col|clr|shade)$/, /^色[号號]$|^[颜顏]色[编編代][号號码碼]$/],
  ['colour', COMBINED_VARIANT],
  [
    'size',
    /^(sizes?(name|desc|description)?|sz)$/,
    /^(尺[码碼寸](名[称稱])?|[码碼][数數]|[号號]型)$/,
  ],
  ['size', /^(spec|specification|size(code|range))$/, /^[规規]格(型[号號])?$/],
  [
    'quantity',
    /^(qty|quantity|stock|units)?onhand(qty|quantity)?$|^(closing|ending|current|actual)(stock|qty|balance)$/,
    /^([现現]有|[当當]前|[实實][际際]|期末)[库庫]存([数數]量?)?$|^(期末|(期末)?[结結][存余餘]|[现現]存|[实實][盘盤存])[数數]?量?$/,
  ],
  [
    'quantity',
    /^(stock|inventory|balance)?(qty|qnty|quantity)$|^(in)?stock$|^(inventory|balance|[sq]oh)$/,
    /^(qty|quantity|units|pcs)instock$|^(stock|inventory)(level|count|balance)$|^readystock$/,
    /^剩[余餘]([数數]量|[库庫]存)?$|^在[库庫][数數]?量?$/,
    /^[数數]量$|^([库庫]存|[现現][货貨]|[盘盤][点點])[数數]?量?$/,
  ],
  [
    'quantity',
    /^(qty|quantity|stock|units)?avail(able)?(qty|quantity|stock|units)?$|^(pcs|pieces|units|count|ats)$/,
    /^件[数數]$|^可[用售]([库庫]存)?[数數]?量?$/,
  ],
  [
    'rowTotal',
    /^(grand|sub)?(total|ttl|sum)(qty|quantity|pcs|units|stock)?$/,
    /^[合小总總][计計]([数數]量)?$|^[总總]([数數]量?|件[数數]|[库庫]存)$|^[数數]量[合小][计計]$/,
  ],
  ['price', /^(wholesale|fob|exw)(price)?$/, /^(批[发發]?|出[厂廠]|供[货貨]|拿[货貨])[价價]$/],
  ['price', /^(unit)?price(each|(per)?(pc|pcs|piece|unit))?$/, /^([单單售][价價]|[价價]格)元?$/],
  ['currency', /^(currency|ccy)$/, /^([币幣][种種别別]|[货貨][币幣])$/],
  ['unit', /^(unit|uom)$/, /^([计計]量)?[单單]位$/],
  ['category', /^(product)?(category|type)$/, /^(商品)?([品分大][类類]|[类類][别別目])$/],
  ['exportedAt', /^exportedat$/, /^导出时间$/],
];

const BRACKETED_TEXT = /[([【].*?[)\]】]/g;
const UNIT_SUFFIX = /[\s/,_-](usd|cny|rmb|eur|gbp|pcs|件)$/;
/** A quantity or price by the pack is not one by the piece. */
const PACK_UNIT = /doz|carton|ctn|box|pack|100|[打箱手万萬]|包(?![邮郵])|千(?!克)/;
/** Words that make a header such as `Qty (sold)` something other than the stock on hand. */
const OTHER_QUANTITY =
  /sold|order|reserved|transit|opening|value|已售|在途|期初|[入出][库庫]|起[订訂]|金[额額]|元/;

/** Returns the Chinese and the English term of a header such as `款号 Style`, up to its first slash. */
function listTerms(header: string): string[] {
  const [term = ''] = header
    .replace(BRACKETED_TEXT, '')
    .replace(UNIT_SUFFIX, '')
    .replace('#', 'no')
    .replace(/[^\p{L}\d/]/gu, '')
    .split('/');
  return /\d/.test(term) ? [] : [term.replace(/[a-z]/g, ''), term.replace(/\p{Script=Han}/gu, '')];
}

export function matchHeader(header: string): HeaderMatch | undefined {
  const text = normalizeTypedText(header).toLowerCase();
  // Without its space, `Size S` would read as `Sizes`.
  const terms = extractSize(text) === 's' ? [] : listTerms(text);
  const rank = HEADER_PATTERNS.findIndex(([, ...patterns]) =>
    patterns.some(pattern => terms.some(term => pattern.test(term))),
  );
  const role = HEADER_PATTERNS[rank]?.[0];
  const isExcluded =
    (role === 'price' && PACK_UNIT.test(text)) ||
    (role === 'quantity' && (PACK_UNIT.test(text) || OTHER_QUANTITY.test(text)));
  return role && !isExcluded ? {role, rank} : undefined;
}

/** Matches a header such as `Colour/Size` or `颜色及规格`, whose cells hold both. */
export function isCombinedVariantHeader(header: string): boolean {
  return COMBINED_VARIANT.test(header.toLowerCase().replace(/\P{L}/gu, ''));
}

const PACK_HEADER =
  /\b(cartons?|ctns?|box(es)?|packs?)\b|[箱手包][数數]|每[件箱手包][数數]|箱[规規]|\/[箱手包]/i;

/** Matches a header that counts packs, or the pieces in one. */
export function isPackHeader(header: string): boolean {
  return PACK_HEADER.test(header);
}

const COLOUR_NAMES = [
  /^\p{Script=Han}{0,3}([黑白灰红紅蓝藍绿綠黄黃紫粉棕青橙咖杏]|卡其|[^颜顏配花特]色)(?!\p{Script=Han})/u,
  /\b(black|white|gr[ae]y|red|blue|green|yellow|purple|pink|brown|orange|navy|beige|khaki)$/i,
  /\b(cream|ivory|ecru|natural|oatmeal|sand|camel|olive|charcoal|burgundy|maroon|wine|royal)$/i,
];

export function isColourName(text: string): boolean {
  return COLOUR_NAMES.some(pattern => pattern.test(text));
}

const LETTER_SIZE = '(X{0,6}[SL]|M|\\d{1,2}X[SL]?)';
const LETTER_SIZE_LABEL = new RegExp(`^${LETTER_SIZE}([/-]${LETTER_SIZE})?$`, 'i');
const SIZE_PATTERNS = [
  LETTER_SIZE_LABEL,
  // 165/88A, M/165, 165/M and 36DD
  new RegExp(`^(${LETTER_SIZE}/?)?\\d{2,3}(/\\d{2,3})?[A-HY]{0,2}(/?${LETTER_SIZE})?$`),
  // 8, 38.5, 36-38, 110cm, EU40, 2T, 3-6M and 4岁
  /^(EU|UK|US)?\d{1,3}([.,]5)?([-~/]\d{1,3})?(CM|[TMYW]|MOS?|MONTHS?|YRS?|YEARS?|[岁歲]|[个個]月)?$/,
  /^W?\d{2}W?([/X*]?L?\d{2}L?)?$/,
  /^(F|OS|O\/S|OSFA|NB|NEWBORN|FREE|ONE|(X*|EXTRA)-?(SMALL|LARGE)|MEDIUM|均|(加*|特)[大中小])$/,
];

/** Returns the size in a header such as `Size M` or `M qty`. */
export function extractSize(header: string): string {
  return header.replace(/^(size|qty|quantity)[\s_:-]+|[\s_-]+(qty|quantity)$/i, '');
}

export function isSizeLabel(text: string): boolean {
  const label = extractSize(normalizeTypedText(text))
    .toUpperCase()
    .replace(BRACKETED_TEXT, '')
    .replace(/\s|SIZE|[码碼号號]$/g, '');
  return SIZE_PATTERNS.some(pattern => pattern.test(label));
}

export function capitalizeLetterSize(size: string): string {
  return LETTER_SIZE_LABEL.test(size) ? size.toUpperCase() : size;
}
