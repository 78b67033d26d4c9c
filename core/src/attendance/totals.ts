import {z} from 'zod';
import type {Day} from './day';
import {LEAVE_TYPES, type Exception} from './facts';

const holds = (day: Day, exception: Exception): number =>
  Number(day.exceptions.includes(exception));

const leaveOfType =
  (type: (typeof LEAVE_TYPES)[number]) =>
  ({covers}: Day): number =>
    covers.reduce(
      (sum, {absence, minutes}) =>
        sum + (absence.type === 'leave' && (absence.leaveType ?? 'other') === type ? minutes : 0),
      0,
    );

/** What each day adds to each total. The days behind a figure are those for which it is not zero. */
export const FIGURES = {
  dueDays: day => Number(day.due),
  attendedDays: day => Number(day.attended),
  expectedMin: day => day.expectedMin,
  workedMin: day => day.workedMin,
  lateCount: day => holds(day, 'late'),
  lateMin: day => day.lateMin,
  earlyCount: day => holds(day, 'early'),
  earlyMin: day => day.earlyMin,
  absentDays: day => holds(day, 'absent'),
  missingCount: day => holds(day, 'missingIn') + holds(day, 'missingOut'),
  outsideCount: day => holds(day, 'outside'),
  fieldDays: day => Number(day.fieldDay),
  leaveMin: day => day.leaveMin,
  annualLeaveMin: leaveOfType('annual'),
  sickLeaveMin: leaveOfType('sick'),
  unpaidLeaveMin: leaveOfType('unpaid'),
  otherLeaveMin: leaveOfType('other'),
  tripMin: day => day.tripMin,
  shortMin: day => day.shortMin,
  overtimeMin: day => day.overtimeMin,
} satisfies Record<string, (day: Day) => number>;

export type Figure = keyof typeof FIGURES;
export const FIGURE_NAMES = Object.keys(FIGURES) as Figure[];

const eachFigure = <Value>(valueOf: (figure: Figure) => Value): Record<Figure, Value> =>
  Object.fromEntries(FIGURE_NAMES.map(figure => [figure, valueOf(figure)])) as Record<
    Figure,
    Value
  >;

export const totalsSchema = z.object(eachFigure(() => z.number()));
export type Totals = z.infer<typeof totalsSchema>;

export function totalsOf(days: readonly Day[]): Totals {
  return eachFigure(figure => {
    const share = FIGURES[figure];
    return days.reduce((sum, day) => sum + share(day), 0);
  });
}
