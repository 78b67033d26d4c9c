// Calendar dates are `YYYY-MM-DD` strings with no zone; instants are milliseconds since 1970.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The longest range of an export or a table, both ends included. */
export const MAX_RANGE_DAYS = 93;

export interface DateRange {
  from: string;
  to: string;
}

export const toIso = (at: number): string => new Date(at).toISOString();

export const toIsoOrNull = (at: number | null): string | null => (at === null ? null : toIso(at));

export const addDays = (date: string, days: number): string =>
  toIso(Date.parse(date) + days * DAY).slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay() || 7;

export const monthOf = (date: string): string => date.slice(0, 7);

export function addMonths(month: string, months: number): string {
  return toIso(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)) - 1 + months)).slice(
    0,
    7,
  );
}

export function monthRange(month: string): DateRange {
  return {from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1)};
}

/** Monday to Sunday around `date`. */
export function weekRange(date: string): DateRange {
  const from = addDays(date, 1 - weekdayOf(date));
  return {from, to: addDays(from, 6)};
}

export function datesIn({from, to}: DateRange): string[] {
  return Array.from({length: Math.max(0, daysBetween(from, to) + 1)}, (_, i) => addDays(from, i));
}

/** Minutes since midnight of `HH:mm`. */
export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
