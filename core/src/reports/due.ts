import moment from 'moment';
import type {Language, Text} from '../api/text';
import {rangeAround, type Day, type Facts, type Rulebook} from '../attendance';
import {addDays, type DateRange} from '../time/dates';

const DAYS_AHEAD = 7;

const TITLE: Text = {en: 'Write your daily report', zh: '填写日报'};
const DETAIL_FORMAT: Text = {en: '[For] D MMMM', zh: 'M月D日的日报'};

/** A reminder names its date, since today's and tomorrow's can stand in one list. */
export const reportDueWords = (
  date: string,
  language: Language,
): {title: string; detail: string} => ({
  title: TITLE[language],
  detail: moment.utc(date).format(DETAIL_FORMAT[language]),
});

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
  /** The end of the work date. */
  end: number;
  link: string;
}

/**
 * The daily reports that are owed or will be. One is owed from the end of the shift of a due day
 * that is not wholly excused, until it is written or that work date is over.
 */
export function reportsDue(days: readonly Day[], writtenDates: readonly string[]): ReportDue[] {
  return days.flatMap(({date, expected, over, workDate: {shift, end}}) =>
    shift && expected && !over && !writtenDates.includes(date)
      ? [{date, at: shift.end, end, link: `reports/write?type=daily&date=${date}`}]
      : [],
  );
}
