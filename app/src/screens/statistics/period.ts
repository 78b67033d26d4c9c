import {dateRange} from '@workplace/core';
import {
  addDays,
  addMonths,
  dateAt,
  daysBetween,
  monthOf,
  monthRange,
  weekRange,
  type DateRange,
} from '@workplace/core/time';
import {formatDate, formatMonth} from 'lib/format';
import {t} from 'locales';
import {useMe, useZone} from 'store';

export const PERIOD_UNITS = ['week', 'month', 'range'] as const;

export interface Period extends DateRange {
  unit: (typeof PERIOD_UNITS)[number];
}

export const periodAround = (unit: 'week' | 'month', date: string): DateRange =>
  unit === 'week' ? weekRange(date) : monthRange(monthOf(date));

/** The period of the same length just before or after. */
export function stepPeriod({from, to}: DateRange, step: -1 | 1): DateRange {
  if (isWholeMonth({from, to})) {
    return monthRange(addMonths(monthOf(from), step));
  }
  const days = step * (daysBetween(from, to) + 1);
  return {from: addDays(from, days), to: addDays(to, days)};
}

/** Today where the range holds it, else the range's first date. */
export const focusOf = ({from, to}: DateRange, today: string): string =>
  from <= today && today <= to ? today : from;

export function isWholeMonth({from, to}: DateRange): boolean {
  const month = monthRange(monthOf(from));
  return month.from === from && month.to === to;
}

/** A range's unit follows from its dates, so that a link need only name those. */
export function periodOf({from, to}: DateRange): Period {
  const week = weekRange(from);
  const isWeek = week.from === from && week.to === to;
  return {unit: isWholeMonth({from, to}) ? 'month' : isWeek ? 'week' : 'range', from, to};
}

export const formatRange = (range: DateRange): string =>
  isWholeMonth(range)
    ? formatMonth(monthOf(range.from))
    : t('statistics.period.span', {from: formatDate(range.from), to: formatDate(range.to)});

/** Today's date at the company. */
export function useToday(): string {
  const ownZone = useZone();
  return dateAt(Date.now(), useMe().company?.timeZone ?? ownZone);
}

/** The range that a link names. A link can say anything, so a faulty one gives this month. */
export function useLinkedRange(link: Partial<DateRange> | undefined): DateRange {
  const today = useToday();
  return dateRange.safeParse(link).data ?? monthRange(monthOf(today));
}
