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

/** What one person's day adds to its point. */
export type TrendShare = [attended: number, arrivals: number, late: number, workedMin: number];

export const trendShareOf = (day: Day): TrendShare => [
  Number(day.attended),
  Number(day.attended && day.expected !== null),
  Number(day.exceptions.includes('late')),
  day.workedMin,
];

export function addToTrend(point: TrendPoint, share: TrendShare): void {
  point.attended += share[0];
  point.arrivals += share[1];
  point.late += share[2];
  point.workedMin += share[3];
}

/** Whole percent, rounded down so that 100 means that nobody was late. Null without arrivals. */
export function onTimeRate(points: readonly TrendPoint[]): number | null {
  const arrivals = points.reduce((sum, point) => sum + point.arrivals, 0);
  const late = points.reduce((sum, point) => sum + point.late, 0);
  return arrivals === 0 ? null : Math.floor((100 * (arrivals - late)) / arrivals);
}
