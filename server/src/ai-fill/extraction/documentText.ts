import {buildKeywordSource, hasChinese} from './keywords';
import {removeDeniedOptions} from './negation';

/** The lines of a page in two reading orders, since a page can hold both tables and columns. */
export interface PageText {
  /** Left to right across the page, with a tab between cells. */
  byRow: string[];
  /** One column after the other. */
  byColumn: string[];
}

export interface DocumentText extends PageText {
  /** `byColumn`, with wrapped lines joined and without the options that a form denies. */
  paragraphs: string[];
}

const MAX_PAGE_LINES = 400;
const MAX_LINE_LENGTH = 1000;
const MIN_WRAPPED_CHINESE_LENGTH = 12;
const MIN_WRAPPED_ENGLISH_LENGTH = 25;

export const ABOUT_HEADINGS = [
  '(公司|企业|工厂|本厂|品牌)(简介|介绍|概况|档案)|关于我们|简介',
  'about( us| (the|our) (company|factory|mill))?|who we are|our story|introduction|overview|profile',
  '(company|factory|corporate) (profile|introduction|overview)',
];

const HEADING_SOURCE = buildKeywordSource(
  ...ABOUT_HEADINGS,
  '(主营|主要|核心|优势)(产品|业务|品类)|产品(范围|系列|中心|展示|目录|类别)?|经营范围',
  '(我们的|配套|增值)?服务(项目|内容|范围)?|(生产|加工|工艺)能力|工艺|(我们的|核心)优势',
  '(合作|接单|供货|订购|下单)(方式|模式|条件|须知)|(企业)?(资质|认证|证书|荣誉){1,2}',
  '联系(我们|方式)',
  '((our|main|key) )?(products?( range| lines?)?|services|capabilities)',
  'what we (do not |don.t )?(make|do|offer)',
  'how we work|ways to work( with us)?|((order|trade|business) )?terms',
  'certifications?|certificates|compliance|contact( us)?',
);
/** A heading can be numbered, and repeated in the other language. */
const HEADING = new RegExp(`^(?:\\P{L}{0,6}${HEADING_SOURCE}){1,2}\\P{L}{0,3}$`, 'iu');
const ITEM_START = /^(?:[•·●■◆▪✓*-]|\d{1,2}[.、)](?!\d)|[^，。,.:：]{1,24}[:：])/u;
const SENTENCE_END = /[。！？；.!?;:：]$/;
const SENTENCE_BOUNDARY =
  /(?<=[。！？；;→])|(?<=[a-z\d)]{2}[.!?])(?<!\b(?:Min|Approx)\.) ?(?=[A-Z])/;
/** The gap in a justified label such as "名 称", but not the one after a form's answer "有" or "无". */
const CHINESE_LETTER_SPACING =
  /(?<=(?:^|\s)\p{Script=Han})(?: |(?<![有无是否])\t)(?=\p{Script=Han})/gu;
const LATIN_LETTER_SPACING = /(?<=(?:^|\s)[A-Z]) (?=[A-Z](?:\s|$))/g;
/** A text layer can hold these radicals in place of the characters that they resemble. NFKC leaves them. */
const RADICALS = '⺠⻁⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻨⻩⻬⻮⻰';
const RADICAL_CHARACTERS = '民虎西见角贝车长门青韦页风飞食马骨鬼鱼鸟麦黄齐齿龙';
/** OCR reads "100" as "1oo". */
const MISREAD_ZEROS = /(?<=\d)[oO]+(?=\d|[^a-zA-Z]|$)/g;
const CONTINUED_ENGLISH = /(?:[,&]|\b(?:and|or|of|in|to|for|with|the|an?|from|is|are|by|until))$/;
/** The end of a company name that wrapped onto its own line. */
const WRAPPED_LEGAL_FORM = /^(?:有?限?(?:责任)?公?司$|(?:\S+ )?Co\b\.?,? ?Ltd\.?$)/i;

export function isHeading(line: string): boolean {
  return HEADING.test(line);
}

/** Returns whether `line` is a table row, or starts with a bullet, a number or a label. */
export function isListItem(line: string): boolean {
  return ITEM_START.test(line) || line.includes('\t');
}

/** Folds full-width letters and digits but not Chinese punctuation, and closes up letter-spaced labels. */
function normalizeLine(line: string): string {
  return line
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[®™©]|(?!\t)\p{C}/gu, '')
    .replace(/[^，；：！？（）]+/g, text => text.normalize('NFKC'))
    .replace(/[‐-―−]/g, '-')
    .replace(/ {2,}/g, ' ')
    .replace(/\p{Radical}/gu, radical => RADICAL_CHARACTERS[RADICALS.indexOf(radical)] ?? radical)
    .replace(CHINESE_LETTER_SPACING, '')
    .replace(LATIN_LETTER_SPACING, '')
    .replace(MISREAD_ZEROS, letters => '0'.repeat(letters.length))
    .trim();
}

function isWrapped(line: string, nextLine: string): boolean {
  if (WRAPPED_LEGAL_FORM.test(nextLine)) {
    return true;
  }
  if (SENTENCE_END.test(line) || isHeading(line) || isHeading(nextLine) || isListItem(nextLine)) {
    return false;
  }
  if (hasChinese(line)) {
    return (
      hasChinese(nextLine) && line.length >= MIN_WRAPPED_CHINESE_LENGTH && /[，、；。,;]/.test(line)
    );
  }
  return (
    CONTINUED_ENGLISH.test(line) ||
    (line.length >= MIN_WRAPPED_ENGLISH_LENGTH && /^[a-z]/.test(nextLine))
  );
}

export function joinLines(first: string, second: string): string {
  return hasChinese(first) && hasChinese(second) ? first + second : `${first} ${second}`;
}

function joinWrappedLines(lines: string[]): string[] {
  const paragraphs: string[] = [];
  for (const [index, line] of lines.entries()) {
    const previousLine = lines[index - 1];
    const isContinuation = previousLine !== undefined && isWrapped(previousLine, line);
    paragraphs.push(isContinuation ? joinLines(paragraphs.pop() ?? '', line) : line);
  }
  return paragraphs;
}

/** Wraps text that is already in reading order. */
export function createPageText(text: string): PageText {
  const lines = text.split(/[\r\n]+/).filter(line => line.trim() !== '');
  return {byRow: lines, byColumn: lines};
}

export function createDocumentText(pages: PageText[]): DocumentText {
  const normalizeLines = (lines: string[]) => lines.slice(0, MAX_PAGE_LINES).map(normalizeLine);
  const byColumn = pages.flatMap(page => normalizeLines(page.byColumn));
  const byRow = pages.flatMap(page => normalizeLines(page.byRow));
  return {byRow, byColumn, paragraphs: joinWrappedLines(removeDeniedOptions(byColumn, byRow))};
}

export function splitSentences(paragraph: string): string[] {
  return paragraph.split(SENTENCE_BOUNDARY).map(sentence => sentence.trim());
}
