import {normalizeTypedText} from '@seamlane/contract';

export type HeadingKind =
  'name' | 'tolerance' | 'ignored' | 'namedSize' | 'numericSize' | 'unknown' | 'blank';

const LETTER_SIZE = String.raw`(\d?x{0,5}[sl]|m|\dx|(x+-?|extra )?(small|large)|medium)`;

/** The first match wins. Patterns see a lower-case heading without its unit or brackets. */
const HEADING_PATTERNS: [HeadingKind, RegExp][] = [
  ['tolerance', /\btol(erances?)?\b|^±$|^\+ ?\/? ?-$|^[+-]$|公差|误差|允差|誤差/],
  [
    'ignored',
    /^(no|nr|s\/n|#|序号|序號|total|qty|合计)$|\b(grade|grading|increment|how to|method|comments?|notes?|remarks?|units?)\b|档差|跳码|放码|度法|量法|方法|备注|说明|单位/,
  ],
  [
    'namedSize',
    new RegExp(String.raw`^(size )?${LETTER_SIZE}(码|[/-]${LETTER_SIZE}|[ /-]+\d.*| base)?$`),
  ],
  [
    'namedSize',
    /^(one ?size|free( size)?|os|osfa|nb|均码|\d{2,3}\/\d{2,3}[a-cy].*|(\d+[-/])?\d+ ?(m|y|t|months?|years?|个月|岁|码)|w\d+.*|size \d+)$/,
  ],
  ['numericSize', /^\d{1,3}([.,]5|[/x-]\d{1,3})?$/],
  [
    'name',
    /^((poms?|points?|of|measure|measurements?|description|specs?|sizes?|name|item|part|position|code|ref|测量|成衣|成品|部位|名称|项目|尺码|尺碼|码数|尺寸|规格|号型|编号|代码|代号)[ /\\]*)+$/,
  ],
];

const BRACKETED_UNIT = /\s*[([]\s*(cm|mm|in|inch(es)?|厘米|毫米|英寸)\s*[)\]]/i;

const UNIT_PATTERNS = [
  ['cm', /\bcms?\b|centimet|厘米|公分/i],
  ['mm', /\bmm\b|millimet|毫米/i],
  ['in', /\binch(es)?\b|[([:]\s*in\b|英寸/i],
] as const;

export function classifyHeading(heading: string): HeadingKind {
  const text = normalizeTypedText(heading)
    .toLowerCase()
    .replace(/[([].*?[)\]]|[.:*]+$/g, '')
    .trim();
  if (text === '') {
    return 'blank';
  }
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'unknown';
}

export function readSizeName(heading: string): string {
  return normalizeTypedText(heading)
    .replace(BRACKETED_UNIT, '')
    .replace(/^size\s+/i, '');
}

/** Returns the unit that `texts` name, unless they name none or several. */
export function findNamedUnit(texts: string[]): 'cm' | 'mm' | 'in' | undefined {
  const text = normalizeTypedText(texts.join(' '));
  const matches = UNIT_PATTERNS.filter(([, pattern]) => pattern.test(text));
  return matches.length === 1 ? matches[0]?.[0] : undefined;
}
