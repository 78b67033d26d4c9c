import {addDays, monthOf, monthRange, weekRange, type DateRange} from '../time/dates';

export const REPORT_TYPES = ['daily', 'weekly', 'monthly'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** The day, the week from Monday, or the month in which `date` lies. */
export function periodAround(type: ReportType, date: string): DateRange {
  switch (type) {
    case 'daily':
      return {from: date, to: date};
    case 'weekly':
      return weekRange(date);
    case 'monthly':
      return monthRange(monthOf(date));
  }
}

/** A date in the period before or after that of `date`. */
export function stepPeriod(type: ReportType, date: string, step: -1 | 1): string {
  const {from, to} = periodAround(type, date);
  return addDays(step < 0 ? from : to, step);
}
