import type {Day} from '../day';
import type {Figure} from '../totals';

/** Whether a figure is minutes rather than a count. */
export const isDuration = (figure: Figure): boolean => figure.endsWith('Min');

/** Minutes worked on an average day of work. A day whose punches do not pair yet is left out. */
export function dailyAverage(days: readonly Day[]): number {
  const worked = days.filter(day => day.workedMin > 0);
  const total = worked.reduce((sum, day) => sum + day.workedMin, 0);
  return worked.length === 0 ? 0 : Math.round(total / worked.length);
}

export const HOUR_PARTS = ['work', 'overtime', 'away'] as const;
export type HourPart = (typeof HOUR_PARTS)[number];

/** A day's minutes in parts that can be stacked. Time worked on a trip is drawn once, as work. */
export function splitHours(day: Day): Record<HourPart, number> {
  const work = day.workedMin - day.overtimeMin;
  const unworkedTrip = Math.min(day.tripMin, Math.max(0, day.expectedMin - day.leaveMin - work));
  return {work, overtime: day.overtimeMin, away: day.leaveMin + unworkedTrip};
}
