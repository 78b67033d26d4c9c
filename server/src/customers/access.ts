import type {SelectQueryBuilder} from 'kysely';
import {rightsOver, type Customer, type Viewer} from '@workplace/core/customers';
import type {Actor} from '../accounts/actor';
import {holdMembers} from '../companies/membership';
import {membershipOf} from '../companies/queries';
import type {Database, Reader, Transaction} from '../db/database';
import {prepared} from '../db/prepared';
import {found} from '../db/records';
import type {Tables} from '../db/schema';
import {shelvesOf} from './shelves';
import {announceCustomers, replaceCustomers, toCustomer} from './store';

/** The customers that a viewer may see, reserved ones too, to select from. */
export const visibleCustomers = (
  {sql}: Reader,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'customers', object> =>
  sql
    .selectFrom('customers')
    .where(({exists, selectFrom}) =>
      exists(
        selectFrom('customerShelves')
          .select('holder')
          .whereRef('customerId', '=', 'customers.id')
          .where('holder', 'in', shelvesOf(viewer)),
      ),
    );

const customerById = prepared((sql, args: {id: string}) =>
  sql.selectFrom('customers').selectAll().where('id', '=', args.id),
);

export const findCustomer = async (reader: Reader, id: string): Promise<Customer | undefined> =>
  (await customerById(reader, {id})).map(toCustomer)[0];

export async function readCustomer(reader: Reader, viewer: Viewer, id: string): Promise<Customer> {
  const customer = await findCustomer(reader, id);
  return found(customer && rightsOver(customer, viewer).see ? customer : undefined);
}

/**
 * A write to customers. Nobody leaves the company while it runs, and `work` gets the actor as they
 * are by then, so a customer cannot be left with someone who has just gone.
 */
export function writeAs<Result>(
  db: Database,
  actor: Actor,
  work: (tx: Transaction, actor: Actor) => Promise<Result>,
): Promise<Result> {
  return db.write(async tx => {
    if (!actor.companyId) {
      return work(tx, actor);
    }
    await holdMembers(tx, actor.companyId);
    const membership = await membershipOf(tx, actor.userId);
    const stays = membership?.companyId === actor.companyId;
    return work(
      tx,
      stays ? {...actor, role: membership.role} : {...actor, companyId: null, role: null},
    );
  });
}

export async function lockCustomer(tx: Transaction, actor: Actor, id: string): Promise<Customer> {
  await tx.lock(`customer:${id}`);
  return readCustomer(tx, actor, id);
}

export type Change = (customer: Customer) => Customer | Promise<Customer>;

/** Stores and announces what `change` makes of a customer that the actor may see. */
export async function changeCustomer(
  tx: Transaction,
  actor: Actor,
  id: string,
  change: Change,
): Promise<Customer> {
  const before = await lockCustomer(tx, actor, id);
  const after = await change(before);
  if (after === before) {
    return before;
  }
  await announceCustomers(tx, [before, after]);
  return found((await replaceCustomers(tx, [{before, after}]))[0]);
}
