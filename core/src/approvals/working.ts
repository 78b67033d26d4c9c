import type {Timetable} from '../attendance/rulebook';
import {lengthOf, without, type Span} from '../attendance/spans';
import type {WorkDate} from '../attendance/workDate';
import {MINUTE} from '../time/dates';

function workDatesIn(timetable: Timetable, {start, end}: Span): WorkDate[] {
  const first = timetable.at(start).number;
  const count = timetable.at(end - 1).number - first + 1;
  return Array.from({length: count}, (_, index) => timetable.byNumber(first + index));
}

function paidWithin({shift, working}: WorkDate, span: Span): number {
  const paid = shift && working ? shift.paid : [];
  return lengthOf(paid) - lengthOf(without(paid, [span]));
}

export interface WorkingTime {
  minutes: number;
  /** The working days that it touches, wholly or in part. */
  days: number;
}

/** The working time inside a span: breaks, rest days and holidays left out. Null without shifts. */
export function workingTimeIn(timetable: Timetable, span: Span): WorkingTime | null {
  const dates = workDatesIn(timetable, span);
  const parts = dates.map(date => paidWithin(date, span)).filter(part => part > 0);
  const minutes = parts.reduce((sum, part) => sum + Math.round(part / MINUTE), 0);
  return dates.some(date => date.shift) ? {minutes, days: parts.length} : null;
}

/** Whether two spans of leave clash. Dates of the earlier one that were set aside are free again. */
export function leaveClashes(
  timetable: Timetable,
  wanted: Span,
  earlier: Span,
  setAside: readonly string[],
): boolean {
  const shared = {
    start: Math.max(wanted.start, earlier.start),
    end: Math.min(wanted.end, earlier.end),
  };
  if (shared.start >= shared.end) {
    return false;
  }
  const dates = workDatesIn(timetable, shared);
  const kept = dates.filter(({date}) => !setAside.includes(date));
  // The nights and rest days around a date that was set aside go with it.
  return (
    kept.length === dates.length || kept.some(date => !date.shift || paidWithin(date, shared) > 0)
  );
}
