import type {Finding} from '@seamlane/contract/ai-fill';
import {maxBy, sortBy, uniqBy} from 'es-toolkit';
import {findDates, inferFieldOrder} from './dates';
import {splitSentences, type DocumentText} from './documentText';
import {compileKeywords, findOccurrences} from './keywords';
import {isNegated} from './negation';

/** OCR confuses O with 0, and I with 1 and l. */
const compileIsoStandard = (number: string, ...aliases: string[]) =>
  compileKeywords(`[i1l]s[o0] (\\d{4,5}[/、] )*${number}(?!\\d)`, ...aliases);

const STANDARDS = Object.entries({
  'OEKO-TEX STeP': compileKeywords('step by [o0]ek[o0] tex|[o0]ek[o0] tex step'),
  'OEKO-TEX': compileKeywords('(?<!step by )([o0]e|ö)k[o0] tex[r@]?(?! step)|standard 100'),
  GOTS: compileKeywords('g[o0]ts|global organic textile standard|全球有机纺织品?标准'),
  GRS: compileKeywords('grs|global recycled? standard|全球回收标准'),
  RCS: compileKeywords('rcs|recycled claim standard'),
  OCS: compileKeywords('ocs|organic content standard'),
  RDS: compileKeywords('rds|responsible down standard'),
  RWS: compileKeywords('rws|responsible wool standard'),
  BSCI: compileKeywords('(amfori )?bsc[il1]|business social compliance initiative'),
  SMETA: compileKeywords('smeta|sedex'),
  // Case-sensitive, because "wrap" is a common word.
  WRAP: /\bWRAP\b(?! (?:DRESS|SKIRT|TOP|COAT))|Worldwide Responsible Accredited|WORLDWIDE RESPONSIBLE ACCREDITED/,
  SA8000: compileKeywords('sa 8000'),
  SLCP: compileKeywords('slcp'),
  'Higg FEM': compileKeywords('higg'),
  bluesign: compileKeywords('bluesign|蓝标认证'),
  'Fair Trade': compileKeywords('fair trade'),
  'Better Cotton': compileKeywords('bci|better cotton initiative'),
  FSC: compileKeywords('fsc|forest stewardship council'),
  'ISO 9001': compileIsoStandard('9001', 'gb/t 19001'),
  'ISO 14001': compileIsoStandard('14001', 'gb/t 24001'),
  'ISO 45001': compileIsoStandard('45001', 'gb/t 45001'),
});

const EXPIRY_LABEL = compileKeywords(
  '有 效 (期|日期|至)|到期|(截止|失效|终止)日期|[于在至](?=.{8,16}(前有效|到期|失效))',
  'valid (until|unti[1i]|till|through|thru|to|up to|from)|validity|valid(?=:)',
  'expir(y|es|ation|e)|(force|effect) until|gültig bis',
);
/** Labels of dates that can follow the expiry date on its line. */
const OTHER_DATE_LABEL = compileKeywords(
  '下次|再认证|监督审核|(发证|颁证|签发|审核)日期',
  'next|recertification|surveillance|issued?|audit date|previous',
);
/** In "yarn from RWS certified spinners", the certificate is another business's. */
const OTHER_HOLDER = compileKeywords(
  '^ (certified|approved) (spinners?|mills|suppliers|partners?|farms?)|^认证的?(供应商|合作)',
);
const START_ONLY_LABEL = /from$/i;

function findStandards(text: string) {
  const mentions = STANDARDS.flatMap(([name, pattern]) =>
    findOccurrences(text, pattern).map(occurrence => ({...occurrence, name})),
  );
  return sortBy(mentions, ['index']);
}

/** Returns the rows of tables that have an expiry column, each ending in that column's header and cell. */
function listExpiryRows(rows: string[]): string[] {
  let headers: string[] = [];
  return rows.flatMap(row => {
    const cells = row.split('\t');
    if (cells.length > 1 && EXPIRY_LABEL.test(row) && !/\d/.test(row)) {
      headers = cells;
    } else if (cells.length === headers.length) {
      const index = headers.findLastIndex(header => EXPIRY_LABEL.test(header));
      return [...cells.toSpliced(index, 1), `${headers[index]} ${cells[index]}`].join('\t');
    } else {
      headers = [];
    }
    return [];
  });
}

