import {compileKeywords, maskMatches, type Occurrence} from './keywords';

/** Phrases that contain a negative word but negate nothing that follows. */
const IDIOM = compileKeywords(
  'not (only|just|limited to)',
  'no (moq|minimums?|matter|extra|additional|set up|hidden)|no\\.|no \\d+|no show',
  'no iron',
  '不(做|设|限|含)(起订量?|税|运费)|没有(最低)?起订量',
);

const LEADING_NEGATION = compileKeywords(
  '(不|未|无法|不再|不能|不可)(做|接|承接|提供|生产|支持|供应|经营|设|含|包括|涉及|备|卖|售|通过|取得|获得|开展)',
  '暂不|暂无|暂停|停止|停产|没有|谢绝|恕不|尚未|无$|除(?!了|依法)|正在(申请|办理)|计划|拟申请',
  "not|no|never|nor|neither|without|except|excluding|cannot|(do|does|can|wo)n?['’]t|discontinued|stopped",
  'working towards?|applying for|applied for|plan(ning|s)? to|preparing for',
);

const TRAILING_NEGATION = compileKeywords(
  '(暂不|均不|恕不|不|暂未)(做|接|承接|提供|生产|支持|供应|接单)[。，；,;)）]?$|除外',
  '已(停产|过期|失效)|^[:：\\s]+(无|否|暂无)。?$',
  '(申请|办理|审核|筹备)中|正在(申请|办理|审核)',
  "(is|are)( currently)?( not|n['’]t| no longer)|not (available|offered|provided|accepted|supported|yet)|unavailable",
  '^[:\\s-]+(no|none|n/a)\\.?$|in progress|pending|planned|under way|expired|lapsed|withdrawn|discontinued',
);

/** A negation reaches across an enumeration, which Chinese separates with 、 and English with commas. */
const LEADING_SCOPE_END =
  /[。；;，.!?()（）\t]|(?<=\p{Script=Han}),|但|只|仅|\b(?:but|however|only|instead)\b|, ?(?:and |so )?(?:we|our)\b/iu;
const TRAILING_SCOPE_END = /[。；;，,.!?]|但|\b(?:but|however|we)\b/i;

const DENIED_CELL = /(?<=^|\t)[^\t]+(?=\t(?:无|否|没有|no|none|nil|n\/a|[×✗✘])(?:\t|$))/gi;
const CHECKED_BOX = /[☑☒■√✓✔]/;
const UNCHECKED_OPTION = /[☐□][^☑☒■√✓✔]*/g;

/** Removes from `lines` the cells that `rows` answer with "No", and the unchecked options of a checklist. */
export function removeDeniedOptions(lines: string[], rows: string[]): string[] {
  const deniedCells = new Set(rows.flatMap(row => row.match(DENIED_CELL) ?? []));
  return lines.map(line =>
    (CHECKED_BOX.test(line) ? line.replace(UNCHECKED_OPTION, '') : line)
      .split('\t')
      .filter(cell => !deniedCells.has(cell))
      .join('\t'),
  );
}

/** Returns whether the sentence denies the occurrence, or states it only as a plan. */
export function isNegated({before, after}: Pick<Occurrence, 'before' | 'after'>): boolean {
  const leadingScope = maskMatches(before, IDIOM).split(LEADING_SCOPE_END).at(-1) ?? '';
  const trailingScope = after.split(TRAILING_SCOPE_END)[0] ?? '';
  return LEADING_NEGATION.test(leadingScope) || TRAILING_NEGATION.test(trailingScope);
}
