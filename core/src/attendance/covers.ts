import {MINUTE} from '../time/dates';
import type {Cover} from './day';
import type {Absence, Facts} from './facts';
import {lengthOf, without, type Span} from './spans';
import type {WorkDate} from './workDate';

export interface Covering {
  covers: Cover[];
  /** The working time that no leave or trip excuses. */
  remaining: readonly Span[];
}

const leaveFirst = (a: Absence, b: Absence): number =>
  Number(a.type === 'trip') - Number(b.type === 'trip') || a.revision - b.revision;

/** How approved leave and trips bear on one date. A minute that two cover counts once, as leave. */
export function coverDay(workDate: WorkDate, owed: readonly Span[], facts: Facts): Covering {
  // Where a rule changes, a shift can overlap its neighbour's and so reach past a line.
  const start = Math.min(workDate.start, workDate.shift?.start ?? Infinity);
  const end = Math.max(workDate.end, workDate.shift?.end ?? 0);
  const knownUpTo = workDate.closure?.revision ?? Infinity;
  const touching = facts.absences.filter(
    one => one.start < end && one.end > start && one.revision <= knownUpTo,
  );
  const covers: Cover[] = [];
  let remaining = owed;
  for (const absence of touching.length > 1 ? touching.sort(leaveFirst) : touching) {
    const setAside = facts.adjustments.some(
      ({date, target}) => date === workDate.date && target === absence.id,
    );
    const before = lengthOf(remaining);
    remaining = setAside ? remaining : without(remaining, [absence]);
    covers.push({absence, setAside, minutes: Math.round((before - lengthOf(remaining)) / MINUTE)});
  }
  return {covers, remaining};
}

export function minutesCovered(covers: readonly Cover[], type: Absence['type']): number {
  return covers.reduce((sum, cover) => sum + (cover.absence.type === type ? cover.minutes : 0), 0);
}

/** A trip that reaches the shift's start or end also covers arriving before it or leaving after. */
export function isOnTrip({shift}: WorkDate, covers: readonly Cover[], at: number): boolean {
  const inShift = shift ? Math.min(Math.max(at, shift.start), shift.end) : at;
  return covers.some(
    ({absence: {type, start, end}, setAside}) =>
      type === 'trip' &&
      !setAside &&
      ((start <= at && at <= end) || (start <= inShift && inShift <= end)),
  );
}
