import {createHash} from 'node:crypto';
import {
  quietSince,
  searchTermsOf,
  sortNameOf,
  type Customer,
  type Viewer,
} from '@workplace/core/customers';
import type {Transaction} from '../db/database';
import type {ShelfRow} from './tables';

export const userShelf = (userId: string): string => `u${userId}`;

/** The company's shelf, which only its admins read. */
export const adminShelves = ({role, companyId}: Viewer): string[] =>
  role === 'admin' ? [`c${companyId}`] : [];

export const shelvesOf = (viewer: Viewer): string[] => [
  userShelf(viewer.userId),
  ...adminShelves(viewer),
];

export const hashOf = (holder: string): number =>
  createHash('sha256').update(holder).digest().readUIntBE(0, 6);

export const peopleHolding = ({ownerId, managerIds}: Customer): string[] =>
  ownerId ? [ownerId, ...managerIds] : managerIds;

const holdersOf = (customer: Customer | undefined): string[] =>
  customer
    ? [
        ...peopleHolding(customer).map(userShelf),
        ...(customer.companyId ? [`c${customer.companyId}`] : []),
      ]
    : [];

function shelfRows(customer: Customer): ShelfRow[] {
  const {id, status, ownerId} = customer;
  const next = customer.nextFollowUpAt ? Date.parse(customer.nextFollowUpAt) : null;
  return holdersOf(customer).map(holder => ({
    customerId: id,
    holder,
    status,
    sortName: sortNameOf(customer.name),
    nextFollowUpAt: next,
    remindAt: status === 'active' && (holder[0] === 'u' || !ownerId) ? next : null,
    quietSince: quietSince(customer),
  }));
}

function sharedStart(term: string, previous = ''): number {
  let length = 0;
  while (length < term.length && term[length] === previous[length]) {
    length++;
  }
  return length;
}

interface Filed {
  customer: Customer;
  terms: string[];
}

export const withTerms = (customer: Customer): Filed => ({
  customer,
  terms: searchTermsOf(customer),
});

/** Moves a customer's shelf rows and search terms from one state to another. Either may be none. */
export async function reshelve(
  {sql}: Transaction,
  customerId: string,
  before: Filed | undefined,
  after: Filed | undefined,
): Promise<void> {
  const [had, has] = [holdersOf(before?.customer), holdersOf(after?.customer)];
  const sameTerms = String(before?.terms) === String(after?.terms);
  const changed = (holders: string[], others: string[]): number[] =>
    holders.filter(holder => !sameTerms || !others.includes(holder)).map(hashOf);
  if (before) {
    await sql.deleteFrom('customerShelves').where('customerId', '=', customerId).execute();
    for (const holderHash of before.terms.length > 0 ? changed(had, has) : []) {
      await sql
        .deleteFrom('customerTerms')
        .where('holderHash', '=', holderHash)
        .where('term', 'in', before.terms)
        .where('customerId', '=', customerId)
        .execute();
    }
  }
  if (after) {
    const {customer, terms} = after;
    await sql.insertInto('customerShelves').values(shelfRows(customer)).execute();
    for (const holderHash of terms.length > 0 ? changed(has, had) : []) {
      const rows = terms.map((term, index) => ({
        holderHash,
        term,
        customerId,
        shared: sharedStart(term, terms[index - 1]),
      }));
      await sql.insertInto('customerTerms').values(rows).execute();
    }
  }
}
