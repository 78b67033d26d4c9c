import {
  customerSchema,
  searchTermsOf,
  type Cadence,
  type Customer,
} from '@workplace/core/customers';
import {toIso, toIsoOrNull} from '@workplace/core/time';
import {adminIdsOf} from '../companies/queries';
import {insertRows} from '../db/bulk';
import type {Transaction} from '../db/database';
import {preparedByShape} from '../db/prepared';
import {publish} from '../events/publish';
import {nextPosition, refile} from './filing';
import {peopleHolding, reshelve} from './shelves';
import type {CustomerRow} from './tables';

export const toCustomer = (row: CustomerRow): Customer => ({
  ...row,
  managerIds: JSON.parse(row.managerIds) as string[],
  tags: JSON.parse(row.tags) as string[],
  cadence: JSON.parse(row.cadence ?? 'null') as Cadence | null,
  nextFollowUpAt: toIsoOrNull(row.nextFollowUpAt),
  decidedAt: toIsoOrNull(row.decidedAt),
  lastContactAt: toIsoOrNull(row.lastContactAt),
  reservedAt: toIsoOrNull(row.reservedAt),
  createdAt: toIso(row.createdAt),
});

export const millisOrNull = (instant: string | null): number | null =>
  instant === null ? null : Date.parse(instant);

type Written = Omit<CustomerRow, 'position'>;

const toRow = (customer: Customer, terms: string[] = []): Written => ({
  ...customer,
  managerIds: JSON.stringify(customer.managerIds),
  tags: JSON.stringify(customer.tags),
  cadence: customer.cadence && JSON.stringify(customer.cadence),
  nextFollowUpAt: millisOrNull(customer.nextFollowUpAt),
  decidedAt: millisOrNull(customer.decidedAt),
  lastContactAt: millisOrNull(customer.lastContactAt),
  reservedAt: millisOrNull(customer.reservedAt),
  createdAt: Date.parse(customer.createdAt),
  searchText: terms.map(term => ` ${term}`).join(''),
});

export interface Arrival {
  after: Customer;
  terms: string[];
}

/** The arrivals are all one company's, or all one person's. */
export async function insertCustomers(
  tx: Transaction,
  arrivals: readonly Arrival[],
): Promise<void> {
  const first = arrivals[0] ? await nextPosition(tx, arrivals[0].after) : 0;
  await insertRows(
    tx,
    'customers',
    arrivals.map(({after, terms}, index) => ({...toRow(after, terms), position: first + index})),
  );
  await reshelve(tx, arrivals);
  await refile(tx, arrivals);
}

const spelling = ({name, org, tags, phone, phoneKey}: Customer): string =>
  JSON.stringify([name, org, tags, phone, phoneKey]);

const CHANGEABLE = customerSchema
  .keyof()
  .exclude(['id', 'scope', 'companyId', 'createdBy', 'createdAt']).options;

const update = preparedByShape((respelt: boolean, sql, row: Written) =>
  sql
    .updateTable('customers')
    .set(Object.fromEntries(CHANGEABLE.map(column => [column, row[column]])))
    .$if(respelt, query => query.set({searchText: row.searchText}))
    .where('id', '=', row.id),
);

/** Each `before` must have been read under its customer's lock. Returns the customers as stored. */
export async function replaceCustomers(
  tx: Transaction,
  changes: readonly {before: Customer; after: Customer}[],
): Promise<Customer[]> {
  const moves = changes.map(({before, after}) => ({
    before,
    after: {...after, version: before.version + 1},
    terms: spelling(before) === spelling(after) ? undefined : searchTermsOf(after),
  }));
  await refile(tx, moves);
  for (const {after, terms} of moves) {
    await update(Boolean(terms), tx, toRow(after, terms));
  }
  await reshelve(tx, moves);
  return moves.map(move => move.after);
}

export async function deleteCustomer(tx: Transaction, before: Customer): Promise<void> {
  await refile(tx, [{before}]);
  await reshelve(tx, [{before}]);
  await tx.sql.deleteFrom('customers').where('id', '=', before.id).execute();
}

/** Tells everyone who sees any of these. Pass the states before and after, to reach those who lose sight. */
export async function announceCustomers(
  tx: Transaction,
  states: readonly Customer[],
): Promise<void> {
  const companyId = states.find(customer => customer.companyId)?.companyId;
  const admins = companyId ? await adminIdsOf(tx, companyId) : [];
  await publish(tx, [...states.flatMap(peopleHolding), ...admins], {type: 'customer.changed'});
}
