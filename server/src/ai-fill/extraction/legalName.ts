import type {Finding} from '@seamlane/contract/ai-fill';
import {maxBy} from 'es-toolkit';
import {findChinesePlaceIndex} from './cities';
import {findCompanyNames} from './companyNames';
import type {DocumentText} from './documentText';
import {buildKeywordSource, compileKeywords, hasChinese} from './keywords';
import {HOLDER_LABELS, INSTITUTION, OTHER_PARTY_LABELS} from './parties';

const compileTrailingLabel = (labels: string[]) =>
  new RegExp(`${buildKeywordSource(...labels)}[\\s:：]*$`, 'iu');
const HOLDER_LABEL = compileTrailingLabel(HOLDER_LABELS);
const OTHER_PARTY_LABEL = compileTrailingLabel(OTHER_PARTY_LABELS);

/** Capitalized words that fill a cell or follow a label. "M/S" is a title, not part of the name. */
const CAPITALIZED_PHRASE =
  /(?<=^|\t|: ?|M\/[Ss]\.? )\p{Lu}[\p{L}.'’-]*(?: (?:\p{Lu}[\p{L}.'’-]*|&|and)){1,6}(?=\t|$)/gu;
const BUSINESS_NOUN = compileKeywords(
  'garments?|apparels?|clothing|fashions?|tex(tiles?)?|fabrics?|knit(s|ting)?|[a-z]*wears?|hosiery',
  'exports?|impex|industries|enterprises?|mills?|works|creations?|traders|international|overseas|sons',
);
/** The "type" field of a licence ends in the same words as a name. */
const COMPANY_TYPE = /^[类型]|类型|^(?:其他|私营|一人|[台港澳外商法自然人独资]+)?(?:股份)?有限/;

interface Candidate {
  name: string;
  /** The text that precedes the name, on its line or the one above. */
  context: string;
  line: string;
}

/** Finds the names of partnerships and sole traders, which have no legal form. */
function findFormlessNames(line: string): string[] {
  return (line.match(CAPITALIZED_PHRASE) ?? []).filter(
    phrase => BUSINESS_NOUN.test(phrase) && !HOLDER_LABEL.test(phrase),
  );
}

function listCandidates(lines: string[], findNames: (line: string) => string[]): Candidate[] {
  return lines.flatMap((spacedLine, index) => {
    const line = spacedLine.replace(
      /(?<=\p{Script=Han}) (?=有?限?公?司|有限|[(（])|(?<=[)）]) (?=\p{Script=Han})/gu,
      '',
    );
    return findNames(line).map(name => {
      const before = line
        .slice(0, line.indexOf(name))
        .replace(/M\/s\.? $/i, '')
        .trim();
      return {
        name,
        line,
        context: before === '' ? (lines[index - 1]?.split('\t')[0] ?? '') : before,
      };
    });
  });
}

function isPlausibleSupplier({name, context}: Candidate): boolean {
  if (OTHER_PARTY_LABEL.test(context) || INSTITUTION.test(name) || COMPANY_TYPE.test(name)) {
    return false;
  }
  const isWorkshop = hasChinese(name) && !name.includes('公司');
  const hasWorkshopForm =
    findChinesePlaceIndex(name) === 0 && name.length >= 6 && !/[的有]|设(?!计)/.test(name);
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
  const rowCandidates = listCandidates(text.byRow, findCompanyNames);
  const otherParties = rowCandidates
    .filter(({context}) => OTHER_PARTY_LABEL.test(context))
    .map(({name}) => name);
  const isSupplier = (candidate: Candidate) =>
    isPlausibleSupplier(candidate) && !otherParties.includes(candidate.name);
  const candidates = [
    ...listCandidates(text.paragraphs, findCompanyNames),
    ...rowCandidates,
    ...listCandidates(text.byRow, findFormlessNames).filter(({context}) =>
      HOLDER_LABEL.test(context),
    ),
  ];
  const best = maxBy(candidates.filter(isSupplier), scoreCandidate);
  return best && {field: 'legalName', value: restorePunctuation(best.name), quote: best.line};
}
