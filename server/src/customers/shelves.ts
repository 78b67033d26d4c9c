import {isDeepStrictEqual} from 'node:util';
import {quietSince, sortNameOf, type Customer, type Viewer} from '@workplace/core/customers';
import {insertRows} from '../db/bulk';
import type {Transaction} from '../db/database';
import {prepared} from '../db/prepared';
import type {ShelfRow} from './tables';

export const userShelf = (userId: string): string => `u${userId}`;

/** The company's shelf, which only its admins read. */
export const adminShelves = ({role, companyId}: Viewer): string[] =>
  role === 'admin' ? [`c${companyId}`] : [];

export const shelvesOf = (viewer: Viewer): string[] => [
  userShelf(viewer.userId),
  ...adminShelves(viewer),
];

export const peopleHolding = ({ownerId, managerIds}: Customer): string[] =>
  ownerId ? [ownerId, ...managerIds] : managerIds;

export const holdersOf = (customer: Customer): string[] => [
  ...peopleHolding(customer).map(userShelf),
  ...(customer.companyId ? [`c${customer.companyId}`] : []),
];

function shelfRows(customer: Customer): ShelfRow[] {
  const {id, status, ownerId} = customer;
  const next = customer.nextFollowUpAt ? Date.parse(customer.nextFollowUpAt) : null;
  const sortName = sortNameOf(customer.name);
  return holdersOf(customer).map(holder => ({
    customerId: id,
    holder,
    status,
    sortName,
    nextFollowUpAt: next,
    remindAt: status === 'active' && (holder[0] === 'u' || !ownerId) ? next : null,
    quietSince: quietSince(customer),
  }));
}

/** A customer's state before and after a write. Either may be none. */
export interface Move {
  before?: Customer;
  after?: Customer;
}

const unshelve = prepared((sql, row: ShelfRow) =>
  sql
    .deleteFrom('customerShelves')
    .where('customerId', '=', row.customerId)
    .where('holder', '=', row.holder),
);

const without = (rows: ShelfRow[], others: ShelfRow[]): ShelfRow[] =>
  rows.filter(row => !others.some(other => isDeepStrictEqual(row, other)));

/** Replaces those of the customers' shelf rows that differ from one state to the other. */
export async function reshelve(tx: Transaction, moves: readonly Move[]): Promise<void> {
  const added: ShelfRow[] = [];
  for (const {before, after} of moves) {
    const [had, has] = [before ? shelfRows(before) : [], after ? shelfRows(after) : []];
    for (const row of without(had, has)) {
      await unshelve(tx, row);
    }
    added.push(...without(has, had));
  }
  await insertRows(tx, 'customerShelves', added);
}
