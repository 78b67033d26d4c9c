import {fill, refuse} from '@workplace/core';
import {customerRefusals, rightsOver, type Customer} from '@workplace/core/customers';
import type {Actor} from '../accounts/actor';
import type {Departure} from '../area';
import {requireMembers} from '../companies/queries';
import type {Transaction} from '../db/database';
import {publish} from '../events/publish';
import {lockCustomer} from './access';
import {userShelf} from './shelves';
import {announceCustomers, replaceCustomer, toCustomer} from './store';

const GIVEN_ONE = {en: '{admin} assigned {name} to you', zh: '{admin} 将客户“{name}”分配给了你'};
const GIVEN_MANY = {
  en: '{admin} assigned {count} customers to you',
  zh: '{admin} 给你分配了 {count} 位客户',
};

/** `given` all have one owner. */
export async function tellAssignee(
  tx: Transaction,
  actor: Actor,
  given: Customer[],
): Promise<void> {
  const [first, second] = given;
  if (!first || first.ownerId === actor.userId) {
    return;
  }
  const values = {admin: actor.name, name: first.name, count: given.length};
  await publish(tx, [first.ownerId], {
    type: 'customer.changed',
    notice: {
      kind: 'followUp',
      text: fill(second ? GIVEN_MANY : GIVEN_ONE, values),
      link: second ? 'customers' : `customers/${first.id}`,
    },
  });
}

export async function assignCustomers(
  tx: Transaction,
  actor: Actor,
  ids: readonly string[],
  ownerId: string | null,
): Promise<void> {
  const before: Customer[] = [];
  const after: Customer[] = [];
  // In one order, so that two admins cannot wait for each other's locks.
  for (const id of [...new Set(ids)].sort()) {
    const customer = await lockCustomer(tx, actor, id);
    if (!rightsOver(customer, actor).assign) {
      throw customer.companyId ? refuse.adminOnly() : customerRefusals.notCompanyCustomer();
    }
    if (customer.ownerId !== ownerId) {
      before.push(customer);
    }
  }
  await requireMembers(tx, actor.companyId, ownerId ? [ownerId] : []);
  for (const customer of before) {
    after.push(await replaceCustomer(tx, customer, {...customer, ownerId}));
  }
  await announceCustomers(tx, [...before, ...after]);
  await tellAssignee(tx, actor, after);
}

/** A leaver's company customers go to nobody, and co-managing ends in both directions. */
export async function releaseCustomers(tx: Transaction, {userId}: Departure): Promise<void> {
  const rows = await tx.sql
    .selectFrom('customerShelves')
    .innerJoin('customers', 'id', 'customerId')
    .selectAll('customers')
    .where('holder', '=', userShelf(userId))
    .where(eb => eb('scope', '=', 'company').or('managerIds', '!=', '[]'))
    .execute();
  const shared = rows.map(toCustomer);
  for (const customer of shared) {
    const {scope, ownerId, managerIds} = customer;
    await replaceCustomer(tx, customer, {
      ...customer,
      ownerId: scope === 'company' ? null : ownerId,
      managerIds: ownerId === userId ? [] : managerIds.filter(id => id !== userId),
    });
  }
  await announceCustomers(tx, shared);
}
