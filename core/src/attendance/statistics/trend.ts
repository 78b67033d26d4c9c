import {z} from 'zod';
import type {Day} from '../day';

/** A whole team on one date. */
export const trendPointSchema = z.object({
  date: z.string(),
  /** People who punched. */
  attended: z.int(),
  /** Those of them who were expected at a set time. */
  arrivals: z.int(),
  late: z.int(),
  workedMin: z.int(),
});
export type TrendPoint = z.infer<typeof trendPointSchema>;

/** What one person's day adds to its point. Months are stored, so it is one number: minutes and 3 bits. */
export type TrendShare = number;

const [ATTENDED, ARRIVED, LATE, PER_MINUTE] = [1, 2, 4, 8];

export const trendShareOf = (day: Day): TrendShare =>
  ATTENDED * Number(day.attended) +
  ARRIVED * Number(day.attended && day.expected !== null) +
  LATE * Number(day.exceptions.includes('late')) +
  PER_MINUTE * day.workedMin;

export function addToTrend(point: TrendPoint, share: TrendShare): void {
  point.attended += Math.floor(share / ATTENDED) % 2;
  point.arrivals += Math.floor(share / ARRIVED) % 2;
  point.late += Math.floor(share / LATE) % 2;
  point.workedMin += Math.floor(share / PER_MINUTE);
}

/** Whole percent, rounded down so that 100 means that nobody was late. Null without arrivals. */
export function onTimeRate(points: readonly TrendPoint[]): number | null {
  const arrivals = points.reduce((sum, point) => sum + point.arrivals, 0);
  const late = points.reduce((sum, point) => sum + point.late, 0);
  return arrivals === 0 ? null : Math.floor((100 * (arrivals - late)) / arrivals);
}
