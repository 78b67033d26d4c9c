import {Refusal} from '@workplace/core';
import {
  calendarRefusals,
  MAX_CALENDAR_DATES,
  type CalendarPreview,
  type ImportEntry,
} from '@workplace/core/attendance';
import {datesIn, monthOf, type DateRange} from '@workplace/core/time';
import {groupBy} from '../../../db/grouping';
import {readEvents, type CalendarEvent} from './events';
import {occurrencesOf, overlaps, repeats, type Occurrence} from './occurrences';

/** Candidate dates tried for the whole file. */
const MAX_STEPS = 40_000;
/** Anything longer is more likely a season or a school term than a company's holiday. */
const LONGEST_HOLIDAY_DAYS = 31;
const NAME_LENGTH = 120;

/** The format has no way to mark a make-up working day, so feeds say it in the name. */
const WORKING =
  /上班|[补補调調]班|[(（[【]班[)）\]】]|工作日|\bwork(ing)?[ -]?(day|saturday|sunday)\b/i;
const NOT_WORKING = /不用?上班|非工作日|\b(non?|not a)[ -]?work/i;
/** How Google's holiday calendars mark days such as Halloween. */
const OBSERVANCE = /^observance\b/i;

const tidy = (name: string): string =>
  name
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .slice(0, NAME_LENGTH)
    .replace(/\p{Surrogate}/gu, '');

function toEntry(
  name: string,
  {description}: CalendarEvent,
  {wholeDays, ...range}: Occurrence,
  closed: readonly string[],
): ImportEntry {
  const all = datesIn(range);
  const dates = all.filter(date => !closed.includes(monthOf(date)));
  const working = WORKING.test(name) && !NOT_WORKING.test(name);
  const doubt =
    (all.length > LONGEST_HOLIDAY_DAYS && 'long') ||
    (OBSERVANCE.test(description) && 'observance') ||
    (!wholeDays && !working && 'partDay') ||
    null;
  const kind = working ? 'workday' : 'holiday';
  return {
    name,
    ...range,
    dates,
    kind: doubt || dates.length === 0 ? null : kind,
    doubt,
    closedMonths: closed.filter(month => all.some(date => monthOf(date) === month)),
  };
}

export interface ImportSetting {
  /** The rule's zone, and the date there. */
  zone: string;
  today: string;
  closedMonths: readonly string[];
}

/** What an .ics file proposes. Repeating events are expanded over this year and the next. */
export function proposalOf(
  bytes: Buffer,
  {zone, today, closedMonths}: ImportSetting,
): CalendarPreview {
  const year = Number(today.slice(0, 4));
  const window: DateRange = {from: `${year}-01-01`, to: `${year + 1}-12-31`};
  const events = readEvents(bytes, zone);
  const standInsFor = groupBy(
    events.filter(one => one.recurrenceId),
    one => one.uid ?? '',
  );
  const seriesOf = groupBy(events.filter(repeats), one => one.uid ?? '');
  const tooFull = (): Refusal => calendarRefusals.calendarTooFull({limit: MAX_CALENDAR_DATES});
  let steps = 0;
  const spend = (): void => {
    if (++steps > MAX_STEPS) {
      throw tooFull();
    }
  };

  function entriesOf(event: CalendarEvent): ImportEntry[] {
    const {uid, recurrenceId} = event;
    const series = uid && recurrenceId ? seriesOf(uid).find(one => !one.recurrenceId) : undefined;
    if (event.cancelled || series?.cancelled) {
      return [];
    }
    const standIns = uid && !recurrenceId ? standInsFor(uid) : [];
    const replaced = standIns.map(one => String(one.recurrenceId));
    const name = tidy(event.name) || tidy(series?.name ?? '');
    const occurrences = occurrencesOf(event, replaced, window, spend);
    if (occurrences.length > MAX_CALENDAR_DATES) {
      throw tooFull();
    }
    return occurrences
      .filter(occurrence => !series || overlaps(occurrence, window))
      .map(occurrence => toEntry(name, event, occurrence, closedMonths));
  }

  const entries = new Map<string, ImportEntry>();
  const unusable: string[] = [];
  let dateCount = 0;
  for (const event of events) {
    try {
      for (const entry of entriesOf(event)) {
        const key = `${entry.from} ${entry.to} ${entry.name.toLowerCase()}`;
        dateCount += entries.has(key) ? 0 : Math.max(1, entry.dates.length);
        entries.set(key, entries.get(key) ?? entry);
      }
    } catch (error) {
      // ical.js reports a malformed rule or duration as a plain Error.
      if (error instanceof Refusal) {
        throw error;
      }
      unusable.push(tidy(event.name));
    }
    if (dateCount + unusable.length > MAX_CALENDAR_DATES) {
      throw tooFull();
    }
  }

  const isPast = (entry: ImportEntry): number => Number(entry.to < window.from);
  return {
    entries: [...entries.values()].sort(
      (a, b) => isPast(a) - isPast(b) || Date.parse(a.from) - Date.parse(b.from),
    ),
    repeatsOver: events.some(repeats) ? window : null,
    cancelledCount: events.filter(event => event.cancelled).length,
    unusable,
  };
}
