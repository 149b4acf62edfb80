import moment from 'moment';
import 'moment/locale/tr';

import type { Language } from '../i18n/resources';

// Importing a locale makes it the global one. Every formatter below sets its own.
moment.locale('en');

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

const DATE_FORMATS = {
  short: { en: 'D MMM', tr: 'D MMM' },
  shortWithYear: { en: 'D MMM YYYY', tr: 'D MMM YYYY' },
  dayAndMonth: { en: 'D MMMM', tr: 'D MMMM' },
  long: { en: 'D MMMM YYYY', tr: 'D MMMM YYYY' },
  withWeekday: { en: 'dddd, D MMMM YYYY', tr: 'D MMMM YYYY dddd' },
  time: { en: 'HH:mm', tr: 'HH:mm' },
} as const;

export type DateFormat = keyof typeof DATE_FORMATS;

/** Returns the day that `date` shows on this device, as YYYY-MM-DD. It never passes through UTC. */
export function toCalendarDate(date: Date) {
  return moment(date).format(CALENDAR_DATE_FORMAT);
}

/** Returns the start of `calendarDate` in the device's time zone. */
export function parseCalendarDate(calendarDate: string) {
  return moment(calendarDate, CALENDAR_DATE_FORMAT).toDate();
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string) {
  // UTC days have equal lengths, so the device's daylight saving time has no effect.
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

export function addDays(calendarDate: string, dayCount: number) {
  return moment.utc(calendarDate).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

export function isInCurrentYear(calendarDate: string) {
  return moment(calendarDate).isSame(moment(), 'year');
}

/** Formats a calendar date as that day, or an RFC 3339 instant in the device's time zone. */
export function formatDate(value: string, format: DateFormat, language: Language) {
  return moment(value).locale(language).format(DATE_FORMATS[format][language]);
}

/** Formats a duration of less than an hour as m:ss. */
export function formatCountdown(seconds: number) {
  return moment.utc(seconds * 1000).format('m:ss');
}
