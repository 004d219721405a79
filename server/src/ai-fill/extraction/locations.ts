import type {DocumentKind, Finding} from '@seamlane/contract/ai-fill';
import {uniqBy, upperFirst} from 'es-toolkit';
import {findCity} from './cities';
import {splitSentences, type DocumentText} from './documentText';
import {buildKeywordSource, compileKeywords, findOccurrences} from './keywords';
import {maskNames} from './legalName';
import {isNegated} from './negation';

const HOLDER_ADDRESS_LINE_COUNT = 3;

const ADDRESS_LABEL = compileKeywords(
  '住 所|(?<=^|\\t)所|[经营] [营业] 场 所|[地厂] 址|位于|坐落[于在]|地处|所在(地|城市)',
  'address|addr?(?=[.:])|location|domicile|city(?=:)',
  '(located|based|situated|headquartered) (in|at)',
  '(founded|established)( in \\d{4})? in',
  '(factory|manufacturer|mill|supplier|workshop|wholesaler|maker) (in|from)',
);
const POSTAL_ADDRESS = compileKeywords(
  '[省市].{0,20}[区镇路街道村]|省.{2,4}市',
  'road|rd|street|avenue|district|industrial|province|(?<=, )china',
);
/** Lines that name the place of an issuer, a customer or a port. */
const OTHER_PARTY = compileKeywords(
  '(机构|发证|签发|客户|收货|交货)地[址点]|认证机构|销往|远销',
  'issued (by|in|at)|place( and date)? of issue|certification body|institute|fob',
  '(delivery|buyer|customer) address',
);

const SITE_NOUN = buildKeywordSource(
  '总部|总厂|第?[一二三四五1-5]分?工?厂',
  '(成衣|针织|印花|绣花|染整|水洗|缝制|织造|面料)(分厂|工厂|厂|基地)|分厂|工厂|厂区',
  '生产基地|仓库|仓储中心|展厅|档口|门市|办事处|分公司',
  '((main|second|third|new|branch|sewing|knitting|dyeing|washing|printing|weaving|garment|sales) )?(factor(y|ies)|plants?|mills?|warehouses?|showrooms?|offices?)( (no\\.? )?[1-9A-C](?![\\d,]))?',
  'head office|headquarters|(unit|site) [1-9](?=\\s?:)|production (bases?|sites?)',
);
/** Matches "二厂：安徽阜阳" and "a second factory in Fuyang". */
const SITE_THEN_PLACE = new RegExp(
  `(?<name>${SITE_NOUN})(?:(?:地址| address)?\\s?[:：\\t]|分别?位于|位于|设[在于]|(?: is| are)?(?: located)? in )(?<place>(?:(?!${SITE_NOUN}).){2,90})`,
  'iu',
);
/** Matches "在安徽阜阳设有分厂". */
const PLACE_THEN_SITE = new RegExp(
  `在(?<place>[^，。,在]{2,20}?)(?:[设建拥]有|设立|开设)[^，。,]{0,4}?(?<name>${SITE_NOUN})`,
  'iu',
);
const PLACE_SEPARATOR = /、|和(?!平)|及| and /;
const UNNAMED_SITE = /^(?:工厂|厂区|factory|plant|mill|office)$/i;

interface Address {
  text: string;
  quote: string;
}

function listLabelledAddresses(lines: string[]): Address[] {
  return lines.flatMap((line, index) =>
    findOccurrences(line, ADDRESS_LABEL).map(({text: label, after}) => {
      const text = /\p{L}/u.test(after)
        ? (splitSentences(after)[0] ?? '')
        : ` ${lines[index + 1] ?? ''}`;
      return {text, quote: OTHER_PARTY.test(line) ? line : label + text};
    }),
  );
}

/** A certificate prints its holder's address below the holder's name. */
function listHolderAddresses(
  lines: string[],
  legalName: Finding<'legalName'> | undefined,
): Address[] {
  const nameIndex = lines.findIndex(
    line => legalName && (line.includes(legalName.quote) || line.includes(legalName.value)),
  );
  const followingLines =
    nameIndex < 0 ? [] : lines.slice(nameIndex, nameIndex + 1 + HOLDER_ADDRESS_LINE_COUNT);
  return followingLines.map(line => ({text: line, quote: line}));
}

/** Finds the city in the supplier's address, or else in its name. */
export function extractCity(
  text: DocumentText,
  documentKind: DocumentKind,
  legalName: Finding<'legalName'> | undefined,
): Finding<'city'> | undefined {
  const labelledAddresses = [text.byRow, text.paragraphs].flatMap(listLabelledAddresses);
  const unlabelledAddresses = text.paragraphs
    .filter(line => POSTAL_ADDRESS.test(line) || /\d.*,.*,/.test(line))
    .map(line => ({text: line, quote: line}));
  const addresses =
    documentKind === 'certificate'
      ? [...listHolderAddresses(text.byRow, legalName), ...labelledAddresses]
      : [...labelledAddresses, ...unlabelledAddresses];
  const candidates = [
    ...addresses
      .filter(({quote}) => !OTHER_PARTY.test(quote))
      .map(address => ({...address, text: maskNames(address.text)})),
    ...(legalName ? [{text: legalName.value, quote: legalName.value}] : []),
  ];

  for (const candidate of candidates) {
    const city = findCity(candidate.text, legalName?.value);
    if (city) {
      return {field: 'city', value: city, quote: candidate.quote};
    }
  }
  return undefined;
}

function findSites(sentence: string): Finding<'sites'>[] {
  return [SITE_THEN_PLACE, PLACE_THEN_SITE]
    .flatMap(pattern => findOccurrences(maskNames(sentence), pattern))
    .filter(({before}) => !isNegated({before, after: ''}))
    .flatMap(({groups: {name = '', place = ''}}) => {
      const singularName = upperFirst(name.replace(/ies$/, 'y').replace(/(?<!quarter)s$/, ''));
      const cities = place.split(PLACE_SEPARATOR).flatMap(part => findCity(part) ?? []);
      return cities.map(city => ({
        field: 'sites' as const,
        value: {name: singularName, city},
        quote: sentence,
      }));
    });
}

/** Finds named sites. A lone "the factory is in Ningbo" states only the city. */
export function extractSites({byRow, paragraphs}: DocumentText): Finding<'sites'>[] {
  const sentences = [...paragraphs, ...byRow.filter(row => row.includes('\t'))].flatMap(
    splitSentences,
  );
  const sites = uniqBy(sentences.flatMap(findSites), ({value}) => `${value.name}:${value.city}`);
  return sites.length === 1 ? sites.filter(site => !UNNAMED_SITE.test(site.value.name)) : sites;
}
