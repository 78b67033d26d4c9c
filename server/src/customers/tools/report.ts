import {sql, type Expression, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import {COLD_AFTER_MS} from '@workplace/core/customers';
import type {CustomerReport, Figures} from '@workplace/core/customers/tools';
import {dateAt, datesIn, instantAt, weekRange, type DateRange} from '@workplace/core/time';
import {isMember, type Actor} from '../../accounts/actor';
import {peopleNamed} from '../../accounts/users';
import type {Reader} from '../../db/database';
import {groupBy} from '../../db/grouping';
import type {Tables} from '../../db/schema';
import {userShelf} from '../shelves';
import type {FollowUpRow} from '../tables';
import {instantsOf} from './span';

interface Week extends DateRange {
  zone: string;
}

type Holding = Pick<Figures, 'newCustomers' | 'active' | 'overdue' | 'cold'> & {
  ownerId: string | null;
};
type Contacts = Pick<FollowUpRow, 'authorId' | 'method'> &
  Pick<Figures, 'onTime' | 'late'> & {total: number};

const countWhere = (condition: Expression<unknown>): RawBuilder<number> =>
  sql<number>`count(*) filter (where ${condition})`;

/** Customers, counted by owner. */
function holdingsIn(reader: Reader, week: Week): SelectQueryBuilder<Tables, 'customers', Holding> {
  const now = Date.now();
  const [start, end] = instantsOf(week, week.zone);
  const today = instantAt(dateAt(now, week.zone), '00:00', week.zone);
  const active = sql`status = 'active'`;
  const quiet = sql`coalesce("lastContactAt", "createdAt") <= ${now - COLD_AFTER_MS}`;
  return reader.sql
    .selectFrom('customers')
    .select([
      'ownerId',
      countWhere(sql`"createdAt" >= ${start} and "createdAt" < ${end}`).as('newCustomers'),
      countWhere(active).as('active'),
      countWhere(sql`${active} and "nextFollowUpAt" < ${today}`).as('overdue'),
      countWhere(sql`${active} and "nextFollowUpAt" is null and ${quiet}`).as('cold'),
    ])
    .groupBy('ownerId');
}

/** The week's follow-ups, counted by author and method. */
function contactsIn(reader: Reader, week: Week): SelectQueryBuilder<Tables, 'followUps', Contacts> {
  const [start, end] = instantsOf(week, week.zone);
  // A contact is late if a day began between its due time and itself.
  const days = datesIn(week)
    .map(date => instantAt(date, '00:00', week.zone))
    .map(midnight => sql`("dueAt" < ${midnight} and at >= ${midnight})`);
  const late = sql`(${sql.join(days, sql` or `)})`;
  return reader.sql
    .selectFrom('followUps')
    .select([
      'authorId',
      'method',
      sql<number>`count(*)`.as('total'),
      countWhere(sql`"dueAt" is not null and not ${late}`).as('onTime'),
      countWhere(late).as('late'),
    ])
    .where('at', '>=', start)
    .where('at', '<', end)
    .groupBy(['authorId', 'method']);
}

const sum = <Figure extends string>(rows: Record<Figure, number>[], figure: Figure): number =>
  rows.reduce((total, row) => total + row[figure], 0);

function figuresOf(holdings: Holding[], contacts: Contacts[]): Figures {
  const followUps = {call: 0, visit: 0, message: 0, other: 0};
  contacts.forEach(({method, total}) => (followUps[method] += total));
  return {
    newCustomers: sum(holdings, 'newCustomers'),
    active: sum(holdings, 'active'),
    overdue: sum(holdings, 'overdue'),
    cold: sum(holdings, 'cold'),
    followUps,
    onTime: sum(contacts, 'onTime'),
    late: sum(contacts, 'late'),
  };
}

/** Customers count for whoever holds them now, and follow-ups for whoever made them. */
async function companyReport(
  reader: Reader,
  companyId: string,
  week: Week,
): Promise<CustomerReport['company']> {
  const holdings = await holdingsIn(reader, week).where('companyId', '=', companyId).execute();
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
      ...figuresOf(holdingsOf(id ?? ''), contactsOf(id ?? '')),
    }))
    .sort((a, b) =>
      a.member && b.member ? a.member.name.localeCompare(b.member.name) : a.member ? -1 : 1,
    );
  return {total: figuresOf(holdings, contacts), members};
}

/** It reads every customer that it counts, so give it `db.aside`. */
export async function customerReport(
  reader: Reader,
  actor: Actor,
  date: string,
): Promise<CustomerReport> {
  const week = {...weekRange(date), zone: actor.timeZone};
  const held = reader.sql
    .selectFrom('customerShelves')
    .select('customerId')
    .where('holder', '=', userShelf(actor.userId));
  return {
    own: figuresOf(
      await holdingsIn(reader, week).where('id', 'in', held).execute(),
      await contactsIn(reader, week).where('authorId', '=', actor.userId).execute(),
    ),
    company:
      isMember(actor) && actor.role === 'admin'
        ? await companyReport(reader, actor.companyId, week)
        : null,
  };
}
