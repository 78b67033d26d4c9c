import {fill, refuse} from '@workplace/core';
import {customerRefusals, rightsOver, type Customer} from '@workplace/core/customers';
import type {Actor} from '../accounts/actor';
import type {Departure} from '../area';
import {adminIdsOf, requireMembers} from '../companies/queries';
import type {Transaction} from '../db/database';
import {publish} from '../events/publish';
import {lockCustomer} from './access';
import {refileShelf} from './filing';
import {userShelf} from './shelves';
import {announceCustomers, replaceCustomers, toCustomer} from './store';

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
  const after = await replaceCustomers(
    tx,
    before.map(one => ({before: one, after: {...one, ownerId}})),
  );
  await announceCustomers(tx, [...before, ...after]);
  await tellAssignee(tx, actor, after);
}

/** In a few statements, since someone who has imported the company's customers holds thousands. */
async function unassignAll(tx: Transaction, {userId, companyId}: Departure): Promise<void> {
  const held = tx.sql
    .selectFrom('customers')
    .select('id')
    .where('ownerId', '=', userId)
    .where('scope', '=', 'company');
  if (!(await held.limit(1).executeTakeFirst())) {
    return;
  }
  await tx.sql
    .deleteFrom('customerShelves')
    .where('customerId', 'in', held)
    .where('holder', '=', userShelf(userId))
    .execute();
  await refileShelf(tx, userShelf(userId));
  // Only the company's shelf is left, and admins are reminded of what nobody holds.
  await tx.sql
    .updateTable('customerShelves')
    .set(row => ({
      remindAt: row.case().when('status', '=', 'active').then(row.ref('nextFollowUpAt')).end(),
    }))
    .where('customerId', 'in', held)
    .where('nextFollowUpAt', 'is not', null)
    .execute();
  await tx.sql
    .updateTable('customers')
    .set(row => ({ownerId: null, version: row('version', '+', 1)}))
    .where('id', 'in', held)
    .execute();
  await publish(tx, [userId, ...(await adminIdsOf(tx, companyId))], {type: 'customer.changed'});
}

/** A leaver's company customers go to nobody, and co-managing ends in both directions. */
export async function releaseCustomers(tx: Transaction, departure: Departure): Promise<void> {
  const {userId} = departure;
  await unassignAll(tx, departure);
  const rows = await tx.sql
    .selectFrom('customerShelves')
    .innerJoin('customers', 'id', 'customerId')
    .selectAll('customers')
    .where('holder', '=', userShelf(userId))
    .where('managerIds', '!=', '[]')
    .execute();
  const shared = rows.map(toCustomer);
  const changes = shared.map(before => {
    const managerIds =
      before.ownerId === userId ? [] : before.managerIds.filter(id => id !== userId);
    return {before, after: {...before, managerIds}};
  });
  await replaceCustomers(tx, changes);
  await announceCustomers(tx, shared);
}
