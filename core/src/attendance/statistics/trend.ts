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

export function addToTrend(point: TrendPoint, day: Day): void {
  point.attended += Number(day.attended);
  point.arrivals += Number(day.attended && day.expected !== null);
  point.late += Number(day.exceptions.includes('late'));
  point.workedMin += day.workedMin;
}

/** Whole percent, rounded down so that 100 means that nobody was late. Null without arrivals. */
export function onTimeRate(points: readonly TrendPoint[]): number | null {
  const arrivals = points.reduce((sum, point) => sum + point.arrivals, 0);
  const late = points.reduce((sum, point) => sum + point.late, 0);
  return arrivals === 0 ? null : Math.floor((100 * (arrivals - late)) / arrivals);
}
