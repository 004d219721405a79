import {sortBy, uniqBy} from 'es-toolkit';
import Nzh from 'nzh';
import {buildKeywordSource, compileKeywords, findOccurrences, type Occurrence} from './keywords';

/** A minimum order quantity or a dispatch time in a sentence. */
export interface Term {
  name: 'moq' | 'dispatchDays';
  value: number;
  index: number;
  /** The quantity is a length or a weight. */
  hasMaterialUnit?: boolean;
}

const ENGLISH_NUMBERS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
];

/** `1,200`, `1.5万`, `2k` or `300`. */
const DIGITS = '\\d{1,3}(?:[,，.] ?\\d{3})+|\\d+(?:\\.\\d+)?[万千]|\\d+k\\b|\\d+';
/** Excludes prices, percentages and parts of longer numbers. */
const WHOLE_NUMBER = `(?<![\\d.$¥€£]|\\d,(?=\\d{3}))(?:${DIGITS})(?!\\d|\\.\\d| ?%)`;
const CHINESE_NUMBER = '[一二两三四五六七八九十][零一二两三四五六七八九十百千万]{0,6}';
const NUMBER = `(?:${WHOLE_NUMBER}|${CHINESE_NUMBER}|${buildKeywordSource(...ENGLISH_NUMBERS)})`;
const RANGE = `(?<low>${NUMBER})(?: ?(?:-|~|至|到|to) ?(?<high>${NUMBER}))?`;
const MATERIAL_UNIT = buildKeywordSource(
  '米|码|公斤|千克|吨|卷|匹',
  'm|met(er|re)s?|yards?|yds?|kgs?|kilos?|tons?|rolls?',
);
const COUNT_UNIT = buildKeywordSource(
  '[件套条双顶只张粒枚片]|个(?!工作|月|星期)',
  'pcs?|pieces?|units?|sets?|pairs?|garments',
);
const QUANTITY_UNIT = `(?:(?<materialUnit>${MATERIAL_UNIT})|${COUNT_UNIT})`;
const TIME_UNIT_NAME = buildKeywordSource(
  '工作[日天]|天|日(?=内|发|出|交)|周(?!年)|星期|(?<=个)月|小时',
  '((working|business|calendar|work) )?days?|weeks?|wks?|months?|hours?|hrs?|h',
);
const TIME_UNIT = `个?(?<unit>${TIME_UNIT_NAME})`;

export const MOQ_LABEL = buildKeywordSource(
  '(最[低小少])?起[订定批做](数?量)?|最[低小少](订[单购货]?|下单|采购)数?量?',
  'm\\.?[o0]\\.?[q0]s?\\.?|min(imums?|\\.)?( orders?)?( (quantity|quantities|qty|size))?',
);
const DISPATCH_LABEL = compileKeywords(
  '交期|货期|交货|交付|[发出]货|发出|可发|周期|工期|大货|生产时间|完成',
  'lead( times?)?|deliver(y|ed|s)?|d[ie]spatch(ed|es)?|ship(s|ped|ping|ment)?',
  'turnaround|production|bulk|ready (in|within)|takes?|leaves? (our|the)|loaded',
);

const compilePattern = (source: string) => new RegExp(source, 'iu');

const LABELLED_QUANTITIES = [
  // 50件起批
  `${RANGE} ?${QUANTITY_UNIT}?(?:/[款色]|/款/色)? ?(?:即?可)?起(?![订定批]数?量)`,
  // 50件即可下单
  `${RANGE} ?${QUANTITY_UNIT}(?:即可|就能|就可以)(?:下单|做|生产|定制)`,
  // 起订量为300件, MOQ: 300
  `${MOQ_LABEL}[^\\d，,;；。$¥€£]{0,36}?${RANGE}(?! ?(?:[-~]|${TIME_UNIT}|[元色款]|colou?rs?|styles?|usd|rmb)) ?${QUANTITY_UNIT}?`,
  // from 50 pcs
  `${buildKeywordSource('from|start(s|ing)? at|as (low|few|little) as|at least|最少|至少')} ?${RANGE} ?${QUANTITY_UNIT}`,
  // 100 pcs per style minimum
  `${RANGE} ?${QUANTITY_UNIT}(?: per \\w+)? ?${buildKeywordSource('minimum|min|moq|or more|and up|以上')}`,
].map(compilePattern);
const BARE_QUANTITY = compilePattern(`${RANGE} ?${QUANTITY_UNIT}`);
const NO_MINIMUM = compileKeywords('(无|不设|不限|没有)(最低)?起订量?', 'no (moq|minimums?)');
const DURATION = compilePattern(`${RANGE}[ -]?${TIME_UNIT}`);
const NAMED_DURATIONS = [
  {
    dayCount: 0,
    pattern: compileKeywords('当[天日]即?可?[发出]|(?<=[:：\\s])当[天日]$', 'same day'),
  },
  {
    dayCount: 1,
    pattern: compileKeywords(
      '(次日|隔天|隔日)即?可?[发出]|(?<=[:：\\s])次日$',
      'next (working |business )?day',
    ),
  },
  {dayCount: 7, pattern: compileKeywords('(within|in|about) a week')},
  {dayCount: 15, pattern: compileKeywords('半个月')},
];
const DAYS_PER_UNIT = [
  {unit: /周|星期|^w(?:ee)?k/i, dayCount: 7},
  {unit: /月|month/i, dayCount: 30},
  {unit: /小时|^h/i, dayCount: 1 / 24},
];

