import {MINUTE} from '../../time/dates';
import type {Day} from '../day';
import type {ClockKind} from './next';

const REMIND_BEFORE_MIN = 10;

export interface ShiftReminder {
  kind: ClockKind;
  at: number;
  /** When the punch is due. */
  due: number;
}

/** A reminder for each punch that is still expected of a day. */
export function shiftReminders({expected, attended, openSince}: Day): ShiftReminder[] {
  if (!expected) {
    return [];
  }
  const {start, end} = expected;
  const leave: ShiftReminder = {kind: 'out', at: end, due: end};
  if (!attended) {
    return [{kind: 'in', at: start - REMIND_BEFORE_MIN * MINUTE, due: start}, leave];
  }
  return openSince === null ? [] : [leave];
}
