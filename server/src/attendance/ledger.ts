import {reachOf, type Adjustment, type Ledger} from '@workplace/core/attendance';
import {toIso, toIsoOrNull, type DateRange} from '@workplace/core/time';
import {peopleNamed} from '../accounts/users';
import type {Reader} from '../db/database';
import {loadFullFacts} from './facts';
import type {Policy} from './policy';
import {toRecorded} from './punchStore';
import type {AdjustmentRow} from './tables';

const toAdjustment = ({undoneBy, undoneAt, undoReason, ...row}: AdjustmentRow): Adjustment => ({
  ...row,
  made: {by: row.madeBy, at: toIso(row.madeAt), reason: row.reason},
  undone:
    undoneBy && undoneAt ? {by: undoneBy, at: toIso(undoneAt), reason: undoReason ?? ''} : null,
});

export async function readLedger(
  reader: Reader,
  policy: Policy,
  userId: string,
  range: DateRange,
): Promise<Ledger> {
  const facts = (await loadFullFacts(reader, policy, [userId], range))(userId);
  const {setup} = policy.rulebook;
  // The phone keeps judging from a stored ledger while offline, so the calendar runs on past the range.
  const earliest = toIso(reachOf(range).start).slice(0, 10);
  const rules = setup.rules
    .filter(rule => rule.isDefault || facts.assignments.some(one => one.ruleId === rule.id))
    .map(rule => ({...rule, dates: rule.dates.filter(entry => entry.date >= earliest)}));
  const named = [
    userId,
    ...facts.punches.map(punch => punch.enteredBy),
    ...facts.absences.map(absence => absence.approverId),
    ...facts.adjustmentHistory.flatMap(row => [row.madeBy, row.undoneBy]),
  ].filter(id => id !== null);
  return {
    userId,
    setup: {...setup, rules},
    assignments: [...facts.assignments],
    stays: facts.stays.map(stay => ({
      joinedAt: toIso(stay.joinedAt),
      leftAt: toIsoOrNull(stay.leftAt),
    })),
    punches: facts.punches.map(toRecorded),
    absences: facts.absences.map(one => ({
      ...one,
      startAt: toIso(one.start),
      endAt: toIso(one.end),
    })),
    adjustments: facts.adjustmentHistory.map(toAdjustment),
    people: [...new Set(named)].map(await peopleNamed(reader, named)),
  };
}
