import type {Text} from '../api/text';
import {rangeAround, type Day, type Facts, type Rulebook} from '../attendance';
import {addDays, type DateRange} from '../time/dates';

const DAYS_AHEAD = 7;

export const REPORT_DUE: Record<'title' | 'detail', Text> = {
  title: {en: 'Write your daily report', zh: '填写日报'},
  detail: {
    en: 'What you did, what comes next, and any issues',
    zh: '已完成的工作、下一步计划和遇到的问题',
  },
};

/** The dates to judge for `reportsDue`: those that may not be over at `now`, and the week ahead. */
export function reminderRange(
  rulebook: Rulebook,
  facts: Pick<Facts, 'assignments'>,
  now: number,
): DateRange {
  const {from, to} = rangeAround(rulebook, facts, now);
  return {from, to: addDays(to, DAYS_AHEAD)};
}

export interface ReportDue {
  date: string;
  at: number;
  link: string;
}

/**
 * The daily reports that are owed or will be. One is owed from the end of the shift of a due day
 * that is not wholly excused, until it is written or that work date is over.
 */
export function reportsDue(days: readonly Day[], writtenDates: readonly string[]): ReportDue[] {
  return days.flatMap(({date, expected, over, workDate: {shift}}) =>
    shift && expected && !over && !writtenDates.includes(date)
      ? [{date, at: shift.end, link: `reports/write?type=daily&date=${date}`}]
      : [],
  );
}