/** Subjects whose quantities and times are not the terms of an order. */
const OTHER_SUBJECT = compileKeywords(
  '打样|打[版板]|出样|样[品衣板]|[翻返补]单|产能|[月日年]产|全年|账期|月结|付款|结算',
  '退换|退货|包换|可退|有效|回复|响应|在线|海运|空运|运输',
  'sampl(es?|ing)|protos?|lab dips?|strike offs?|re orders?|repeats?|capacity|output',
  '(per|a) (month|day|year)|monthly|payment|net|credit|returns?|valid(ity)?',
  'repl(y|ies)|respon(d|se)|quot(es?|ations?)|by (sea|air|express|courier|dhl|fedex|ups)|transit|reports?',
);
/** In "25 days after sample approval", the sample is only the starting point. */
const STARTING_POINT =
  /(?:after|from|upon|of|following) (?:\w+ ){0,3}(?:samples?|payment)|(?:确认样[品衣板]?|样[品衣板]?确认|付款)后/gi;
const STOCK_LEVEL_LABEL = /库存量?[:：\s]*$/;
/** A form's row of two labels, each with its value. */
const TWO_FIELD_ROW = /^[^\t]+\t[^\t]+\t[^\t\d]+\t[^\t]+$/;
const CLAUSE_END = /[，;；。\t|()（）]|,(?!\d{3})| and | \/ /;

function parseNumber(text: string): number {
  const wordIndex = ENGLISH_NUMBERS.indexOf(text.toLowerCase());
  if (wordIndex >= 0) {
    return wordIndex + 1;
  }
  if (/^\D/.test(text)) {
    return Number(Nzh.cn.decodeS(text.replaceAll('两', '二')));
  }
  const multiplier = {万: 10_000, 千: 1000, k: 1000}[text.slice(-1).toLowerCase()];
  return multiplier ? parseFloat(text) * multiplier : Number(text.replace(/\D/g, ''));
}

/** Returns the words of the clause that belong to this number rather than to a neighbouring one. */
function getOwnClause({before, text, after}: Occurrence): string {
  const leadingText = before.trimEnd().split(CLAUSE_END).at(-1)?.split(/\d/).at(-1) ?? '';
  const trailingText = after.split(CLAUSE_END)[0] ?? '';
  return `${leadingText}${text}${/\d/.test(trailingText) ? '' : trailingText}`;
}

function hasOtherSubjectLabel(sentence: string): boolean {
  const label = /^\D*?(?=[:：\t])/.exec(sentence)?.[0] ?? '';
  return OTHER_SUBJECT.test(label) && !TWO_FIELD_ROW.test(sentence);
}

function isOrderTerm(occurrence: Occurrence): boolean {
  return (
    !OTHER_SUBJECT.test(getOwnClause(occurrence).replace(STARTING_POINT, '')) &&
    !STOCK_LEVEL_LABEL.test(occurrence.before)
  );
}

/** Of a range, the minimum is the lower bound. */
function createQuantityTerm({index, text, groups: {low = '', materialUnit}}: Occurrence): Term {
  return {
    name: 'moq',
    value: parseNumber(low),
    index: index + text.indexOf(low),
    hasMaterialUnit: materialUnit !== undefined,
  };
}

/** Of a range, the dispatch time is the upper bound. */
function createDurationTerm({index, groups: {low = '', high = low, unit = ''}}: Occurrence): Term {
  const unitDayCount = DAYS_PER_UNIT.find(entry => entry.unit.test(unit))?.dayCount ?? 1;
  return {name: 'dispatchDays', value: Math.ceil(parseNumber(high) * unitDayCount), index};
}

function findQuantities(sentence: string): Term[] {
  return [
    ...LABELLED_QUANTITIES.flatMap(pattern => findOccurrences(sentence, pattern))
      .filter(isOrderTerm)
      .map(createQuantityTerm),
    ...findOccurrences(sentence, NO_MINIMUM).map(({index}) => ({
      name: 'moq' as const,
      value: 1,
      index,
    })),
  ];
}

/** Finds the terms of a sentence, in order. `modeCount` is the number of work modes that it names. */
export function findTerms(sentence: string, modeCount: number): Term[] {
  const namesWorkMode = modeCount > 0;
  if (!namesWorkMode && hasOtherSubjectLabel(sentence)) {
    return [];
  }
  const quantities = findQuantities(sentence);
  const hasContext = namesWorkMode || quantities.length > 0 || DISPATCH_LABEL.test(sentence);
  if (!hasContext) {
    return [];
  }
  const durations = [
    ...findOccurrences(sentence, DURATION).filter(isOrderTerm).map(createDurationTerm),
    ...NAMED_DURATIONS.flatMap(({dayCount, pattern}) =>
      findOccurrences(sentence, pattern)
        .filter(isOrderTerm)
        .map(({index}) => ({name: 'dispatchDays' as const, value: dayCount, index})),
    ),
  ];
  // In "MOQ: 300 pcs (custom), 20 pcs (stock)", one label serves both quantities.
  const hasUnlabelledQuantity =
    quantities.length < modeCount && quantities.length + durations.length > 0;
  const bareQuantities = hasUnlabelledQuantity
    ? findOccurrences(sentence, BARE_QUANTITY).filter(isOrderTerm).map(createQuantityTerm)
    : [];
  return sortBy(
    uniqBy([...quantities, ...bareQuantities, ...durations], term => term.index),
    ['index'],
  );
}
