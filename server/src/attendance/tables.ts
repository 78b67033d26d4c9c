import type {
  Absence,
  AdjustmentFact,
  Assignment,
  CalendarEntry,
  Closure,
  PunchFact,
  Settling,
} from '@workplace/core/attendance';

interface Owned {
  companyId: string;
  userId: string;
}

export interface PunchRow extends PunchFact, Owned {
  accuracyM: number | null;
  deviceTime: number;
  serverTime: number;
  /** Comma-separated. */
  flags: string;
  note: string | null;
  photoUrl: string | null;
  enteredBy: string | null;
}

export interface AdjustmentRow extends AdjustmentFact, Owned {
  id: string;
  reason: string;
  madeBy: string;
  madeAt: number;
  undoReason: string | null;
  undoneBy: string | null;
  undoneAt: number | null;
}

export interface ClosureRow extends Closure {
  companyId: string;
  closedAt: number;
  closedBy: string;
  reopenedAt: number | null;
  reopenedBy: string | null;
  reopenReason: string | null;
}

/** One person's month as it was judged, with what it was judged from. */
export interface MonthSummaryRow extends Owned, Settling {
  month: string;
  /** A digest of the server's code and the company's policy. */
  basis: string;
  recordCount: number;
  punchCount: number;
  judgedAt: number;
  /** JSON. */
  summary: string;
}

/**
 * Stored months notice changes by counting. So punches, absences and adjustments are never deleted
 * or edited, except that an adjustment can be undone once.
 */
export interface AttendanceTables {
  /** `stamp` is random, so that a change that was rolled back is never mistaken for a later one. */
  attendanceRevisions: {companyId: string; revision: number; stamp: string};
  rules: {id: string; companyId: string; isDefault: number; retiredAt: number | null};
  ruleVersions: {
    id: string;
    ruleId: string;
    revision: number;
    /** `RuleFields` as JSON. */
    fields: string;
    createdAt: number;
    createdBy: string;
  };
  ruleDates: CalendarEntry & {ruleId: string};
  ruleAssignments: Assignment & Owned;
  closures: ClosureRow;
  punches: PunchRow;
  punchReviews: {punchId: string; reviewedBy: string; reviewedAt: number};
  absences: Absence & Owned;
  adjustments: AdjustmentRow;
  monthSummaries: MonthSummaryRow;
}
