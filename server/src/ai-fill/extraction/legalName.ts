import type {Finding} from '@seamlane/contract/ai-fill';
import {maxBy} from 'es-toolkit';
import {findChinesePlaceIndex} from './cities';
import type {DocumentText} from './documentText';
import {
  buildKeywordSource,
  compileKeywords,
  findOccurrences,
  hasChinese,
  maskMatches,
} from './keywords';

const CHINESE_COMPANY_FORM = '(?:股份)?有限(?:责任)?公司(?:\\p{Script=Han}{2,6}分公司)?';
/** These words also occur in prose, so they count only in a name that is labelled or starts with a place. */
const CHINESE_WORKSHOP_FORM =
  '(?:厂|商行|[布衣装饰]行|(?:经营|加工|批发|门市)部|工作室|[店坊]|合作社|合伙企业)(?:[(（]\\p{Script=Han}{4,6}[)）])?';
const CHINESE_NAME_BODY = '[\\p{Script=Han}()（）·]{3,40}';
const CHINESE_COMPANY = new RegExp(`${CHINESE_NAME_BODY}?${CHINESE_COMPANY_FORM}`, 'u');
const CHINESE_WORKSHOP = new RegExp(
  `${CHINESE_NAME_BODY}${CHINESE_WORKSHOP_FORM}(?=$|\\P{Script=Han}|[位成创始坐是报价产现专简注组]|批发)`,
  'u',
);

const LATIN_LEGAL_FORM = compileKeywords(
  '(c[o0]|company|pvt|private|pte|pty)[.,，\\s]{0,3}([l1I]td|limited)\\.?',
  '(ltd|inc|corp|lda|llc|llp|plc|jsc)\\.?( [şs]ti\\.?)?',
  'limited(?! (to|liability|company|edition|stock|offer|time))|corporation|gmbh',
  'joint stock company|sdn\\.? bhd\\.?',
  'a\\. [sş]\\.?|s\\.a\\.|s\\.r\\.l\\.?|s\\.p\\.a\\.?',
  '(?<=(garments?|clothing|apparel|knitting|knitwear|textile|embroidery|printing) )factory$',
);
/** Capitalized words at the end of a text, with the connectors that a name can contain. */
const LATIN_NAME_BODY =
  /(?<![\p{L}\d])\p{Lu}[\p{L}\d'’.&-]*(?: ?(?:\(\p{Lu}[\p{L} ]+\)|&)| (?:\p{Lu}[\p{L}\d'’.&-]*|and|ve|e|y|d[aeio])|(?<=[&)])\p{Lu}\p{L}*){0,9},? ?$/u;

const HOLDER_LABELS = [
  '(企业|公司|单位|字号|工厂|供应商|组织)?名 称|^称|兹 证 明|获证(组织|企业|单位)',
  '持证(人|单位|企业)|证书持有[人者]|受审核(方|单位|企业)|申请(人|单位)|授予|颁发给',
  '供应商|供方|报价(单位|方)',
  'the company|(certif(y|ies)|declares?|confirms?|attests?) that',
  '(awarded|issued|granted|presented) to|system of|(certificate )?holder',
  'certified (company|organi[sz]ation)',
  '(site|company|business|facility|factory|producer|supplier|organi[sz]ation|enterprise) name',
  'name of (the )?(company|business|enterprise)|auditee|monitored party',
  '^(name|producer|facility|company|site|supplier|seller)(?=\\s*([:：\\t]|$))',
];
const OTHER_PARTY_LABELS = [
  '(发证|认证|审核|检测|颁发|签发)(机构|单位|公司)',
  '(客户|买方|需方|采购[方商]|委托方|收货单位|合作品牌|合作伙伴)(名称|包括|有)?',
  '^致(?=[:：])|开户行',
  '(issued|certified|audited|accredited|conducted|monitored|requested|printed|designed) by',
  '(certification|issuing|accreditation) body',
  'audit(ing)? (company|firm|body)( name)?|auditor|monitoring partner|on behalf of',
  '^institute',
  '(client|buyer|customer)s?( name| include)?|(prepared|quotation) for',
  '(bill|ship|sold) to|^to|attn',
];
const compileTrailingLabel = (labels: string[]) =>
  new RegExp(`${buildKeywordSource(...labels)}[\\s:：]*$`, 'iu');
