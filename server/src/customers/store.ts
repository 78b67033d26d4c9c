import type {Cadence, Customer} from '@workplace/core/customers';
import {toIso, toIsoOrNull} from '@workplace/core/time';
import {adminIdsOf} from '../companies/queries';
import type {Transaction} from '../db/database';
import {publish} from '../events/publish';
import {peopleHolding, reshelve, withTerms} from './shelves';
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

const toRow = (customer: Customer, terms: string[]): CustomerRow => ({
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

export async function insertCustomer(tx: Transaction, customer: Customer): Promise<Customer> {
  const filed = withTerms(customer);
  await tx.sql.insertInto('customers').values(toRow(customer, filed.terms)).execute();
  await reshelve(tx, customer.id, undefined, filed);
  return customer;
}

/** `before` must have been read under the customer's lock. */
export async function replaceCustomer(
  tx: Transaction,
  before: Customer,
  changed: Customer,
): Promise<Customer> {
  const filed = withTerms({...changed, version: before.version + 1});
  const {id, ...row} = toRow(filed.customer, filed.terms);
  await tx.sql.updateTable('customers').set(row).where('id', '=', id).execute();
  await reshelve(tx, id, withTerms(before), filed);
  return filed.customer;
}

export async function deleteCustomer(tx: Transaction, customer: Customer): Promise<void> {
  await reshelve(tx, customer.id, withTerms(customer), undefined);
  await tx.sql.deleteFrom('customers').where('id', '=', customer.id).execute();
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
