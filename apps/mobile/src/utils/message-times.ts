import { t } from 'i18next';
import moment from 'moment';

import type { Language } from '../i18n/resources';
import { formatDate } from './dates';

/** Formats the day of `instant` in the device's time zone, with the year if it is not `now`'s. */
export function formatDayOfYear(instant: string, now: Date, language: Language) {
  return formatDate(
    instant,
    moment(instant).isSame(now, 'year') ? 'dayAndMonth' : 'long',
    language,
  );
}

function isYesterday(instant: string, now: Date) {
  return moment(now).subtract(1, 'day').isSame(instant, 'day');
}

export function formatDayLabel(instant: string, now: Date, language: Language) {
  if (moment(instant).isSame(now, 'day')) return t('messages.today');
  if (isYesterday(instant, now)) return t('messages.yesterday');
  return formatDayOfYear(instant, now, language);
}

/** Formats `instant` for a list: its time today, and its day from then on. */
export function formatListTime(instant: string, now: Date, language: Language) {
  if (moment(instant).isSame(now, 'day')) return formatDate(instant, 'time', language);
  if (isYesterday(instant, now)) return t('messages.yesterday');
  const format = moment(instant).isSame(now, 'year') ? 'short' : 'shortWithYear';
  return formatDate(instant, format, language);
}

/** Shows at least one minute, which also covers a device clock that is behind the server's. */
export function formatWaitingTime(waitingSince: string, now: Date) {
  const countUnits = (unit: 'days' | 'hours' | 'minutes') => moment(now).diff(waitingSince, unit);
  const unit = (['days', 'hours'] as const).find((name) => countUnits(name) > 0) ?? 'minutes';
  return t(`messages.inbox.waiting.${unit}`, { count: Math.max(countUnits(unit), 1) });
}