const HOLDER_LABEL = compileTrailingLabel(HOLDER_LABELS);
const OTHER_PARTY_LABEL = compileTrailingLabel(OTHER_PARTY_LABELS);
/** Labels and prose that run into the start of a name. */
const LEAD_IN = new RegExp(
  `^.*${buildKeywordSource(...HOLDER_LABELS, ...OTHER_PARTY_LABELS, '欢迎(来到|光临)|我们是|隶属于|^关于|^about|^welcome to|^at')}\\s*`,
  'iu',
);

const CERTIFICATION_BODY = compileKeywords(
  '认证|检测|检验|测试|标准技术|技术服务|研究[院所]|银行|审核|会计|咨询',
  'certifications?|certifiers?|testing|inspections?|assurance|audit(s|ing|ors)?',
  'assessments?|verification|institute?|laborator(y|ies)|standards?|registrars?',
  'compliance|bank',
  'sgs|intertek|t[üu]v|bureau veritas|control union|ecocert|hohenstein|testex|idfl',
  'dnv|bsi|qima|sedex|amfori|oeko tex',
);
/** The "type" field of a licence ends in the same words as a name. */
const COMPANY_TYPE = /^[类型]|类型|^(?:其他|私营|一人|[台港澳外商法自然人独资]+)?(?:股份)?有限/;

interface Candidate {
  name: string;
  /** The text that precedes the name, on its line or the one above. */
  context: string;
  line: string;
}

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
  return findOccurrences(line, LATIN_LEGAL_FORM).flatMap(({before, text}) => {
    const body = LATIN_NAME_BODY.exec(before.slice(-120))?.[0].replace(LEAD_IN, '');
    return body && /^\p{Lu}/u.test(text) ? body + text : [];
  });
}

function listCandidates(lines: string[]): Candidate[] {
  return lines.flatMap((spacedLine, index) => {
    const line = spacedLine.replace(
      /(?<=\p{Script=Han}) (?=有?限?公?司|有限|[(（])|(?<=[)）]) (?=\p{Script=Han})/gu,
      '',
    );
    return [...findChineseNames(line), ...findLatinNames(line)].map(name => {
      const before = line.slice(0, line.indexOf(name)).trim();
      return {
        name,
        line,
        context: before === '' ? (lines[index - 1]?.split('\t')[0] ?? '') : before,
      };
    });
  });
}

function isPlausibleSupplier({name, context}: Candidate): boolean {
  if (OTHER_PARTY_LABEL.test(context) || CERTIFICATION_BODY.test(name) || COMPANY_TYPE.test(name)) {
    return false;
  }
  const isWorkshop = hasChinese(name) && !name.includes('公司');
  const hasWorkshopForm =
    findChinesePlaceIndex(name) === 0 && name.length >= 6 && !/[的有设]|[分总一二三]厂$/.test(name);
  return !isWorkshop || HOLDER_LABEL.test(context) || hasWorkshopForm;
}

/** A labelled name ranks first. Of a bilingual pair, the Chinese name is the registered one. */
function scoreCandidate({name, context}: Candidate): number {
  return (HOLDER_LABEL.test(context) ? 2 : 0) + (hasChinese(name) ? 1 : 0);
}

function restorePunctuation(name: string): string {
  if (hasChinese(name)) {
    return name.replaceAll('(', '（').replaceAll(')', '）');
  }
  return name
    .replace(/\bC0\b/, 'CO')
    .replace(/\b(co)[.,，\s]{2,3}(?=ltd)/i, (form, word: string) =>
      /^\w+[.,] $/.test(form) ? form : `${word}., `,
    );
}

/** Finds the supplier's own name, not that of a certificate's issuer or a customer. */
export function extractLegalName(text: DocumentText): Finding<'legalName'> | undefined {
  const candidates = [text.paragraphs, text.byRow].flatMap(listCandidates);
  const otherParties = listCandidates(text.byRow)
    .filter(({context}) => OTHER_PARTY_LABEL.test(context))
    .map(({name}) => name);
  const best = maxBy(
    candidates.filter(
      candidate => isPlausibleSupplier(candidate) && !otherParties.includes(candidate.name),
    ),
    scoreCandidate,
  );
  return best && {field: 'legalName', value: restorePunctuation(best.name), quote: best.line};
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
