import {addDays, differenceInCalendarDays, format, parseISO} from 'date-fns';
import {memoize} from 'es-toolkit';
import * as z from 'zod';
import type {Language} from '../i18n/texts';
import {addIssue} from './issues';
import {normalizeTypedText} from './strings';

const CALENDAR_DATE_PATTERN = 'yyyy-MM-dd';
const DATE_PATTERNS = {en: 'd MMM yyyy', zh: 'yyyy年M月d日'};

/** A response's instant, in ISO 8601 with `Z` or an offset. */
export const timestampSchema = z.iso.datetime({offset: true});

/** A `YYYY-MM-DD` date without a time zone, from 2000 to 2099. */
export const calendarDateSchema = z
  .string()
  .max(40)
  .overwrite(normalizeTypedText)
  .superRefine((date, context) => {
    if (!z.regexes.date.test(date) || !date.startsWith('20')) {
      addIssue(context, {code: date === '' ? 'required' : 'invalid_date'});
    }
  })
  .meta({format: 'date'});

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    // Intl also accepts abbreviations such as `CST`, which PostgreSQL resolves differently.
    return timeZone === 'UTC' || timeZone.includes('/');
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .superRefine((timeZone, context) => {
    if (!isTimeZone(timeZone)) {
      addIssue(context, {code: 'invalid_time_zone'});
    }
  });

const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** Reads numeric fields only. Time zone libraries parse `longOffset` names, which need polyfills on Hermes. */
function getWallClock(instant: Date | number | string, timeZone: string) {
  const fields = getWallClockFormat(timeZone).format(new Date(instant)).split(/\D+/);
  const [month, day, year, hour, minute] = fields.map(field => field.padStart(2, '0'));
  return {date: `${year}-${month}-${day}`, time: `${hour}:${minute}`};
}

/** Returns the calendar date of `instant` in `timeZone`, which defaults to the device's zone. */
export function getCalendarDate(instant: Date | number | string, timeZone?: string): string {
  return timeZone ? getWallClock(instant, timeZone).date : format(instant, CALENDAR_DATE_PATTERN);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), CALENDAR_DATE_PATTERN);
}

/** Returns `endDate − startDate` in days. */
export function countCalendarDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function formatCalendarDate(date: string, language: Language): string {
  return format(parseISO(date), DATE_PATTERNS[language]);
}

/** Formats `instant` as a 24-hour time in `timeZone`, which defaults to the device's zone. */
export function formatTime(instant: Date | number | string, timeZone?: string): string {
  return timeZone ? getWallClock(instant, timeZone).time : format(instant, 'HH:mm');
}

export function formatTimestamp(
  instant: Date | number | string,
  language: Language,
  timeZone?: string,
): string {
  return `${formatCalendarDate(getCalendarDate(instant, timeZone), language)} ${formatTime(instant, timeZone)}`;
}
