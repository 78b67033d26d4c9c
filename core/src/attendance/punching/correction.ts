import {HOUR, MINUTE} from '../../time/dates';
import type {Day, Reason} from '../day';
import type {ClockKind} from './next';

export interface Correction {
  kind: ClockKind;
  at: number;
}

const wholeMinute = (at: number): number => at - (at % MINUTE);

function punchThatMends({expected, workDate}: Day, reason: Reason, now: number): Correction | null {
  const hours = expected ?? workDate.shift;
  // Where no set hours say when a stretch ran, the least guess is an hour, for the person to change.
  switch (reason.exception) {
    case 'late':
      return {kind: 'in', at: reason.due};
    case 'early':
      return {kind: 'out', at: reason.due};
    case 'absent':
      return hours && {kind: 'in', at: hours.start};
    case 'missingIn': {
      const guess = Math.max(workDate.start, reason.at - HOUR);
      return {kind: 'in', at: hours && hours.start < reason.at ? hours.start : guess};
    }
    case 'missingOut': {
      const guess = Math.min(now, reason.at + HOUR);
      return {kind: 'out', at: hours && hours.end > reason.at ? hours.end : guess};
    }
    case 'outside':
      // The punch made outside stays, whatever is added.
      return null;
  }
}

/** The correction to propose for an exception, if one could be filed now and would mend it. */
export function correctionFor(day: Day, reason: Reason, now: number): Correction | null {
  const punch = reason.excused || day.workDate.closure ? null : punchThatMends(day, reason, now);
  return punch && punch.at <= now ? {...punch, at: wholeMinute(punch.at)} : null;
}
