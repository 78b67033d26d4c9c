import {z} from 'zod';
import {id} from '../api/fields';
import {personSchema} from '../companies';
import {ADJUSTMENT_KINDS, LEAVE_TYPES, type Facts, type PunchFact} from './facts';
import {recordedPunchSchema, type RecordedPunch} from './punch';
import {assignmentSchema, ruleSchema} from './rule';

const signature = z.object({by: id, at: z.string(), reason: z.string()});

export const adjustmentSchema = z.object({
  id,
  kind: z.enum(ADJUSTMENT_KINDS),
  date: z.string(),
  target: z.string(),
  made: signature,
  undone: signature.nullable(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

/** One person's facts for a range of dates, as the phone stores them to judge days by itself. */
export const ledgerSchema = z.object({
  userId: id,
  /** Only the rules that this person follows or has followed. */
  setup: z.object({
    timeZone: z.string(),
    rules: z.array(ruleSchema),
    closures: z.array(z.object({id, month: z.string(), revision: z.int()})),
  }),
  assignments: z.array(assignmentSchema),
  stays: z.array(z.object({joinedAt: z.string(), leftAt: z.string().nullable()})),
  punches: z.array(recordedPunchSchema),
  absences: z.array(
    z.object({
      id,
      type: z.enum(['leave', 'trip']),
      leaveType: z.enum(LEAVE_TYPES).nullable(),
      startAt: z.string(),
      endAt: z.string(),
      approverId: id,
      revision: z.int(),
    }),
  ),
  adjustments: z.array(adjustmentSchema),
  /** The person, and everyone whom the records above name. */
  people: z.array(personSchema),
});
export type Ledger = z.infer<typeof ledgerSchema>;

export interface LedgerPunch extends PunchFact {
  record: RecordedPunch;
}

function ledgerPunch(record: RecordedPunch): LedgerPunch {
  const {kind, lat, lng, closureId} = record;
  return {id: record.id, kind, at: Date.parse(record.at), lat, lng, closureId, record};
}

/** A ledger as the judge takes it, with any punches that the server does not have yet. */
export function factsOf(
  ledger: Ledger,
  pending: readonly RecordedPunch[] = [],
): Facts<LedgerPunch> {
  const stored = new Set(ledger.punches.map(punch => punch.id));
  return {
    assignments: ledger.assignments,
    stays: ledger.stays.map(({joinedAt, leftAt}) => ({
      joinedAt: Date.parse(joinedAt),
      leftAt: leftAt ? Date.parse(leftAt) : null,
    })),
    punches: [...ledger.punches, ...pending.filter(punch => !stored.has(punch.id))].map(
      ledgerPunch,
    ),
    absences: ledger.absences.map(({startAt, endAt, ...absence}) => ({
      ...absence,
      start: Date.parse(startAt),
      end: Date.parse(endAt),
    })),
    adjustments: ledger.adjustments.filter(adjustment => !adjustment.undone),
  };
}
