import type {Customer, Method} from '@workplace/core/customers';

type Instants = 'nextFollowUpAt' | 'decidedAt' | 'lastContactAt' | 'reservedAt';

/** Written only through `store.ts`, which keeps the shelves and search terms in step. */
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

export interface TermRow {
  /** Short, since this is the largest table. It narrows a search and never decides who sees what. */
  holderHash: number;
  term: string;
  customerId: string;
  /**
   * How long a start it shares with the customer's term before it. Of the terms that start with a
   * prefix, only the first shares less than the prefix, so a search meets each customer once.
   */
  shared: number;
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
  customerTerms: TermRow;
  /** The ids of snoozes and new times that have been received. */
  customerActs: {customerId: string; id: string};
  followUps: FollowUpRow;
}
