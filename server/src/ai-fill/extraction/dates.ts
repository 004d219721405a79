import {calendarDateSchema} from '@seamlane/contract';
import {sortBy, uniq} from 'es-toolkit';
import {findOccurrences, type Occurrence} from './keywords';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const YEAR = '(?<year>20\\d\\d)';
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th)?';
const MONTH_NAME = `(?<month>${MONTHS.join('|')})[a-z]{0,6}`;
const GAP = '[\\s.,/-]{0,3}';

const UNAMBIGUOUS_DATES = [
  // 2027-08-31, 2027年8月31日
  `${YEAR} ?[年./-] ?(?<month>\\d{1,2}) ?[月./-] ?${DAY}`,
  // 31st August 2027
  `${DAY}(?: day)?(?: of)?${GAP}${MONTH_NAME}${GAP}${YEAR}`,
  // Aug. 31, 2027
  `${MONTH_NAME}${GAP}${DAY}${GAP}${YEAR}`,
  // 2027-Aug-31, 31-Aug-27
  `${YEAR}-${MONTH_NAME}-${DAY}`,
  `${DAY}-${MONTH_NAME}-(?<year>\\d\\d)`,
].map(source => new RegExp(`(?<!\\d|\\d[./])${source}(?!\\d|[./]\\d)`, 'i'));
/** 31.08.2027 or 08/31/27. */
const YEAR_LAST_DATE =
  /(?<!\d|\d[./]|(?<![./-])20\d\d-)(?<first>\d{1,2}) ?(?<separator>[./-]) ?(?<second>\d{1,2}) ?\k<separator> ?(?<year>20\d\d|\d\d)(?!\d)/;

type FieldOrder = 'dayFirst' | 'monthFirst';

export interface DateMention extends Occurrence {
  /** One calendar date, or two when the day and the month could be swapped. */
  readings: string[];
}

/** Returns a one-element array for a real date, and an empty one otherwise. */
function buildDate(year = '', month = '', day = ''): string[] {
  const monthNumber = MONTHS.indexOf(month.toLowerCase()) + 1 || month;
  const date = `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).success ? [date] : [];
}

/** Infers the order of day and month from a printed format, or from a date that has only one reading. */
export function inferFieldOrder(documentText: string): FieldOrder | undefined {
  const dates = findOccurrences(documentText, YEAR_LAST_DATE)
    .map(date => date.groups)
    .filter(({year}) => year?.length === 4);
  const isDayFirst = /dd[./-]mm/i.test(documentText) || dates.some(({first}) => Number(first) > 12);
  const isMonthFirst =
    /(?<!y[./-])mm[./-]dd/i.test(documentText) || dates.some(({second}) => Number(second) > 12);
  if (isDayFirst === isMonthFirst) {
    return undefined;
  }
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns the dates in `text`, in order. */
export function findDates(text: string, fieldOrder: FieldOrder | undefined): DateMention[] {
  // OCR reads "Oct" as "0ct".
  const repairedText = text.replace(/0(?=ct)/gi, 'O');
  const unambiguousDates = UNAMBIGUOUS_DATES.flatMap(pattern =>
    findOccurrences(repairedText, pattern),
  ).map(date => ({
    ...date,
    readings: buildDate(date.groups.year, date.groups.month, date.groups.day),
  }));
  const yearLastDates = findOccurrences(repairedText, YEAR_LAST_DATE).map(date => {
    const {first, second, year} = date.groups;
    const dayFirst = fieldOrder === 'monthFirst' ? [] : buildDate(year, second, first);
    const monthFirst = fieldOrder === 'dayFirst' ? [] : buildDate(year, first, second);
    return {...date, readings: uniq([...dayFirst, ...monthFirst])};
  });
  return sortBy(
    [...unambiguousDates, ...yearLastDates].filter(date => date.readings.length > 0),
    ['index'],
  );
}
