import {
  counts,
  judgePunch,
  rangeAround,
  type Facts,
  type JudgedPunch,
  type Punch,
  type PunchFact,
  type PunchFlag,
  type RecordedPunch,
} from '@workplace/core/attendance';
import {toIso} from '@workplace/core/time';
import type {Reader, Transaction} from '../db/database';
import {prepared} from '../db/prepared';
import {loadTimedFacts} from './facts';
import {holdPolicy, type Policy} from './policy';
import type {PunchRow} from './tables';

export const flagsOf = ({flags}: Pick<PunchRow, 'flags'>): PunchFlag[] =>
  flags ? (flags.split(',') as PunchFlag[]) : [];

export const toRecorded = (row: PunchRow): RecordedPunch => ({
  syncState: 'synced',
  ...row,
  at: toIso(row.at),
  deviceTime: toIso(row.deviceTime),
  serverTime: toIso(row.serverTime),
  flags: flagsOf(row),
});

export const toPunch = (row: PunchRow, workDate: string, judged: JudgedPunch): Punch => ({
  workDate,
  status: judged.status,
  inFence: judged.inFence,
  counted: counts(judged),
  ...toRecorded(row),
});

const punchById = prepared((sql, args: {id: string}) =>
  sql.selectFrom('punches').selectAll().where('id', '=', args.id),
);

export const findPunch = async (reader: Reader, id: string): Promise<PunchRow | undefined> =>
  (await punchById(reader, {id}))[0];

export const insertPunch = prepared((sql, row: PunchRow) =>
  sql.insertInto('punches').values({
    id: row.id,
    companyId: row.companyId,
    userId: row.userId,
    kind: row.kind,
    at: row.at,
    lat: row.lat,
    lng: row.lng,
    accuracyM: row.accuracyM,
    deviceTime: row.deviceTime,
    serverTime: row.serverTime,
    flags: row.flags,
    note: row.note,
    photoUrl: row.photoUrl,
    closureId: row.closureId,
    enteredBy: row.enteredBy,
  }),
);

/** Their punches have no positions, which bear on no other punch's verdict. */
export async function factsAround(
  reader: Reader,
  policy: Policy,
  userId: string,
  at: number,
): Promise<Facts> {
  const range = rangeAround(policy.rulebook, {assignments: policy.assignmentsOf(userId)}, at);
  return (await loadTimedFacts(reader, policy, [userId], range))(userId);
}

export function punchAmong(policy: Policy, facts: Facts, row: PunchRow): Punch {
  const verdict = judgePunch(policy.rulebook, facts, row, Date.now());
  return toPunch(row, verdict.day.date, verdict.judged);
}

export async function findJudged(tx: Transaction, id: string): Promise<Punch | undefined> {
  const row = await findPunch(tx, id);
  if (!row) {
    return undefined;
  }
  const policy = await holdPolicy(tx, row.companyId);
  return punchAmong(policy, await factsAround(tx, policy, row.userId, row.at), row);
}

export const withPunch = (facts: Facts, punch: PunchFact): Facts => ({
  ...facts,
  punches: [...facts.punches, punch],
});
