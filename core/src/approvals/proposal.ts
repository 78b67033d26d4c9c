// The times that a form for leave or a trip proposes.
import type {Timetable} from '../attendance/rulebook';
import type {Span} from '../attendance/spans';
import type {WorkDate} from '../attendance/workDate';
import {dateAt, instantAt} from '../time/zone';

/** Longer than any run of holidays. */
const DAYS_AHEAD = 31;

const hoursOf = ({shift, date, timeZone}: WorkDate): Span =>
  shift ?? {start: instantAt(date, '09:00', timeZone), end: instantAt(date, '18:00', timeZone)};

/** The first shift to be worked that has not ended. Office hours for someone without shifts. */
export function nextShift(timetable: Timetable, now: number): Span {
  const today = timetable.at(now);
  for (let ahead = 0; ahead < DAYS_AHEAD; ahead++) {
    const date = timetable.byNumber(today.number + ahead);
    if ((date.working || !date.shift) && hoursOf(date).end > now) {
      return hoursOf(date);
    }
  }
  return hoursOf(today);
}

/**
 * A span after its start was set to `to`. Moved to another date, a start that was the shift's
 * follows that date's hours, and the end comes along if it lay on the same shift or would be passed.
 */
export function movedStart(timetable: Timetable, span: Span, to: number): Span {
  const {timeZone} = timetable.at(span.start);
  const from = timetable.on(dateAt(span.start, timeZone));
  const onto = timetable.on(dateAt(to, timeZone));
  if (from.date === onto.date) {
    return {start: to, end: span.end};
  }
  const start = span.start === hoursOf(from).start ? hoursOf(onto).start : to;
  const follows = span.end <= start || span.end === hoursOf(from).end;
  return {start, end: follows ? hoursOf(timetable.at(start)).end : span.end};
}
