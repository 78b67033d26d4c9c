import {date} from '@workplace/core';
import {addDays, DAY, HOUR, SECOND, toIso, wallClock, type DateRange} from '@workplace/core/time';
import type {CalendarEvent} from './events';
import {ICAL} from './ical';

/** An event whose dates or repetition make no sense. The rest of its file is still read. */
class UnusableEvent extends Error {}

const MAX_EVENT_DAYS = 366;
const MAX_INTERVAL = 400;
const MAX_RULE_LENGTH = 500;
/** Candidate dates tried for one event: enough for a weekly one that began decades ago. */
const MAX_STEPS = 4000;
const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];
const DAY_PARTS = ['byday', 'bymonthday', 'byyearday', 'byweekno'];

/**
 * A written date or time on its own wall clock, as milliseconds. A holiday is the same date
 * wherever it is read, so only UTC times are converted, and not the UTC midnight that stands for a date.
 */
function onTheWall(written: string | undefined, zone: string): number {
  const [, day, time = '00:00:00', utc] =
    /^([\d-]{10})(?:T([\d:]{8})(Z)?)?$/.exec(written ?? '') ?? [];
  const at = Date.parse(`${day}T${time}Z`);
  if (Number.isNaN(at) || !toIso(at).startsWith(String(day))) {
    throw new UnusableEvent();
  }
  return utc && at % DAY !== 0 ? Date.parse(`${wallClock(at, zone)}Z`) : at;
}

const dateOf = (wall: number): string => toIso(wall).slice(0, 10);

const writtenDate = (written: string | undefined, zone: string): string =>
  dateOf(onTheWall(written, zone));

export interface Occurrence extends DateRange {
  wholeDays: boolean;
}

/** The dates that an event covers when it starts on `from`. Its end is exclusive. */
function occurrenceOn({start, end, duration, zone}: CalendarEvent, from: string): Occurrence {
  const begins = onTheWall(start, zone);
  const stated = duration ? ICAL.Duration.fromString(duration).toSeconds() * SECOND : 0;
  const length = end ? onTheWall(end, zone) - begins : stated;
  if (!(length >= 0 && length <= MAX_EVENT_DAYS * DAY)) {
    throw new UnusableEvent();
  }
  const sinceMidnight = begins - Date.parse(dateOf(begins));
  const to = addDays(from, Math.max(1, Math.ceil((sinceMidnight + length) / DAY)) - 1);
  if (!date.safeParse(from).success || !date.safeParse(to).success) {
    throw new UnusableEvent();
  }
  return {from, to, wholeDays: length >= 23 * HOUR || sinceMidnight + length === 0};
}

/** The starts, as written, that one RRULE gives up to `last`. `spend` is called for all work done. */
function expand(
  {start = '', zone}: CalendarEvent,
  {until, byhour, byminute, bysecond, ...rule}: Record<string, unknown>,
  last: string,
  spend: () => void,
): string[] {
  if (
    !FREQUENCIES.includes(String(rule.freq)) ||
    Number(rule.interval ?? 1) > MAX_INTERVAL ||
    JSON.stringify(rule).length > MAX_RULE_LENGTH ||
    rule.rscale
  ) {
    throw new UnusableEvent();
  }
  // ical.js searches without end for a date such as 30 February, inside a single call of `next`.
  class Bounded extends ICAL.RecurIterator {
    override check_contracting_rules(): boolean {
      spend();
      return super.check_contracting_rules();
    }
    override increment_monthday(days: number): void {
      // It moves a day at a time, so a long interval is more work.
      for (let left = days; left > 7; left -= 7) {
        spend();
      }
      super.increment_monthday(days);
    }
    override expand_year_days(year: number): number {
      spend();
      return super.expand_year_days(year);
    }
  }
  const written = until === undefined ? last : String(until);
  const ends = onTheWall(written.length === 10 ? `${written}T23:59:59` : written, zone);
  const stop = addDays(dateOf(Math.min(ends, Date.parse(last))), 1);
  const iterator = new Bounded({
    rule: ICAL.Recur.fromData({...rule, until: ICAL.Time.fromDateString(stop)}),
    dtstart: ICAL.Time.fromDateString(start.slice(0, 10)),
  });
  const starts: string[] = [];
  for (let next = iterator.next(); next; next = iterator.next()) {
    starts.push(next.toString().slice(0, 10) + start.slice(10));
  }
  // ical.js turns a yearly 29 February into 1 March in other years, where the standard skips it.
  const keepsDay = rule.freq === 'YEARLY' && DAY_PARTS.every(part => rule[part] === undefined);
  return starts.filter(
    one => onTheWall(one, zone) <= ends && (!keepsDay || one.slice(8, 10) === start.slice(8, 10)),
  );
}

export const repeats = (event: CalendarEvent): boolean => event.rules.length > 0;

export const overlaps = (a: DateRange, b: DateRange): boolean => a.from <= b.to && a.to >= b.from;

/** An event's occurrences, less its EXDATEs and the dates in `replaced`. Repeats stay within `window`. */
export function occurrencesOf(
  event: CalendarEvent,
  replaced: readonly string[],
  window: DateRange,
  spend: () => void,
): Occurrence[] {
  const toDate = (written: string | undefined): string => writtenDate(written, event.zone);
  let steps = 0;
  const step = (): void => {
    spend();
    if (++steps > MAX_STEPS) {
      throw new UnusableEvent();
    }
  };
  const starts = [
    event.start,
    ...event.extraDates,
    ...event.rules.flatMap(rule => expand(event, rule, window.to, step)),
  ];
  replaced.forEach(() => spend());
  const skipped = new Set([...event.exceptDates, ...replaced].map(toDate));
  const earliest = repeats(event) ? addDays(window.from, -MAX_EVENT_DAYS) : '';
  return [...new Set(starts.map(toDate))]
    .filter(from => from >= earliest && !skipped.has(from))
    .map(from => occurrenceOn(event, from))
    .filter(occurrence => !repeats(event) || overlaps(occurrence, window));
}
