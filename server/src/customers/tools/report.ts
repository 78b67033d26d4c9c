import {setImmediate as letOthersRun} from 'node:timers/promises';
import {sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool} from 'kysely';
import {COLD_AFTER_MS} from '@workplace/core/customers';
import {isOnTime, type CustomerReport, type Figures} from '@workplace/core/customers/tools';
import {dateAt, instantAt, weekRange} from '@workplace/core/time';
import {isMember, type Actor, type MemberActor} from '../../accounts/actor';
import {peopleNamed} from '../../accounts/users';
import type {Reader} from '../../db/database';
import {groupBy} from '../../db/grouping';
import type {Tables} from '../../db/schema';
import {adminShelves, userShelf} from '../shelves';
import type {FollowUpRow} from '../tables';
import {instantsOf} from './span';

interface Week {
  start: number;
  end: number;
  zone: string;
}

type Holding = Pick<Figures, 'newCustomers' | 'active' | 'overdue' | 'cold'> & {
  ownerId: string | null;
};
type Contact = Pick<FollowUpRow, 'authorId' | 'method' | 'at' | 'dueAt'>;

const countWhere = (condition: Expression<unknown>): RawBuilder<number> =>
  sql<number>`count(*) filter (where ${condition})`;

/** The customers on a shelf, counted by owner. */
function holdingsOn(
  reader: Reader,
  holders: string[],
  {start, end, zone}: Week,
  idStart = '',
): Promise<Holding[]> {
  const now = Date.now();
  const today = instantAt(dateAt(now, zone), '00:00', zone);
  const active = sql<SqlBool>`shelf.status = 'active'`;
  const next = sql.ref('shelf.nextFollowUpAt');
  return reader.sql
    .selectFrom('customerShelves as shelf')
    .innerJoin('customers', 'id', 'customerId')
    .select([
      'ownerId',
      countWhere(sql`"createdAt" >= ${start} and "createdAt" < ${end}`).as('newCustomers'),
      countWhere(active).as('active'),
      countWhere(sql`${active} and ${next} < ${today}`).as('overdue'),
      countWhere(sql`${active} and ${next} is null and "quietSince" <= ${now - COLD_AFTER_MS}`).as(
        'cold',
      ),
    ])
    .where('holder', 'in', holders)
    .where('customerId', 'like', `${idStart}%`)
    .groupBy('ownerId')
    .execute();
}

const contactsIn = (
  reader: Reader,
  {start, end}: Week,
): SelectQueryBuilder<Tables, 'followUps', Contact> =>
  reader.sql
    .selectFrom('followUps')
    .select(['authorId', 'method', 'at', 'dueAt'])
    .where('at', '>=', start)
    .where('at', '<', end);

function figuresOf(holdings: Holding[], contacts: Contact[], zone: string): Figures {
  const sum = (figure: Exclude<keyof Holding, 'ownerId'>): number =>
    holdings.reduce((total, holding) => total + holding[figure], 0);
  const figures = {
    newCustomers: sum('newCustomers'),
    active: sum('active'),
    overdue: sum('overdue'),
    cold: sum('cold'),
    followUps: {call: 0, visit: 0, message: 0, other: 0},
    onTime: 0,
    late: 0,
  };
  for (const {method, at, dueAt} of contacts) {
    figures.followUps[method]++;
    if (dueAt !== null) {
      figures[isOnTime(at, dueAt, zone) ? 'onTime' : 'late']++;
    }
  }
  return figures;
}

/** Customers count for whoever holds them now, and follow-ups for whoever made them. */
async function companyReport(
  reader: Reader,
  admin: MemberActor,
  week: Week,
): Promise<CustomerReport['company']> {
  const {companyId} = admin;
  const holdings: Holding[] = [];
  // A sixteenth at a time, so that a large company's count does not hold up punches.
  for (const digit of '0123456789abcdef') {
    await letOthersRun();
    holdings.push(...(await holdingsOn(reader, adminShelves(admin), week, digit)));
  }
  const everMembers = reader.sql
    .selectFrom('memberships')
    .select('userId')
    .where('companyId', '=', companyId);
  const contacts = await contactsIn(reader, week)
    .where('authorId', 'in', everMembers)
    .where(({exists, selectFrom}) =>
      exists(
        selectFrom('customers')
          .select('id')
          .whereRef('customers.id', '=', 'followUps.customerId')
          .where('companyId', '=', companyId),
      ),
    )
    .execute();
  const ids = [
    ...new Set([...holdings.map(row => row.ownerId), ...contacts.map(row => row.authorId)]),
  ];
  const person = await peopleNamed(reader, ids);
  const holdingsOf = groupBy(holdings, row => row.ownerId ?? '');
  const contactsOf = groupBy(contacts, row => row.authorId);
  const members = ids
    .map(id => ({
      member: id ? person(id) : null,
      ...figuresOf(holdingsOf(id ?? ''), contactsOf(id ?? ''), week.zone),
    }))
    .sort((a, b) =>
      a.member && b.member ? a.member.name.localeCompare(b.member.name) : a.member ? -1 : 1,
    );
  return {total: figuresOf(holdings, contacts, week.zone), members};
}

export async function customerReport(
  reader: Reader,
  actor: Actor,
  date: string,
): Promise<CustomerReport> {
  const zone = actor.timeZone;
  const [start, end] = instantsOf(weekRange(date), zone);
  const week = {start, end, zone};
  return {
    own: figuresOf(
      await holdingsOn(reader, [userShelf(actor.userId)], week),
      await contactsIn(reader, week).where('authorId', '=', actor.userId).execute(),
      zone,
    ),
    company:
      isMember(actor) && actor.role === 'admin' ? await companyReport(reader, actor, week) : null,
  };
}
