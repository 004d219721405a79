import type {DocumentKind, Finding} from '@seamlane/contract/ai-fill';
import {uniqBy, upperFirst} from 'es-toolkit';
import {findCity} from './cities';
import {findCompanyNames, maskNames} from './companyNames';
import {splitSentences, type DocumentText} from './documentText';
import {buildKeywordSource, compileKeywords, findOccurrences} from './keywords';
import {isNegated} from './negation';
import {INSTITUTION, OTHER_PARTY_LABELS} from './parties';

const HOLDER_ADDRESS_LINE_COUNT = 3;

const ADDRESS_LABEL = compileKeywords(
  '住 所|(?<=^|\\t)所|[经营] [营业] 场 所|[地厂] 址|位于|坐落[于在]|地处|所在(地|城市)',
  'address|addr?(?=[.:])|location|domicile|(city|office|factory)(?= [:\\t])',
  '(located|based|situated|headquartered) (in|at)',
  '(founded|established|incorporated)( in \\d{4})? in',
  '(factory|manufacturer|mill|supplier|workshop|wholesaler|maker) (in|from)',
);
/** The rest of a long label, such as "Address of Principal Place of Business". */
const LABEL_REMAINDER = /^ (?:of|as) [^:]*/i;
const OWN_ADDRESS_LABEL = compileKeywords(
  '(注册|生产|经营|工厂|审核)地址|厂址|factory|site|facility',
);
const POSTAL_ADDRESS = compileKeywords(
  '[省市].{0,20}[区镇路街道村]|省.{2,4}市',
  'road|rd|street|avenue|district|industrial|zone|estate|province|(?<=, )china',
  '(?<=, )(\\d{5}|\\d{4}-\\d{3})\\s\\p{L}+',
);
/** Words beside the place of an issuer, a customer, a person or a port. */
const OTHER_PLACE = compileKeywords(
  '(机构|发证|签发|客户|收货|交货)地[址点]|认证机构|销往|远销|客户|合作工厂',
  'issued (by|in|at)|place( and date)? of issue|certification body|institute|fob',
  '(delivery|permanent|residential|audit company) address|local office',
  '(buyer|customer|client)s?|partner|markets|(exports?|exported|sell|ship) to',
);
const OTHER_PARTY_HEADING = new RegExp(
  `^${buildKeywordSource(...OTHER_PARTY_LABELS)}(?:(?<=by)|\\s?[:：\\t])`,
  'iu',
);
/** Ends the place in "in Humen, one hour from Shenzhen" and in "位于宁波，产品远销香港". */
const PLACE_END = compileKeywords(
  '距|毗邻|紧邻|靠近|销往|远销|客户|from|close to|with|serving|export(s|ing)? to',
);

const SITE_NOUN = buildKeywordSource(
  '总部|总厂|第?[一二三四五1-5]分?工?厂',
  '(成衣|针织|印花|绣花|染整|水洗|缝制|织造|面料)(分厂|工厂|厂|基地)|分厂|工厂|厂区',
  '生产基地|仓库|仓储中心|展厅|档口|门市|办事处|分公司',
  '((main|second|third|new|branch|sewing|knitting|dyeing|washing|printing|weaving|garment|sales) )?(factor(y|ies)|plants?|mills?|warehouses?|showrooms?|offices?)( (no\\.? )?[1-9A-C](?![\\d,]))?',
  'head office|headquarters|(unit|site) ([1-9]|i{1,3})(?=\\s?:)|production (bases?|sites?)',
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
const UNNAMED_SITE = /^(?:工厂|厂区|门市|档口|展厅|factory|plant|mill|office|showroom)$/i;

interface Address {
  text: string;
  quote: string;
}

function namesOtherParty(line: string): boolean {
  return (
    OTHER_PARTY_HEADING.test(line) || findCompanyNames(line).some(name => INSTITUTION.test(name))
  );
}

/** Drops each line that names an issuer or a customer, and the address on the line below it. */
function dropOtherParties(lines: string[]): string[] {
  return lines.filter((line, index) => {
    const isOwnAddress = OWN_ADDRESS_LABEL.test(line) || findCompanyNames(line).length > 0;
    return !namesOtherParty(line) && (isOwnAddress || !namesOtherParty(lines[index - 1] ?? ''));
  });
}

/** Returns the place that `text` starts with, up to the end of its cell or sentence. */
function takePlace(text: string): string {
  const cell =
    text.split('\t').find(part => /\p{L}{2}/u.test(part.replace(LABEL_REMAINDER, ''))) ?? '';
  return splitSentences(cell)[0]?.split(PLACE_END)[0] ?? '';
}

function getLastClause(text: string): string {
  return text.split(/[，。；,.;\t]/).at(-1) ?? '';
}

function listLabelledAddresses(lines: string[]): Address[] {
  return lines.flatMap((line, index) =>
    findOccurrences(line, ADDRESS_LABEL)
      .filter(({before, text: label}) => !OTHER_PLACE.test(getLastClause(before) + label))
      .map(({text: label, after}) => {
        const text = takePlace(after) || takePlace(lines[index + 1] ?? '');
        return {text, quote: `${label} ${text}`};
      }),
  );
}

function listUnlabelledAddresses(lines: string[]): Address[] {
  return lines.filter(line => !OTHER_PLACE.test(line)).map(line => ({text: line, quote: line}));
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
  return listUnlabelledAddresses(dropOtherParties(followingLines));
}

/** Finds the city in the supplier's address, or else in its name. */
export function extractCity(
  text: DocumentText,
  documentKind: DocumentKind,
  legalName: Finding<'legalName'> | undefined,
): Finding<'city'> | undefined {
  const rows = dropOtherParties(text.byRow);
  const paragraphs = dropOtherParties(text.paragraphs);
  const labelledAddresses = [rows, paragraphs].flatMap(listLabelledAddresses);
  const unlabelledAddresses = listUnlabelledAddresses(
    paragraphs.filter(line => POSTAL_ADDRESS.test(line) || /\d.*,.*,/.test(line)),
  );
  const addresses =
    documentKind === 'certificate'
      ? [...listHolderAddresses(text.byRow, legalName), ...labelledAddresses]
      : [...labelledAddresses, ...unlabelledAddresses];
  const candidates = [
    ...addresses.map(address => ({...address, text: maskNames(address.text)})),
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
    .filter(
      ({before}) => !isNegated({before, after: ''}) && !OTHER_PLACE.test(getLastClause(before)),
    )
    .flatMap(({groups: {name = '', place = ''}}) => {
      const singularName = upperFirst(name.replace(/ies$/, 'y').replace(/(?<!quarter)s$/, ''));
      const cities = takePlace(place)
        .split(PLACE_SEPARATOR)
        .flatMap(part => findCity(part) ?? []);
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
