import {refuse} from '@workplace/core';
import {
  attendanceRefusals,
  CLOCK_TOLERANCE_MS,
  rangeAround,
  stampPunch,
  type Facts,
  type Punch,
  type PunchFact,
  type PunchInput,
  type Stay,
} from '@workplace/core/attendance';
import type {Actor} from '../accounts/actor';
import type {Reader, Transaction} from '../db/database';
import {createOnce} from '../db/records';
import {hint} from '../events/publish';
import {holdMedia} from '../media/hold';
import {closureDisturbed} from './closed';
import {holdPolicy, type Policy} from './policy';
import {factsAround, findJudged, insertPunch, punchAmong, withPunch} from './punchStore';
import type {PunchRow} from './tables';

/** In the week or so around a punch. Each new punch is judged with all of them. */
const MAX_NEARBY_PUNCHES = 1000;

/** A phone's clock may be a little behind the server's on the day of joining. */
const covers = (stay: Stay, at: number): boolean =>
  stay.joinedAt - CLOCK_TOLERANCE_MS <= at && at <= (stay.leftAt ?? Infinity);

/** The company that the person belonged to when a queued punch was made. */
async function companyAt({sql}: Reader, userId: string, at: number): Promise<string> {
  const stays = await sql
    .selectFrom('memberships')
    .select(['companyId', 'joinedAt', 'leftAt'])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .execute();
  const stay = stays.find(one => covers(one, at));
  if (!stay) {
    throw stays.length > 0 ? attendanceRefusals.notMemberThen() : refuse.noCompany();
  }
  return stay.companyId;
}

async function storeOwnPunch(
  tx: Transaction,
  actor: Actor,
  id: string,
  input: PunchInput,
): Promise<Punch> {
  const {userId} = actor;
  const serverTime = Date.now();
  const {at, flags} = stampPunch(input, serverTime);
  const companyId = input.offline ? await companyAt(tx, userId, at) : actor.companyId;
  if (!companyId) {
    throw refuse.noCompany();
  }
  const policy = await holdPolicy(tx, companyId);
  const facts = await factsAround(tx, policy, userId, at);
  if (facts.punches.length >= MAX_NEARBY_PUNCHES) {
    throw attendanceRefusals.tooManyPunches({limit: MAX_NEARBY_PUNCHES});
  }
  const {kind, lat, lng, accuracyM} = input;
  const fact: PunchFact = {id, kind, at, lat, lng, closureId: null};
  const closure = closureHolding(policy, facts, fact);
  const row: PunchRow = {
    id,
    kind,
    at,
    lat,
    lng,
    companyId,
    userId,
    accuracyM,
    deviceTime: Date.parse(input.deviceTime),
    serverTime,
    flags: (closure ? [...flags, 'afterClose'] : flags).join(),
    note: input.note || null,
    photoUrl: input.photoUrl ?? null,
    closureId: closure,
    enteredBy: null,
  };
  await insertPunch(tx, row);
  if (row.photoUrl) {
    await holdMedia(tx, userId, {kind: 'punch', id}, {image: [row.photoUrl]});
  }
  await hint(tx, userId, {type: 'attendance.changed'});
  return punchAmong(policy, facts, row);
}

/** The closing that a new punch must wait for: it would change that month now, or once reopened. */
function closureHolding({rulebook}: Policy, facts: Facts, punch: PunchFact): string | null {
  if (rulebook.setup.closures.length === 0) {
    return null;
  }
  const date = rangeAround(rulebook, facts, punch.at).to;
  const reopened = {...facts, punches: facts.punches.map(one => ({...one, closureId: null}))};
  const closure =
    closureDisturbed(rulebook, date, facts, withPunch(facts, punch)) ??
    closureDisturbed(rulebook, date, reopened, withPunch(reopened, punch));
  return closure?.id ?? null;
}

export const recordPunch = (tx: Transaction, actor: Actor, input: PunchInput): Promise<Punch> =>
  createOnce(tx, {
    id: input.id,
    find: id => findJudged(tx, id),
    isOwn: punch => punch.userId === actor.userId,
    create: id => storeOwnPunch(tx, actor, id, input),
  });
