// Keeps the search index in step with the customers. It narrows a search and never decides who sees what.
import {createHash} from 'node:crypto';
import type {Customer} from '@workplace/core/customers';
import type {Transaction} from '../db/database';
import {isAmong} from '../db/json';
import {prepared} from '../db/prepared';
import {addPostings, BLOCK, removePostings, type Posting, type PostingTable} from './postings';
import {holdersOf, type Move} from './shelves';

/**
 * The positions for one company's customers, or one person's own: over 14 million. Two that
 * happen to share a range take turns in it.
 */
const RANGE = BLOCK * 2 ** 13;

const rangeOf = (position: number): number => Math.floor(position / RANGE);

/** Customers share rows of the index, so one write at a time changes a range. Take no lock after it. */
const lockRange = (tx: Transaction, range: number): Promise<void> => tx.lock(`filing:${range}`);

const lastPosition = prepared((sql, args: {from: number; to: number}) =>
  sql
    .selectFrom('customers')
    .select('position')
    .where('position', '>=', args.from)
    .where('position', '<', args.to)
    .orderBy('position', 'desc')
    .limit(1),
);

/** For a new customer. Those after it are free too, until `tx` ends. */
export async function nextPosition(tx: Transaction, customer: Customer): Promise<number> {
  const hash = createHash('sha256').update(customer.companyId ?? customer.createdBy);
  // Range 0 holds the customers that are older than the index.
  const range = 1 + hash.digest().readUIntBE(0, 3);
  await lockRange(tx, range);
  const [last] = await lastPosition(tx, {from: range * RANGE, to: (range + 1) * RANGE});
  return last ? last.position + 1 : range * RANGE;
}

export const holdingKey = (holder: string, status: Customer['status']): string =>
  `${holder} ${status}`;

const holdingsOf = (customer: Customer | undefined): string[] =>
  customer ? holdersOf(customer).map(holder => holdingKey(holder, customer.status)) : [];

interface Refiling extends Move {
  /** The search terms of `after`, where they are not those of `before`. */
  terms?: string[];
}

interface Change {
  position: number;
  had: string[];
  has: string[];
}

const only = (position: number, keys: string[], others: string[]): Posting[] => {
  const shared = new Set(others);
  return keys.filter(key => !shared.has(key)).map(key => ({key, position}));
};

async function apply(tx: Transaction, table: PostingTable, changes: Change[]): Promise<void> {
  const lost = changes.flatMap(({position, had, has}) => only(position, had, has));
  const gained = changes.flatMap(({position, had, has}) => only(position, has, had));
  await removePostings(tx, table, lost);
  await addPostings(tx, table, gained);
}

/** Call it while the customers' rows hold the terms of `before`, or for new ones once they are stored. */
export async function refile(tx: Transaction, moves: readonly Refiling[]): Promise<void> {
  const byId = new Map(
    moves
      .filter(
        ({before, after, terms}) => terms || `${holdingsOf(before)}` !== `${holdingsOf(after)}`,
      )
      .map(move => [(move.before ?? move.after)?.id ?? '', move]),
  );
  if (byId.size === 0) {
    return;
  }
  const rows = await tx.sql
    .selectFrom('customers')
    .select(['id', 'position', 'searchText'])
    .where(isAmong(tx.dialect, 'id', 'text', JSON.stringify([...byId.keys()])))
    .orderBy('position')
    .execute();
  for (const range of new Set(rows.map(row => rangeOf(row.position)))) {
    await lockRange(tx, range);
  }
  const words: Change[] = [];
  const holdings: Change[] = [];
  for (const {id, position, searchText} of rows) {
    const {before, after, terms} = byId.get(id) ?? {};
    holdings.push({position, had: holdingsOf(before), has: holdingsOf(after)});
    if (terms || !after) {
      const had = before ? [...new Set(searchText.split(' '))].filter(Boolean) : [];
      words.push({position, had, has: terms ?? []});
    }
  }
  await apply(tx, 'customerWords', words);
  await apply(tx, 'customerHoldings', holdings);
}

/** Files anew what a shelf holds, after many of its rows were deleted. Nobody else may be changing it. */
export async function refileShelf(tx: Transaction, holder: string): Promise<void> {
  await tx.sql
    .deleteFrom('customerHoldings')
    .where('key', 'in', [holdingKey(holder, 'active'), holdingKey(holder, 'reserve')])
    .execute();
  const rows = await tx.sql
    .selectFrom('customerShelves as shelf')
    .innerJoin('customers', 'id', 'customerId')
    .select(['position', 'shelf.status'])
    .where('holder', '=', holder)
    .execute();
  await addPostings(
    tx,
    'customerHoldings',
    rows.map(({position, status}) => ({key: holdingKey(holder, status), position})),
  );
}
