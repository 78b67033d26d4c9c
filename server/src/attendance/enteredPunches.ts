import {
  attendanceRefusals,
  judgePunch,
  type Facts,
  type Punch,
  type PunchFact,
  type WorkDate,
} from '@workplace/core/attendance';
import type {Transaction} from '../db/database';
import {createOnce} from '../db/records';
import {publish} from '../events/publish';
import {requireUndisturbed} from './closed';
import {holdPolicy, type Policy} from './policy';
import {factsAround, findJudged, insertPunch, punchAmong, withPunch} from './punchStore';
import type {PunchRow} from './tables';

/** A punch that nobody made at the time: an approved correction, or one that an admin adds. */
export interface Entry {
  companyId: string;
  userId: string;
  kind: 'in' | 'out';
  at: number;
}

/** Refuses an entry that lies ahead, outside the membership or in a closed month. Else judges it. */
export async function checkEntry(
  tx: Transaction,
  {companyId, userId, kind, at}: Entry,
): Promise<{policy: Policy; facts: Facts; workDate: WorkDate}> {
  if (at > Date.now()) {
    throw attendanceRefusals.inTheFuture();
  }
  const policy = await holdPolicy(tx, companyId);
  const {rulebook} = policy;
  const facts = await factsAround(tx, policy, userId, at);
  const punch: PunchFact = {id: 'proposed', kind, at, lat: null, lng: null, closureId: null};
  const {workDate} = judgePunch(rulebook, facts, punch, Date.now()).day;
  // By the day, not the instant: someone who joins at 10:00 may have been at work since 09:00.
  if (
    !facts.stays.some(
      stay => stay.joinedAt < workDate.end && (stay.leftAt ?? Infinity) >= workDate.start,
    )
  ) {
    throw attendanceRefusals.notMemberThen();
  }
  requireUndisturbed(rulebook, workDate.date, facts, withPunch(facts, punch));
  return {policy, facts, workDate};
}

export interface SignedEntry extends Entry {
  id: string | undefined;
  flag: 'correction' | 'added';
  enteredBy: string;
  reason: string;
}

export const enterPunch = (tx: Transaction, entry: SignedEntry): Promise<Punch> =>
  createOnce(tx, {
    id: entry.id,
    find: id => findJudged(tx, id),
    isOwn: punch => punch.enteredBy === entry.enteredBy && punch.companyId === entry.companyId,
    create: async id => {
      const {policy, facts} = await checkEntry(tx, entry);
      const row: PunchRow = {
        ...entry,
        id,
        lat: null,
        lng: null,
        accuracyM: null,
        deviceTime: entry.at,
        serverTime: Date.now(),
        flags: entry.flag,
        note: entry.reason,
        photoUrl: null,
        closureId: null,
      };
      await insertPunch(tx, row);
      await publish(tx, [entry.userId], {type: 'attendance.changed'});
      return punchAmong(policy, facts, row);
    },
  });
