import {areaList} from '@vant/area-data';
import cityTimezones from 'city-timezones';
import {deburr, escapeRegExp, groupBy, maxBy, uniq} from 'es-toolkit';
import {pinyin} from 'pinyin-pro';
import {compileKeywords, findOccurrences} from './keywords';

interface CityMention {
  name: string;
  /** A higher rank is stronger evidence that the text names this as its city. */
  rank: number;
}

function listShortNames(divisions: Record<string, string>, suffix: RegExp): string[] {
  const names = Object.values(divisions)
    .filter(name => suffix.test(name))
    .map(name => name.replace(suffix, ''));
  return uniq(names.filter(name => name.length >= 2));
}

const PROVINCES = listShortNames(
  areaList.province_list,
  /(?:省|市|特别行政区|(?:壮族|回族|维吾尔)?自治区)$/,
);
const PREFECTURES = [
  ...listShortNames(areaList.city_list, /市$/),
  ...listShortNames(areaList.province_list, /特别行政区$/),
];
const COUNTY_CITIES = listShortNames(areaList.county_list, /市$/);
const COUNTIES = listShortNames(areaList.county_list, /(?<!自治)县$/);

function joinAlternatives(names: string[]): string {
  return names
    .toSorted((first, second) => second.length - first.length)
    .map(escapeRegExp)
    .join('|');
}