/** Finds the latest date that an expiry label introduces, beside it or on the line below. */
function findExpiry(lines: string[], documentText: string) {
  const fieldOrder = inferFieldOrder(documentText);
  const candidates = lines.flatMap((line, index) =>
    findOccurrences(line, EXPIRY_LABEL).flatMap(({text: label, after}) => {
      const nextLine = lines[index + 1] ?? '';
      const isContinued =
        findDates(after, fieldOrder).length === 0 || /(?:至|到|to|until|-)$/i.test(after);
      const [valueText = ''] = (isContinued ? `${after.split('\t')[0]} ${nextLine}` : after).split(
        OTHER_DATE_LABEL,
      );
      const dates = findDates(valueText, fieldOrder);
      const expiryDates =
        START_ONLY_LABEL.test(label) || /^[:：\s]*[自从起]/.test(after) ? dates.slice(1) : dates;
      return expiryDates.map(({readings}) => ({
        readings,
        quote: isContinued ? `${line} ${nextLine}` : line,
      }));
    }),
  );
  return maxBy(candidates, ({readings}) => Date.parse(readings[0] ?? ''));
}

function buildFinding(
  name: string,
  readings: string[],
  quote: string,
  isOriginal: boolean,
): Finding<'certificates'> {
  const isAmbiguous = readings.length > 1;
  return {
    field: 'certificates',
    value: {
      name,
      expiresOn: isAmbiguous ? null : (readings[0] ?? null),
      ambiguousDates: isAmbiguous ? readings : [],
      isOriginal,
    },
    quote,
  };
}

/** Returns the standards that a certificate is issued for. Its small print cites others. */
export function findCertifiedStandards(lines: string[]) {
  const mentions = uniqBy(
    lines.flatMap(line => findStandards(line).map(({name}) => ({name, line}))),
    ({name}) => name,
  );
  // One certificate often covers several ISO management systems.
  const isIsoStandard = ({name}: {name: string}) => name.startsWith('ISO');
  return mentions[0] && isIsoStandard(mentions[0])
    ? mentions.filter(isIsoStandard)
    : mentions.slice(0, 1);
}

/** Reads a document that is a certificate or an audit summary. */
export function extractCertificates(text: DocumentText): Finding<'certificates'>[] {
  const fullText = text.byRow.join('\n');
  const expiry =
    findExpiry(listExpiryRows(text.byRow), fullText) ??
    findExpiry(text.byRow, fullText) ??
    findExpiry(text.paragraphs, fullText);
  return findCertifiedStandards(text.byRow).map(({name, line}) =>
    buildFinding(name, expiry?.readings ?? [], expiry?.quote ?? line, true),
  );
}

function findMentions(sentence: string, documentText: string): Finding<'certificates'>[] {
  return findStandards(sentence).flatMap((mention, index, mentions) => {
    const nextMention = mentions.slice(index).find(({name}) => name !== mention.name);
    const expiry = findExpiry([sentence.slice(mention.index, nextMention?.index)], documentText);
    return isNegated(mention) || OTHER_HOLDER.test(mention.after)
      ? []
      : buildFinding(mention.name, expiry?.readings ?? [], sentence, false);
  });
}

/** Finds the certificates that a brochure says the supplier holds. */
export function extractCertificateMentions({
  byRow,
  paragraphs,
}: DocumentText): Finding<'certificates'>[] {
  const fullText = paragraphs.join('\n');
  const datedRows = byRow.filter(row => row.includes('\t') && EXPIRY_LABEL.test(row));
  const sentences = [...listExpiryRows(byRow), ...paragraphs.flatMap(splitSentences), ...datedRows];
  // Of several mentions of one standard, the first is proposed.
  return sortBy(
    sentences.flatMap(sentence => findMentions(sentence, fullText)),
    [({value}) => value.expiresOn === null && value.ambiguousDates.length === 0],
  );
}
