// What to offer at the clock. Every verdict here is the judge's, on a punch that is not made yet.
import {MINUTE} from '../../time/dates';
import {counts, type Day, type JudgedPunch, type Reason} from '../day';
import type {Facts, PunchFact} from '../facts';
import type {Position} from '../fence';
import {currentDay, judgePunch, type Verdict} from '../judge';
import {POOR_ACCURACY_M, type PunchKind} from '../punch';
import type {Rulebook} from '../rulebook';

export type ClockKind = Exclude<PunchKind, 'field'>;

interface Records {
  rulebook: Rulebook;
  facts: Facts;
}

export const lastPunchOf = <P extends PunchFact>(day: Day<P>): JudgedPunch<P> | undefined =>
  day.punches.filter(counts).at(-1);

const isPastShift = ({expected}: Day, now: number): boolean => now >= (expected?.end ?? Infinity);

/** Someone with no punch at the end of their shift forgot to clock in; they are not hours late. */
export const nextPunch = (day: Day, now: number): ClockKind =>
  day.openSince !== null || (!day.attended && isPastShift(day, now)) ? 'out' : 'in';

/** What a punch would be. Without a position it is judged on its time alone. */
export function forecast(
  {rulebook, facts}: Records,
  kind: PunchKind,
  at: number,
  position?: Position,
): Verdict {
  const {lat = null, lng = null} = position ?? {};
  return judgePunch(rulebook, facts, {id: 'forecast', kind, at, lat, lng, closureId: null}, at);
}

/** The exceptions that one punch brings on its day, less those excused. */
export const reasonsAgainst = ({day, judged}: Verdict): Reason[] =>
  day.reasons.filter(one => !one.excused && 'punchId' in one && one.punchId === judged.punch.id);

/** The day's time worked, as it would stand after clocking out now. */
export function workedSoFar(records: Records, day: Day, now: number): number {
  // The last punch may carry the server's time, a little ahead of this clock.
  const at = Math.max(now, lastPunchOf(day)?.punch.at ?? now);
  return (day.openSince === null ? day : forecast(records, 'out', at).day).workedMin;
}

/** Within this time of one punch, another is more likely a slip of the thumb than a wish. */
const SLIP_MS = MINUTE;

export type Doubt =
  | {about: 'reason'; reason: Reason}
  | {about: 'justPunched' | 'alreadyIn' | 'alreadyOut'; at: number}
  | {about: 'accuracy'; accuracyM: number};

function aboutPosition(doubt: Doubt): string[] {
  const about = doubt.about === 'reason' ? doubt.reason.exception : doubt.about;
  return about === 'outside' || about === 'accuracy' ? [about] : [];
}

/** Whether the position has become doubtful in a way that the person was not asked about. */
export const hasNewDoubt = (doubts: readonly Doubt[], asked: readonly Doubt[]): boolean =>
  doubts.flatMap(aboutPosition).some(about => !asked.flatMap(aboutPosition).includes(about));

/** Why to ask before clocking in or out. Being late is no such reason: asking only makes it later. */
export function doubtsAbout(
  records: Records,
  kind: ClockKind,
  now: number,
  position: Position & {accuracyM: number},
): Doubt[] {
  const day = currentDay(records.rulebook, records.facts, now);
  const last = day.punches.filter(one => counts(one) && one.punch.kind !== 'field').at(-1)?.punch;
  const recent = records.facts.punches.find(one => Math.abs(now - one.at) < SLIP_MS);
  const doubts: Doubt[] = [];
  if (recent) {
    doubts.push({about: 'justPunched', at: recent.at});
  } else if (kind === 'in' && last?.kind === 'in') {
    doubts.push({about: 'alreadyIn', at: last.at});
  } else if (last?.kind === 'out' && day.openSince === null) {
    if (kind === 'out' || isPastShift(day, last.at)) {
      doubts.push({about: 'alreadyOut', at: last.at});
    }
  }
  for (const reason of reasonsAgainst(forecast(records, kind, now, position))) {
    if (reason.exception !== 'late') {
      doubts.push({about: 'reason', reason});
    }
  }
  if (position.accuracyM > POOR_ACCURACY_M) {
    doubts.push({about: 'accuracy', accuracyM: position.accuracyM});
  }
  return doubts;
}
