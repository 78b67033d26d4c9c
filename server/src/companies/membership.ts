import {randomUUID} from 'node:crypto';
import {companyRefusals, type Role} from '@workplace/core/companies';
import type {MemberActor} from '../accounts/actor';
import type {Area} from '../area';
import type {Transaction} from '../db/database';
import {found} from '../db/records';
import {publish} from '../events/publish';
import {
  adminIdsOf,
  barredFrom,
  memberIdsOf,
  membershipOf,
  membershipsIn,
  requireMembers,
} from './queries';
import type {MembershipRow} from './tables';

export async function announceMembers(tx: Transaction, companyId: string): Promise<void> {
  await publish(tx, await memberIdsOf(tx, companyId), {type: 'member.changed'});
}

/** Joining the company that one is already in changes nothing, so a lost reply can be retried. */
export async function enrol(
  tx: Transaction,
  areas: readonly Area[],
  companyId: string,
  userId: string,
  role: Role,
): Promise<Role> {
  await tx.lock(`membership:${userId}`);
  const held = await membershipOf(tx, userId);
  if (held?.companyId === companyId) {
    return held.role;
  }
  if (held) {
    throw companyRefusals.alreadyInCompany();
  }
  if (
    await barredFrom(tx, companyId).select('id').where('userId', '=', userId).executeTakeFirst()
  ) {
    throw companyRefusals.removedFromCompany();
  }
  await tx.sql
    .insertInto('memberships')
    .values({id: randomUUID(), companyId, userId, role, joinedAt: Date.now()})
    .execute();
  await announceMembers(tx, companyId);
  for (const area of areas) {
    await area.onArrival?.(tx, {companyId, userId});
  }
  return role;
}

/** Nobody leaves, or changes role or superior, before `tx` ends. Take it before any other lock. */
export const holdMembers = (tx: Transaction, companyId: string): Promise<void> =>
  tx.lock(`members:${companyId}`, 'shared');

async function lockMember(
  tx: Transaction,
  companyId: string,
  userId: string,
): Promise<MembershipRow> {
  await tx.lock(`members:${companyId}`);
  const member = membershipsIn(tx, companyId).selectAll().where('userId', '=', userId);
  return found(await member.executeTakeFirst());
}

async function keepAnAdmin(tx: Transaction, going: MembershipRow): Promise<void> {
  if (going.role === 'admin' && (await adminIdsOf(tx, going.companyId)).length === 1) {
    throw companyRefusals.lastAdmin();
  }
}

async function refuseCircle(tx: Transaction, userId: string, superiorId: string): Promise<void> {
  let above: string | null | undefined = superiorId;
  while (above && above !== userId) {
    above = (await membershipOf(tx, above))?.superiorId;
  }
  if (above) {
    throw companyRefusals.superiorCircle();
  }
}

export async function changeMember(
  tx: Transaction,
  companyId: string,
  userId: string,
  change: Partial<Pick<MembershipRow, 'role' | 'superiorId'>>,
): Promise<void> {
  const member = await lockMember(tx, companyId, userId);
  const {role, superiorId} = {...member, ...change};
  if (role !== 'admin') {
    await keepAnAdmin(tx, member);
  }
  if (superiorId) {
    await requireMembers(tx, companyId, [superiorId]);
    await refuseCircle(tx, userId, superiorId);
  }
  await tx.sql
    .updateTable('memberships')
    .set({role, superiorId})
    .where('id', '=', member.id)
    .execute();
  await announceMembers(tx, companyId);
}

/** Someone whom another person removes is barred; someone who leaves is not. */
export async function endMembership(
  tx: Transaction,
  areas: readonly Area[],
  {companyId, userId: byId}: MemberActor,
  userId: string,
): Promise<void> {
  const member = await lockMember(tx, companyId, userId);
  await keepAnAdmin(tx, member);
  await depart(tx, areas, member, byId !== userId);
}

/** The way out for someone who created a company where they meant to join one. */
export async function abandon(
  tx: Transaction,
  areas: readonly Area[],
  {companyId, userId}: MemberActor,
): Promise<void> {
  const member = await lockMember(tx, companyId, userId);
  const other = await tx.sql
    .selectFrom('memberships')
    .select('id')
    .where('companyId', '=', companyId)
    .where('userId', '!=', userId)
    .limit(1)
    .executeTakeFirst();
  if (other) {
    throw companyRefusals.othersJoined();
  }
  // An id is unique, as the column demands, and too long to be accepted as a code.
  await tx.sql
    .updateTable('companies')
    .set({inviteCode: companyId})
    .where('id', '=', companyId)
    .execute();
  await depart(tx, areas, member, false);
}

async function depart(
  tx: Transaction,
  areas: readonly Area[],
  {id, companyId, userId}: MembershipRow,
  barred: boolean,
): Promise<void> {
  await announceMembers(tx, companyId);
  const at = Date.now();
  const memberships = tx.sql.updateTable('memberships');
  await memberships
    .set({leftAt: at, barred: Number(barred)})
    .where('id', '=', id)
    .execute();
  await memberships.set({superiorId: null}).where('superiorId', '=', userId).execute();
  for (const area of areas) {
    await area.onDeparture?.(tx, {companyId, userId, at});
  }
}

/** Lifts the bar. The person still chooses whether to come back, with the invite code. */
export async function readmit(tx: Transaction, companyId: string, userId: string): Promise<void> {
  const stay = await tx.sql
    .updateTable('memberships')
    .set({barred: 0})
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  found(stay);
  await publish(tx, await adminIdsOf(tx, companyId), {type: 'member.changed'});
}
