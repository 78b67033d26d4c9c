import type {SelectQueryBuilder} from 'kysely';
import type {Page} from '@workplace/core';
import {reachOf, statisticsRefusals} from '@workplace/core/attendance';
import type {DateRange} from '@workplace/core/time';
import type {MemberActor} from '../../accounts/actor';
import {reportsOf} from '../../companies/queries';
import type {Reader} from '../../db/database';
import {paged} from '../../db/paging';
import type {Tables} from '../../db/schema';

/** Whose attendance is asked about: these people of a company, or all of it. */
export interface Team {
  companyId: string;
  userIds: readonly string[] | null;
}

export interface Colleague {
  id: string;
  name: string;
  email: string;
  avatarUrl: string | null;
}

export const wholeCompany = (companyId: string): Team => ({companyId, userIds: null});

/** The company for an admin, the direct reports for a superior. Anyone else is refused. */
export async function teamOf(reader: Reader, actor: MemberActor): Promise<Team> {
  const userIds = actor.role === 'admin' ? null : await reportsOf(reader, actor.userId);
  if (userIds?.length === 0) {
    throw statisticsRefusals.noTeam();
  }
  return {companyId: actor.companyId, userIds};
}

/** Everyone whose attendance the actor may see, their own included. */
export async function visibleTo(reader: Reader, actor: MemberActor): Promise<Team> {
  const {companyId, userId, role} = actor;
  return role === 'admin'
    ? wholeCompany(companyId)
    : {companyId, userIds: [userId, ...(await reportsOf(reader, userId))]};
}

/** A range, or 'now' for the current members. */
type When = DateRange | 'now';

/** A range takes in a few days to either side; the judge then tells who really belongs to it. */
function rosterQuery(
  {sql}: Reader,
  {companyId, userIds}: Team,
  when: When,
): SelectQueryBuilder<Tables, 'users', Colleague> {
  let stays = sql.selectFrom('memberships').select('userId').where('companyId', '=', companyId);
  if (userIds) {
    stays = stays.where('userId', 'in', userIds);
  }
  if (when === 'now') {
    stays = stays.where('leftAt', 'is', null);
  } else {
    const {start, end} = reachOf(when);
    stays = stays
      .where('joinedAt', '<', end)
      .where(row => row.or([row('leftAt', 'is', null), row('leftAt', '>', start)]));
  }
  return sql
    .selectFrom('users')
    .select(['id', 'name', 'email', 'avatarUrl'])
    .where('id', 'in', stays);
}

export const rosterOf = (reader: Reader, team: Team, when: When): Promise<Colleague[]> =>
  rosterQuery(reader, team, when).orderBy('name').orderBy('id').execute();

const ROSTER_PAGE_SIZE = 500;

export const rosterPage = (
  reader: Reader,
  team: Team,
  when: When,
  cursor: string | undefined,
): Promise<Page<Colleague>> =>
  paged(rosterQuery(reader, team, when), cursor, {
    by: ['name', 'id'],
    type: 'text',
    direction: 'asc',
    keyOf: person => [person.name, person.id],
    size: ROSTER_PAGE_SIZE,
  });

/** Follows a list whose pages are filtered after reading, until one holds something. */
export async function firstFilled<Item>(
  cursor: string | undefined,
  read: (from: string | undefined) => Promise<Page<Item>>,
): Promise<Page<Item>> {
  const page = await read(cursor);
  return page.items.length === 0 && page.nextCursor ? firstFilled(page.nextCursor, read) : page;
}
