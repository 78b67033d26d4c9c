import type {Day} from '../day';
import type {Absence, Exception} from '../facts';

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

/**
 * The leave and trips that a day is said to be on. In everyday mode they excuse no minutes, and on
 * a day off a trip still excuses the place.
 */
export function absencesOn({covers, punches, workDate: {shift}}: Day): Absence[] {
  const travels = ({type, start, end}: Absence): boolean =>
    type === 'trip' &&
    (punches.some(one => one.onTrip) || (shift !== null && start < shift.end && end > shift.start));
  return covers
    .filter(
      ({absence, minutes, setAside}) => !setAside && (minutes > 0 || !shift || travels(absence)),
    )
    .map(cover => cover.absence);
}

export const isAway = (day: Day, type: Absence['type']): boolean =>
  absencesOn(day).some(absence => absence.type === type);

/** Every mark of a day, the most pressing first. An ordinary rest day and a day still to come have none. */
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
