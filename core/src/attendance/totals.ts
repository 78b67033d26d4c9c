import {z} from 'zod';
import type {Day} from './day';
import type {Exception} from './facts';

const NOTHING = {
  dueDays: 0,
  attendedDays: 0,
  expectedMin: 0,
  workedMin: 0,
  lateCount: 0,
  lateMin: 0,
  earlyCount: 0,
  earlyMin: 0,
  absentDays: 0,
  missingCount: 0,
  outsideCount: 0,
  fieldDays: 0,
  leaveMin: 0,
  annualLeaveMin: 0,
  sickLeaveMin: 0,
  unpaidLeaveMin: 0,
  otherLeaveMin: 0,
  tripMin: 0,
  shortMin: 0,
  overtimeMin: 0,
};

export type Totals = typeof NOTHING;
export type Figure = keyof Totals;
export const FIGURE_NAMES = Object.keys(NOTHING) as Figure[];

export const totalsSchema = z.object(
  Object.fromEntries(FIGURE_NAMES.map(figure => [figure, z.number()])) as Record<
    Figure,
    z.ZodNumber
  >,
);

const COUNTED_IN: Record<Exception, Figure> = {
  late: 'lateCount',
  early: 'earlyCount',
  outside: 'outsideCount',
  missingIn: 'missingCount',
  missingOut: 'missingCount',
  absent: 'absentDays',
};

export function totalsOf(days: readonly Day[]): Totals {
  const totals = {...NOTHING};
  for (const day of days) {
    totals.dueDays += Number(day.due);
    totals.attendedDays += Number(day.attended);
    totals.fieldDays += Number(day.fieldDay);
    totals.expectedMin += day.expectedMin;
    totals.workedMin += day.workedMin;
    totals.lateMin += day.lateMin;
    totals.earlyMin += day.earlyMin;
    totals.leaveMin += day.leaveMin;
    totals.tripMin += day.tripMin;
    totals.shortMin += day.shortMin;
    totals.overtimeMin += day.overtimeMin;
    day.exceptions.forEach(exception => totals[COUNTED_IN[exception]]++);
    day.covers.forEach(({absence, minutes}) => {
      if (absence.type === 'leave') {
        totals[`${absence.leaveType ?? 'other'}LeaveMin`] += minutes;
      }
    });
  }
  return totals;
}

/** What one day adds to a total. The days behind a figure are those for which it is not zero. */
export const shareOf = (day: Day, figure: Figure): number => totalsOf([day])[figure];
