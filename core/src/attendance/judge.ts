import {DAY, type DateRange} from '../time/dates';
import type {Day, JudgedPunch, PunchRole} from './day';
import type {Facts, PunchFact} from './facts';
import {judgeDay} from './judgeDay';
import {lastChanceToClose, placePunches} from './placing';
import type {Rulebook} from './rulebook';
import type {Span} from './spans';

/**
 * The one judge: every status and figure, on the server, on the phone and in exports, comes from
 * here. It gives a day for each date of `range`; `facts` must cover `reachOf(range)`.
 */
export function judge<P extends PunchFact>(
  rulebook: Rulebook,
  facts: Facts<P>,
  range: DateRange,
  now: number,
): Day<P>[] {
  const timetable = rulebook.timetable(facts.assignments);
  const setAside = new Set(facts.adjustments.map(adjustment => adjustment.target));
  const leftOut = ({id, closureId}: P): PunchRole | undefined => {
    if (setAside.size > 0 && setAside.has(id)) {
      return 'setAside';
    }
    return closureId && rulebook.setup.closures.some(one => one.id === closureId)
      ? 'held'
      : undefined;
  };
  const trails = placePunches(timetable, facts.punches, punch => !leftOut(punch));
  const days: Day<P>[] = [];
  const lastNumber = timetable.on(range.to).number;
  for (let number = timetable.on(range.from).number; number <= lastNumber; number++) {
    days.push(judgeDay(timetable.byNumber(number), trails.get(number), facts, leftOut, now));
  }
  return days;
}

/** The dates around an instant: the work date in which it falls, and the one before. */
export function rangeAround(
  rulebook: Rulebook,
  facts: Pick<Facts, 'assignments'>,
  at: number,
): DateRange {
  const timetable = rulebook.timetable(facts.assignments);
  const {number, date} = timetable.at(at);
  return {from: timetable.byNumber(number - 1).date, to: date};
}

/** The day that a person is living at `now`: the one before, for as long as its in can be closed. */
export function currentDay<P extends PunchFact>(
  rulebook: Rulebook,
  facts: Facts<P>,
  now: number,
): Day<P> {
  const days = judge(rulebook, facts, rangeAround(rulebook, facts, now), now);
  return days.reduce((before, today) => (before.openSince === null ? today : before));
}

export interface Verdict<P extends PunchFact = PunchFact> {
  day: Day<P>;
  judged: JudgedPunch<P>;
}

/** A punch's day and its own verdict. If it is not among the facts: what they would be with it. */
export function judgePunch<P extends PunchFact>(
  rulebook: Rulebook,
  facts: Facts<P>,
  punch: P,
  now: number,
): Verdict<P> {
  const punches = [...facts.punches.filter(other => other.id !== punch.id), punch];
  for (const day of judge(
    rulebook,
    {...facts, punches},
    rangeAround(rulebook, facts, punch.at),
    now,
  )) {
    const judged = day.punches.find(one => one.punch === punch);
    if (judged) {
      return {day, judged};
    }
  }
  throw new Error('A punch lies in the work date of its time or in the one before');
}

/** The span whose punches and absences can bear on the dates of `range`, in any zone. */
export function reachOf({from, to}: DateRange): Span {
  return {start: Date.parse(from) - 3 * DAY, end: Date.parse(to) + 4 * DAY};
}

export interface Settling {
  /** Punches from here on cannot change the days, once they are all over. */
  punchesUntil: number;
  /** When the clock alone may next change one of them. Null once they are all over. */
  expiresAt: number | null;
}

/** What can still change these days, while rules, absences and adjustments stay as they are. */
export function settlingOf(days: readonly Day[]): Settling {
  const lastChances = days.map(({workDate}) => lastChanceToClose(workDate));
  return {
    punchesUntil: Math.max(...lastChances) + 1,
    expiresAt: days.find(day => !day.over)?.workDate.end ?? null,
  };
}
