import {addDays, weekdayOf} from '../time/dates';
import {instantAt} from '../time/zone';
import {
  minutesInto,
  type CalendarEntry,
  type Hours,
  type RuleFields,
  type RuleVersion,
  type Site,
} from './rule';
import {without, type Span} from './spans';

export type {Span};

export interface Shift extends Span {
  break: Span | null;
  /** The shift less its break. */
  paid: readonly Span[];
  /** By the wall clock, so the same on the night of a clock change. */
  nominalMin: number;
}

/** What one rule says about one date. */
export interface Plan {
  date: string;
  timeZone: string;
  ruleId: string | null;
  /** Null while the company has no rule in force. */
  version: RuleVersion | null;
  /** Null in everyday mode. A rest day has one too, since it places the line between work dates. */
  shift: Shift | null;
  /** A workday or extra working date of a fixed rule, and no holiday. */
  working: boolean;
  entry: CalendarEntry | null;
  sites: readonly Site[];
}

/** A plan with the span of time whose punches belong to it. */
export interface WorkDate extends Plan, Span {
  /** Days since 1970. */
  number: number;
  /** Set while the date's month is closed. */
  closure: Closure | null;
}

export interface Closure {
  id: string;
  month: string;
  revision: number;
}

function hoursOn(version: RuleFields, date: string): Hours | undefined {
  const {mode, startTime, endTime, breakStart, breakEnd, weekdayHours} = version;
  if (mode !== 'fixed' || !startTime || !endTime) {
    return undefined;
  }
  const special = weekdayHours.find(hours => hours.weekday === weekdayOf(date));
  return special ?? {startTime, endTime, breakStart, breakEnd};
}

export function shiftOn(version: RuleFields, date: string): Shift | null {
  const hours = hoursOn(version, date);
  if (!hours) {
    return null;
  }
  const {startTime, endTime, breakStart, breakEnd} = hours;
  const at = (time: string): number =>
    instantAt(time < startTime ? addDays(date, 1) : date, time, version.timeZone);
  // A span that starts in the hour that a clock change skips could otherwise end before it starts.
  const span = (from: string, to: string): Span => ({
    start: at(from),
    end: Math.max(at(from), at(to)),
  });
  const whole = span(startTime, endTime);
  const pause = breakStart && breakEnd ? span(breakStart, breakEnd) : null;
  const pauseMin = breakStart && breakEnd ? minutesInto(breakStart, breakEnd) : 0;
  return {
    start: whole.start,
    end: whole.end,
    break: pause,
    paid: without([whole], pause ? [pause] : []),
    nominalMin: minutesInto(startTime, endTime) - pauseMin,
  };
}

/** The instant at which `plan`'s work date takes over from the one before. */
export function lineBetween(before: Plan, plan: Plan): number {
  if (plan.shift && before.shift) {
    return (before.shift.end + plan.shift.start) / 2;
  }
  const midnight = instantAt(plan.date, '00:00', plan.timeZone);
  const wouldHaveBeen = plan.version && shiftOn(plan.version, before.date);
  // On a fixed rule's first date, arriving early for a shift that starts near midnight still counts.
  return plan.shift && wouldHaveBeen
    ? Math.min(midnight, (wouldHaveBeen.end + plan.shift.start) / 2)
    : midnight;
}
