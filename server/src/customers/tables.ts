import type {Customer, Method} from '@workplace/core/customers';

type Instants = 'nextFollowUpAt' | 'decidedAt' | 'lastContactAt' | 'reservedAt';

/** Written only through `store.ts`, which keeps the shelves and the search index in step. */
export interface CustomerRow
  extends
    Omit<Customer, Instants | 'createdAt' | 'managerIds' | 'tags' | 'cadence'>,
    Record<Instants, number | null> {
  createdAt: number;
  /** JSON, as are `tags` and `cadence`. */
  managerIds: string;
  tags: string;
  cadence: string | null;
  /** Every search term, each after a space. */
  searchText: string;
  /** Its number in the search index, which never changes. */
  position: number;
}

/**
 * A customer as one holder lists it: its owner, each co-manager and, for admins, its company.
 * Every list and reminder is then one index range, however many customers others have.
 */
export interface ShelfRow {
  customerId: string;
  holder: string;
  status: Customer['status'];
  sortName: string;
  nextFollowUpAt: number | null;
  /** The next time, if this holder is reminded of it. */
  remindAt: number | null;
  quietSince: number;
}

/** The customers of one block that have a key: see `postings.ts`. */
export interface PostingRow {
  block: number;
  key: string;
  slots: string;
}

export interface FollowUpRow {
  id: string;
  customerId: string;
  authorId: string;
  at: number;
  method: Method;
  text: string;
  dueAt: number | null;
}

export interface CustomerTables {
  customers: CustomerRow;
  customerShelves: ShelfRow;
  /** By block and then search term. */
  customerWords: PostingRow;
  /** By holder and status, and then block. */
  customerHoldings: PostingRow;
  /** The ids of snoozes and new times that have been received. */
  customerActs: {customerId: string; id: string};
  followUps: FollowUpRow;
}
