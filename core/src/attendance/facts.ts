// What the judge is given. Instants are milliseconds since 1970.
import type {PunchKind} from './punch';
import type {Assignment} from './rule';
import type {Span} from './spans';

export const EXCEPTIONS = [
  'late',
  'early',
  'outside',
  'missingIn',
  'missingOut',
  'absent',
] as const;
export type Exception = (typeof EXCEPTIONS)[number];

export const LEAVE_TYPES = ['annual', 'sick', 'unpaid', 'other'] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export const ADJUSTMENT_KINDS = ['setAsidePunch', 'setAsideLeave', 'excuse'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

export interface PunchFact {
  id: string;
  kind: PunchKind;
  at: number;
  lat: number | null;
  lng: number | null;
  closureId: string | null;
}

/** Approved leave or an approved trip. Its id is the approval's. */
export interface Absence extends Span {
  id: string;
  type: 'leave' | 'trip';
  leaveType: LeaveType | null;
  approverId: string;
  revision: number;
}

export interface AdjustmentFact {
  kind: AdjustmentKind;
  date: string;
  /** The id of the punch or absence set aside, or the exception excused. */
  target: string;
}

export interface Stay {
  joinedAt: number;
  leftAt: number | null;
}

/** Everything about one person that bears on a range of dates. Order does not matter. */
export interface Facts<P extends PunchFact = PunchFact> {
  assignments: readonly Assignment[];
  stays: readonly Stay[];
  punches: readonly P[];
  absences: readonly Absence[];
  /** Only those in force. */
  adjustments: readonly AdjustmentFact[];
}