const romanize = (name: string) => pinyin(name, {toneType: 'none', separator: ''});
const foldLatin = (text: string) => deburr(text).toLowerCase().replace(/['’]/g, '');

const CHINESE_PLACE = new RegExp(
  joinAlternatives([
    ...PROVINCES,
    ...PREFECTURES,
    ...COUNTY_CITIES,
    ...Object.values(areaList.county_list).filter(name => name.length > 2),
  ]),
);
/** Streets, districts and towns are often named after other cities. */
const CHINESE_CITY = new RegExp(
  `(?:${joinAlternatives([...PREFECTURES, ...COUNTY_CITIES])})(?![东西南北中]?(?:路|街|大[道街厦])|[区镇村省县乡港]|机场|银行)|(?:${joinAlternatives(COUNTIES)})(?=县)`,
);

const ROMANIZED_PREFECTURES = new Set(PREFECTURES.map(name => foldLatin(romanize(name))));
const ROMANIZED_COUNTY_CITIES = new Set(COUNTY_CITIES.map(name => foldLatin(romanize(name))));
const CAPITALIZED_WORD = /\p{Lu}(?:[\p{Ll}'’]+|[\p{Lu}'’]+)/u;
const NON_CITY_SUFFIX =
  /^ ?(?:(?:east|west|north|south|middle) )?(?:road|rd|street|st|avenue|ave|district|town|village|province|port|airport)\b/i;

const WORLD_CITIES = Object.entries(
  groupBy(cityTimezones.cityMapping, city => city.country.replace(/ S\.A\.R\.?$/, '')),
)
  .filter(([country]) => country !== 'China')
  .map(([country, cities]) => ({
    country: compileKeywords(escapeRegExp(country)),
    names: cities.map(city => city.city_ascii).filter(Boolean),
    provinces: cities.map(city => foldLatin(city.province ?? '')),
  }));

/** Addresses in these apparel-exporting countries often omit the country. */
const EXPORTING_COUNTRY_CODES = [
  'BD',
  'EG',
  'ID',
  'IN',
  'KH',
  'KR',
  'LK',
  'MA',
  'MM',
  'NP',
  'PK',
  'PT',
  'TH',
  'TR',
  'TW',
  'VN',
];
const MIN_EXPORTING_CITY_POPULATION = 100_000;
/** Garment centres and usual spellings that city-timezones lacks. */
const GARMENT_CENTRES =
  'Gazipur,Savar,Chattogram,Tirupur,Erode,Noida,Gurgaon,Bangalore,Sialkot,Yangon,Ha Noi,Hai Phong,Ho Chi Minh,Guimaraes,Barcelos';
const EXPORTING_CITIES = [
  ...GARMENT_CENTRES.split(','),
  ...cityTimezones.cityMapping
    .filter(
      ({iso2, pop}) =>
        EXPORTING_COUNTRY_CODES.includes(iso2) && pop >= MIN_EXPORTING_CITY_POPULATION,
    )
    .map(city => city.city_ascii)
    .filter(Boolean),
];
const HONG_KONG = compileKeywords('hong kong|kowloon');

/** Returns the index of the first Chinese province, city or district in `text`, or -1. */
export function findChinesePlaceIndex(text: string): number {
  return text.search(CHINESE_PLACE);
}

function findChineseMentions(text: string): CityMention[] {
  return findOccurrences(text, CHINESE_CITY).map(({text: name, after}) => ({
    name,
    rank: /^[市县]/.test(after) ? 3 : 2,
  }));
}

function findRomanizedMentions(text: string): CityMention[] {
  return findOccurrences(text, CAPITALIZED_WORD).flatMap(({text: word, after}) => {
    const isPrefecture = ROMANIZED_PREFECTURES.has(foldLatin(word));
    const isCity = isPrefecture || ROMANIZED_COUNTY_CITIES.has(foldLatin(word));
    const name = word.charAt(0) + word.slice(1).toLowerCase();
    return isCity && !NON_CITY_SUFFIX.test(after) ? {name, rank: isPrefecture ? 1 : 0} : [];
  });
}

/** Splits an address at its punctuation, and drops house numbers and postal codes. */
function splitAddress(address: string): string[] {
  return address.split(/[,/:(\t]| in | - /).map(part => part.replace(/[\d.-]+/g, ' ').trim());
}

function findListedCity(parts: string[], names: string[]): string | undefined {
  const namesByKey = new Map(names.map(name => [foldLatin(name), name]));
  return parts
    .map(foldLatin)
    .map(part => namesByKey.get(part) ?? namesByKey.get(part.replace(/ city$/, '')))
    .find(Boolean);
}

function findExportingMentions(text: string): CityMention[] {
  const isHongKong = findOccurrences(text, HONG_KONG).some(
    ({after}) => !NON_CITY_SUFFIX.test(after),
  );
  const name = isHongKong ? 'Hong Kong' : findListedCity(splitAddress(text), EXPORTING_CITIES);
  return name ? [{name, rank: 2}] : [];
}

/** Many cities share a name with a common word, so any other city counts only beside its country. */
function findWorldMentions(text: string): CityMention[] {
  const plainText = deburr(text)
    .replace(/turkiye/i, 'Turkey')
    .replace(/viet nam/i, 'Vietnam');
  return WORLD_CITIES.flatMap(({country, names, provinces}) => {
    const address = findOccurrences(plainText, country).at(-1)?.before;
    if (address === undefined || !/[,\d/)-] ?$/.test(address)) {
      return [];
    }
    const parts = splitAddress(address);
    const lastPlace = parts.findLast(
      part =>
        /^[A-Z][A-Za-z]+( [A-Z][A-Za-z]+)?$/.test(part) && !provinces.includes(foldLatin(part)),
    );
    const name = findListedCity(parts, names) ?? lastPlace;
    return name ? {name, rank: 2} : [];
  });
}

/**
 * Returns the city of an address. When the address names both a prefecture and a county-level city,
 * the one in `legalName` wins.
 */
export function findCity(address: string, legalName = ''): string | undefined {
  const mentions = [
    findChineseMentions,
    findRomanizedMentions,
    findExportingMentions,
    findWorldMentions,
  ].flatMap(findMentions => findMentions(address));
  const isRegisteredCountyCity = ({name}: CityMention) =>
    foldLatin(legalName).startsWith(foldLatin(name)) &&
    (COUNTY_CITIES.includes(name) || ROMANIZED_COUNTY_CITIES.has(foldLatin(name)));
  return (mentions.find(isRegisteredCountyCity) ?? maxBy(mentions, mention => mention.rank))?.name;
}
