import {HOUR} from '../../time/dates';
import type {Day} from '../day';
import {isAway} from './marks';

/** One person can be in several: in, late and outside, say. */
export const TODAY_GROUPS = ['in', 'late', 'notIn', 'field', 'leave', 'outside'] as const;
export type TodayGroup = (typeof TODAY_GROUPS)[number];

/** Any earlier, and tonight's shift would bury those who are missing this afternoon. */
const AWAITED_BEFORE_MS = 3 * HOUR;

/** Someone whose morning is leave or a trip is not missed until it ends. */
const isAwaited = ({attended, expected, workDate: {shift}}: Day, now: number): boolean =>
  !attended &&
  expected !== null &&
  now >= expected.start - (expected.start === shift?.start ? AWAITED_BEFORE_MS : 0);

/** Where a person stands at `now`, on the day that they are living. */
export function todayGroupsOf(day: Day, now: number): TodayGroup[] {
  const holds: Record<TodayGroup, boolean> = {
    in: day.attended,
    late: day.exceptions.includes('late'),
    notIn: isAwaited(day, now),
    field: day.fieldDay || isAway(day, 'trip'),
    leave: isAway(day, 'leave'),
    outside: day.exceptions.includes('outside'),
  };
  return TODAY_GROUPS.filter(group => holds[group]);
}
