import type {Day} from '../day';
import type {Exception} from '../facts';

/** What can be said of a day in one word, the most pressing first. */
export const DAY_MARKS = [
  'absent',
  'missingIn',
  'missingOut',
  'late',
  'early',
  'outside',
  'leave',
  'trip',
  'field',
  'present',
  'excused',
  'holiday',
] as const;
export type DayMark = (typeof DAY_MARKS)[number];

/** Whether leave or a trip bears on a day. In everyday mode it does so without excusing any minutes. */
export function isAway({covers, workDate}: Day, type: 'leave' | 'trip'): boolean {
  return covers.some(
    ({absence, minutes, setAside}) =>
      absence.type === type && !setAside && (minutes > 0 || workDate.shift === null),
  );
}

/** Every mark of a day, the most pressing first. A rest day and a day still to come have none. */
export function marksOf(day: Day): DayMark[] {
  const holds: Record<Exclude<DayMark, Exception>, boolean> = {
    leave: isAway(day, 'leave'),
    trip: isAway(day, 'trip'),
    field: day.fieldDay,
    present: day.attended && !day.fieldDay && day.exceptions.length === 0,
    excused: day.excused.length > 0,
    holiday: day.workDate.entry?.kind === 'holiday',
  };
  const others = Object.entries(holds).flatMap(([mark, held]) => (held ? [mark] : []));
  const marks = new Set([...day.exceptions, ...others]);
  return DAY_MARKS.filter(mark => marks.has(mark));
}
