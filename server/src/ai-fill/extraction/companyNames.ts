import {findChinesePlaceIndex} from './cities';
import {buildKeywordSource, compileKeywords, findOccurrences, maskMatches} from './keywords';
import {HOLDER_LABELS, OTHER_PARTY_LABELS} from './parties';

const CHINESE_COMPANY_FORM = '(?:股份)?有限(?:责任)?公司(?:\\p{Script=Han}{2,6}分公司)?';
/** These words also occur in prose, so they count only in a name that is labelled or starts with a place. */
const CHINESE_WORKSHOP_FORM =
  '(?:(?<![分总一二三])厂|商行|[布衣装饰]行|(?:经营|加工|批发|门市)部|工作室|[店坊]|合作社|合伙企业)(?:[(（]\\p{Script=Han}{4,6}[)）])?';
const CHINESE_NAME_BODY = '[\\p{Script=Han}()（）·]{3,40}';
const CHINESE_COMPANY = new RegExp(`${CHINESE_NAME_BODY}?${CHINESE_COMPANY_FORM}`, 'u');
const CHINESE_WORKSHOP = new RegExp(
  `${CHINESE_NAME_BODY}${CHINESE_WORKSHOP_FORM}(?=$|\\P{Script=Han}|[位成创始坐是报价产现专简注组]|批发)`,
  'u',
);

const LATIN_LEGAL_FORM = compileKeywords(
  '(c[o0]|company|\\(?(pvt|private)\\.?\\)?|pte|pty)[.,，\\s]{0,3}([l1I]td|limited)\\.?',
  '(l[iİ]m[iİ]ted|anon[iİ]m) [şs][iİ]rket[iİ]',
  '(ltd|inc|corp|lda|llc|llp|plc|jsc)\\.?( [şs]t[iİ]\\.?)?',
  'limited(?! (to|liability|company|edition|stock|offer|time))|corporation|gmbh',
  'joint stock company|sdn\\.? bhd\\.?',
  'a\\. [sş]\\.?|s\\.a\\.([es]\\.)?|s\\.r\\.l\\.?|s\\.p\\.a\\.?',
  '(?<=(garments?|clothing|apparel|knitting|knitwear|textile|embroidery|printing) )factory$',
);
/** Capitalized words at the end of a text, with the connectors that a name can contain. */
const LATIN_NAME_BODY =
  /(?<![\p{L}\d])\d?\p{Lu}[\p{L}\d'’.&-]*(?: ?(?:\(\p{Lu}[\p{L} ]+\)|&)| (?:\p{Lu}[\p{L}\d'’.&-]*|and|ve|e|y|d[aeio])|(?<=[&)])\p{Lu}\p{L}*){0,9},? ?$/u;
/** Indonesian and Vietnamese names start with their legal form. */
const LATIN_PREFIXED_NAME =
  /(?<!\p{L})(?:PT\.?|CV\.|C[ÔO]NG TY|Công ty(?: [Cc]ổ phần)?)(?: \p{Lu}[\p{L}&-]*){2,9}/u;

/** Labels and prose that run into the start of a name. */
const LEAD_IN = new RegExp(
  `^.*${buildKeywordSource(...HOLDER_LABELS, ...OTHER_PARTY_LABELS, '欢迎(来到|光临)|我们是|隶属于|^关于|^about|^welcome to|^at')}\\s*`,
  'iu',
);

/** Drops the words of a sentence that precede a Chinese name, which normally starts with a place. */
function trimChineseProse(name: string): string {
  const placeIndex = findChinesePlaceIndex(name);
  return placeIndex > 0 && /[是于由为的与和年]/.test(name.charAt(placeIndex - 1))
    ? name.slice(placeIndex)
    : name;
}

function findChineseNames(line: string): string[] {
  const companies = findOccurrences(line, CHINESE_COMPANY);
  const occurrences = companies.length > 0 ? companies : findOccurrences(line, CHINESE_WORKSHOP);
  return occurrences.map(({text}) =>
    trimChineseProse(text.replace(LEAD_IN, '').replace(/^[()（）]+/, '')),
  );
}

function findLatinNames(line: string): string[] {
  const suffixedNames = findOccurrences(line, LATIN_LEGAL_FORM).flatMap(({before, text}) => {
    const body = LATIN_NAME_BODY.exec(before.slice(-120))?.[0].replace(LEAD_IN, '');
    return body && /^\(?\p{Lu}/u.test(text) ? body + text : [];
  });
  return [...suffixedNames, ...findOccurrences(line, LATIN_PREFIXED_NAME).map(({text}) => text)];
}

/** Finds the names that have a legal form, whoever they belong to. */
export function findCompanyNames(line: string): string[] {
  return [...findChineseNames(line), ...findLatinNames(line)];
}

/** Blanks out company names and web addresses, whose words do not describe products or services. */
export function maskNames(line: string): string {
  const names = [
    ...findChineseNames(line).filter(
      name => name.includes('公司') || findChinesePlaceIndex(name) === 0,
    ),
    ...findLatinNames(line),
  ];
  const maskedLine = names.reduce(
    (text, name) => text.replace(name, ' '.repeat(name.length)),
    line,
  );
  return maskMatches(maskedLine, /[\w.-]{1,64}@[\w.-]+|(?:www\.|https?:)[\w./-]+/);
}
