// Dates in the reader's language. Instants always need a zone: a rule's, or the user's.
import moment from 'moment';
import {dateAt, daysBetween, timeAt, wallClock, weekdayOf} from '@workplace/core/time';
import {t} from 'locales';

export type Instant = number | string;

const millis = (at: Instant): number => (typeof at === 'string' ? Date.parse(at) : at);

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export const formatWeekday = (weekday: number): string =>
  t(`common.weekdays.${WEEKDAY_KEYS[weekday - 1] ?? 'mon'}`);

/** `1 Jun`, with the year unless it is this one. */
export function formatDate(date: string): string {
  const thisYear = Number(date.slice(0, 4)) === new Date().getFullYear();
  return moment
    .utc(date)
    .format(t(thisYear ? 'common.formats.date' : 'common.formats.dateWithYear'));
}

/** `Mon 1 Jun` */
export const formatDay = (date: string): string =>
  t('common.formats.withWeekday', {
    weekday: formatWeekday(weekdayOf(date)),
    date: formatDate(date),
  });

export const formatMonth = (month: string): string =>
  moment.utc(`${month}-01`).format(t('common.formats.month'));

/** `09:15` */
export const formatTime = (at: Instant, zone: string): string => timeAt(millis(at), zone);

/** `09:15:20` */
export const formatSeconds = (at: Instant, zone: string): string =>
  wallClock(millis(at), zone).slice(11);

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** `Today 09:15`, or `Mon 1 Jun 09:15` beyond yesterday and tomorrow. */
export function formatMoment(at: Instant, zone: string): string {
  const date = dateAt(millis(at), zone);
  const near = NEAR_DAYS[daysBetween(dateAt(Date.now(), zone), date) + 1];
  return `${near ? t(near) : formatDay(date)} ${formatTime(at, zone)}`;
}

/** `8 h 30 min` */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('common.duration.minutes', {minutes});
  }
  return minutes === 0
    ? t('common.duration.hours', {hours})
    : t('common.duration.both', {hours, minutes});
}

export const formatList = (words: readonly string[]): string =>
  words.join(t('common.listSeparator'));
