import {createHash} from 'node:crypto';
import {LRUCache} from 'lru-cache';
import {
  quietSince,
  searchTermsOf,
  sortNameOf,
  type Customer,
  type Viewer,
} from '@workplace/core/customers';
import {insertRows} from '../db/bulk';
import type {Transaction} from '../db/database';
import {prepared, preparedByShape} from '../db/prepared';
import type {ShelfRow, TermRow} from './tables';

export const userShelf = (userId: string): string => `u${userId}`;

/** The company's shelf, which only its admins read. */
export const adminShelves = ({role, companyId}: Viewer): string[] =>
  role === 'admin' ? [`c${companyId}`] : [];

export const shelvesOf = (viewer: Viewer): string[] => [
  userShelf(viewer.userId),
  ...adminShelves(viewer),
];

const hashes = new LRUCache<string, number>({
  max: 100,
  memoMethod: holder => createHash('sha256').update(holder).digest().readUIntBE(0, 6),
});

export const hashOf = (holder: string): number => hashes.memo(holder);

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

function sharedStart(term: string, previous = ''): number {
  let length = 0;
  while (length < term.length && term[length] === previous[length]) {
    length++;
  }
  return length;
}

const termRows = (holderHash: number, customerId: string, terms: string[]): TermRow[] =>
  terms.map((term, index) => ({
    holderHash,
    term,
    customerId,
    shared: sharedStart(term, terms[index - 1]),
  }));

/** A customer's state before and after a write. Either may be none. */
export interface Move {
  before?: Customer;
  after?: Customer;
  /** The search terms of `after`, where they are not those of `before`. */
  terms?: string[];
}

const unshelve = prepared((sql, args: {id: string}) =>
  sql.deleteFrom('customerShelves').where('customerId', '=', args.id),
);

const unfile = preparedByShape(
  (count: number, sql, args: {hash: number; id: string} & Record<number, string>) =>
    sql
      .deleteFrom('customerTerms')
      .where('holderHash', '=', args.hash)
      .where(
        'term',
        'in',
        Array.from({length: count}, (_, index) => args[index] ?? ''),
      )
      .where('customerId', '=', args.id),
);

/** Moves customers' shelf rows and search terms from one state to another. */
export async function reshelve(tx: Transaction, moves: readonly Move[]): Promise<void> {
  const filed: TermRow[] = [];
  for (const {before, after, terms} of moves) {
    const [had, has] = [holdersOf(before), holdersOf(after)];
    const changed = (holders: string[], others: string[]): number[] =>
      holders.filter(holder => terms || !others.includes(holder)).map(hashOf);
    const [left, joined] = [changed(had, has), changed(has, had)];
    const old = before && left.length + joined.length > 0 ? searchTermsOf(before) : [];
    if (before) {
      await unshelve(tx, before);
      for (const hash of old.length > 0 ? left : []) {
        await unfile(old.length, tx, {...old, hash, id: before.id});
      }
    }
    if (after) {
      filed.push(...joined.flatMap(hash => termRows(hash, after.id, terms ?? old)));
    }
  }
  await insertRows(
    tx,
    'customerShelves',
    moves.flatMap(({after}) => (after ? shelfRows(after) : [])),
  );
  await insertRows(tx, 'customerTerms', filed);
}
