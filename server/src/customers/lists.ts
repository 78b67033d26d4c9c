import {sql, type Expression, type SqlBool} from 'kysely';
import type {Page, ParsedOf} from '@workplace/core';
import {
  COLD_AFTER_MS,
  searchOf,
  type Customer,
  type CustomerFilter,
  type CustomerList,
  type customersApi,
  type Search,
  type Viewer,
} from '@workplace/core/customers';
import type {Reader} from '../db/database';
import {mapPage, paged} from '../db/paging';
import {adminShelves, hashOf, shelvesOf, userShelf} from './shelves';
import {toCustomer} from './store';

type ListQuery = ParsedOf<typeof customersApi.list>['query'];
type Condition = Expression<SqlBool>;

/** How far the matches of each word are counted, to find the rarest. */
const PROBE = 300;

function holdersFor(viewer: Viewer, list: CustomerList): string[] {
  if (list === 'reserve') {
    return shelvesOf(viewer);
  }
  return list === 'company' && viewer.role === 'admin'
    ? adminShelves(viewer)
    : [userShelf(viewer.userId)];
}

function filterCondition(filter: CustomerFilter): Condition {
  const now = Date.now();
  return {
    due: sql<SqlBool>`shelf."nextFollowUpAt" <= ${now}`,
    unplanned: sql<SqlBool>`shelf."nextFollowUpAt" is null`,
    cold: sql<SqlBool>`shelf."nextFollowUpAt" is null and shelf."quietSince" <= ${now - COLD_AFTER_MS}`,
  }[filter];
}

/** What a customer and its row of `shelf` must satisfy to be in the list. */
function listed(viewer: Viewer, {list, filter}: ListQuery): Condition {
  const holders = holdersFor(viewer, list);
  const conditions = [
    sql`shelf.holder in (${sql.join(holders)})`,
    sql`shelf.status = ${list === 'reserve' ? 'reserve' : 'active'}`,
    list === 'company' && sql`customers.scope = 'company'`,
    // What an admin holds of the company's is on both of their shelves.
    holders.length > 1 && sql`(customers.scope = 'personal' or shelf.holder = ${holders[1]})`,
    filter && sql`shelf.status = 'active' and ${filterCondition(filter)}`,
  ];
  return sql<SqlBool>`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

const startingWith = (prefix: string, holders: string[]): Condition =>
  sql<SqlBool>`terms."holderHash" in (${sql.join(holders.map(hashOf))})
    and terms.term >= ${prefix} and terms.term < ${`${prefix}\u{10ffff}`}`;

/** The start of the terms to walk: the words together if anyone has them so, else the rarest word. */
async function bestPrefix(
  reader: Reader,
  holders: string[],
  {phrase, words}: Search,
): Promise<string> {
  const count = async (prefix: string, limit: number): Promise<number> => {
    const matches = reader.sql
      .selectFrom('customerTerms as terms')
      .select('shared')
      .where(startingWith(prefix, holders))
      .limit(limit);
    const {total} = await reader.sql
      .selectFrom(matches.as('matches'))
      .select(({fn}) => fn.countAll<number>().as('total'))
      .executeTakeFirstOrThrow();
    return total;
  };
  if (words.length === 1 || (await count(phrase, 1)) > 0) {
    return phrase;
  }
  const counts = await Promise.all(words.map(word => count(word, PROBE)));
  return words[counts.indexOf(Math.min(...counts))] ?? phrase;
}

/** In the order of the matching term, so that a common word costs one page and not one sort. */
async function searchCustomers(
  reader: Reader,
  viewer: Viewer,
  query: ListQuery,
  search: Search,
): Promise<Page<Customer>> {
  if (search.words.length === 0) {
    return {items: [], nextCursor: null};
  }
  const holders = holdersFor(viewer, query.list);
  const prefix = await bestPrefix(reader, holders, search);
  const hashes = holders.map(
    holder => sql`(shelf.holder = ${holder} and terms."holderHash" = ${hashOf(holder)})`,
  );
  // A cross join keeps SQLite to this order of tables.
  const matches = reader.sql
    .selectFrom('customerTerms as terms')
    .crossJoin('customerShelves as shelf')
    .crossJoin('customers')
    .selectAll('customers')
    .select('terms.term')
    .where(startingWith(prefix, holders))
    .where('terms.shared', '<', prefix.length)
    .whereRef('shelf.customerId', '=', 'terms.customerId')
    .whereRef('customers.id', '=', 'terms.customerId')
    .where(eb => eb.or(hashes.map(same => same.$castTo<SqlBool>())))
    .where(listed(viewer, query))
    // Folded words hold neither % nor _.
    .where(eb => eb.and(search.words.map(word => eb('searchText', 'like', `% ${word}%`))));
  const page = await paged(matches, query.cursor, {
    by: ['terms.term', 'terms.customerId'],
    type: 'text',
    direction: 'asc',
    keyOf: row => [row.term, row.id],
  });
  return mapPage(page, toCustomer);
}

export async function listCustomers(
  reader: Reader,
  viewer: Viewer,
  query: ListQuery,
): Promise<Page<Customer>> {
  if (query.q) {
    return searchCustomers(reader, viewer, query, searchOf(query.q));
  }
  const rows = reader.sql
    .selectFrom('customerShelves as shelf')
    .innerJoin('customers', 'customers.id', 'shelf.customerId')
    .selectAll('customers')
    .select('shelf.sortName')
    .where(listed(viewer, query));
  const page = await paged(rows, query.cursor, {
    by: ['shelf.sortName', 'shelf.customerId'],
    type: 'text',
    direction: 'asc',
    keyOf: row => [row.sortName, row.id],
  });
  return mapPage(page, toCustomer);
}
