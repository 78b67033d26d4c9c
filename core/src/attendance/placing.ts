import {HOUR} from '../time/dates';
import type {PunchFact} from './facts';
import {PUNCH_KINDS} from './punch';
import type {Timetable} from './rulebook';
import type {WorkDate} from './workDate';

const PAST_THE_LINE_MS = 4 * HOUR;
const AFTER_THE_IN_MS = 16 * HOUR;

/** The punches of one work date. */
export interface Trail<P> {
  punches: P[];
  /** The start of a stretch that no out has closed, and the last instant at which one still may. */
  open: {since: number; until: number; clockedIn: boolean} | null;
  /** Up to here, the date before's stretch was still running. */
  takenUntil: number | null;
}

/** Ties are broken by the punches themselves, so the order of arrival never matters. */
const byTime = (a: PunchFact, b: PunchFact): number =>
  a.at - b.at ||
  PUNCH_KINDS.indexOf(a.kind) - PUNCH_KINDS.indexOf(b.kind) ||
  (a.id < b.id ? -1 : 1);

/** The last instant at which an out can close a stretch begun at `since`, or any of the date's. */
export function lastChanceToClose({shift, end}: WorkDate, since = end): number {
  // The shift outlasts the line only when an everyday date follows a night shift.
  return Math.max(
    end,
    shift ? Math.max(end, shift.end) + PAST_THE_LINE_MS : since + AFTER_THE_IN_MS,
  );
}

/**
 * Sorts punches into work dates, by their number. A punch that does not count is placed too, but
 * moves no other. A date's result needs only the punches of the dates before and after it.
 */
export function placePunches<P extends PunchFact>(
  timetable: Timetable,
  punches: readonly P[],
  isCounted: (punch: P) => boolean,
): Map<number, Trail<P>> {
  const trails = new Map<number, Trail<P>>();
  let workDate: WorkDate | undefined;
  let trail: Trail<P> = {punches: [], open: null, takenUntil: null};
  let started = false;
  // The date before, for as long as an out may still belong to it.
  let before: {trail: Trail<P>; until: number} | undefined;

  for (const punch of [...punches].sort(byTime)) {
    if (!workDate || punch.at >= workDate.end) {
      workDate = timetable.at(punch.at);
      const last = trails.get(workDate.number - 1);
      before = last?.open ? {trail: last, until: last.open.until} : undefined;
      trail = {punches: [], open: null, takenUntil: null};
      trails.set(workDate.number, trail);
      started = false;
    }
    const home = punch.kind === 'out' && before && punch.at <= before.until ? before.trail : trail;
    home.punches.push(punch);
    if (!isCounted(punch)) {
      continue;
    }
    if (punch.kind === 'out') {
      home.open = trail.open = null;
      trail.takenUntil = home === trail ? trail.takenUntil : punch.at;
      continue;
    }
    if (punch.kind === 'in' && before) {
      before.trail.open = null;
      before = undefined;
    }
    if (punch.kind === 'in' && !trail.open?.clockedIn) {
      const until = lastChanceToClose(workDate, punch.at);
      trail.open = {since: trail.open?.since ?? punch.at, until, clockedIn: true};
    } else if (!started) {
      // The day's last field check-in closes what its first opened, so nothing is left for a late out.
      trail.open = {since: punch.at, until: workDate.end - 1, clockedIn: false};
    }
    started = true;
  }
  return trails;
}
