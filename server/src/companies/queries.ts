import type {SelectQueryBuilder} from 'kysely';
import {companyRefusals, type Company, type Role} from '@workplace/core/companies';
import type {Reader} from '../db/database';
import type {Tables} from '../db/schema';
import type {MembershipRow} from './tables';

type Memberships = SelectQueryBuilder<Tables, 'memberships', object>;

const current = ({sql}: Reader): Memberships =>
  sql.selectFrom('memberships').where('leftAt', 'is', null);

const idsIn = async (query: Memberships): Promise<string[]> =>
  (await query.select('userId').execute()).map(row => row.userId);

/** The current memberships of a company, to select from. */
export const membershipsIn = (reader: Reader, companyId: string): Memberships =>
  current(reader).where('companyId', '=', companyId);

/** The stays of those who were removed and may not join again. A person has at most one. */
export const barredFrom = ({sql}: Reader, companyId: string): Memberships =>
  sql.selectFrom('memberships').where('companyId', '=', companyId).where('barred', '=', 1);

export const membershipOf = (reader: Reader, userId: string): Promise<MembershipRow | undefined> =>
  current(reader).selectAll().where('userId', '=', userId).executeTakeFirst();

export const memberIdsOf = (reader: Reader, companyId: string): Promise<string[]> =>
  idsIn(membershipsIn(reader, companyId));

export const adminIdsOf = (reader: Reader, companyId: string): Promise<string[]> =>
  idsIn(membershipsIn(reader, companyId).where('role', '=', 'admin'));

/** Those who name this user as their direct superior. */
export const reportsOf = (reader: Reader, userId: string): Promise<string[]> =>
  idsIn(current(reader).where('superiorId', '=', userId));

/** Those of these users who are current members. A record can name someone who has since left. */
export const membersAmong = async (
  reader: Reader,
  companyId: string,
  userIds: readonly string[],
): Promise<string[]> =>
  userIds.length > 0 ? idsIn(membershipsIn(reader, companyId).where('userId', 'in', userIds)) : [];

/** Refuses unless every one of these users is a current member. */
export async function requireMembers(
  reader: Reader,
  companyId: string | null,
  userIds: readonly string[],
): Promise<void> {
  const wanted = [...new Set(userIds)];
  const members = companyId ? await membersAmong(reader, companyId, wanted) : [];
  if (members.length < wanted.length) {
    throw companyRefusals.notAMember();
  }
}

export async function wasEverMember(
  {sql}: Reader,
  companyId: string,
  userId: string,
): Promise<boolean> {
  const stays = sql.selectFrom('memberships').where('companyId', '=', companyId);
  return (await idsIn(stays.where('userId', '=', userId))).length > 0;
}

export async function showCompany({sql}: Reader, id: string, role: Role): Promise<Company> {
  const row = await sql
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {...row, inviteCode: role === 'admin' ? row.inviteCode : null};
}
