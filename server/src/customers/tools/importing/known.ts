import type {Scope} from '@workplace/core/customers';
import type {Actor} from '../../../accounts/actor';
import type {Reader} from '../../../db/database';
import {adminShelves, userShelf} from '../../shelves';
import {identityOf, Register, type Identity} from './identity';

export interface Stored {
  customers: Register<true>;
  phoneKeys: Set<string | null>;
}

/** What the scope already holds, in Reserve too, under the names and phones of these candidates. */
export async function storedLike(
  {sql}: Reader,
  actor: Actor,
  scope: Scope,
  candidates: readonly Identity[],
): Promise<Stored> {
  const customers = new Register<true>();
  if (candidates.length === 0) {
    return {customers, phoneKeys: new Set()};
  }
  // The whole company is compared, also what a member may not see, as for any new customer.
  const holders =
    scope === 'company' ? adminShelves({...actor, role: 'admin'}) : [userShelf(actor.userId)];
  const names = candidates.map(({sortName}) => sortName);
  const phones = candidates.map(({phoneKey}) => phoneKey ?? '');
  const byName = await sql
    .selectFrom('customerShelves as shelf')
    .innerJoin('customers', 'id', 'customerId')
    .select(['name', 'org', 'email', 'phoneKey'])
    .where('holder', 'in', holders)
    .where('shelf.status', 'in', ['active', 'reserve'])
    .where('sortName', 'in', names)
    .where('scope', '=', scope)
    .execute();
  // A cross join keeps SQLite to this order of tables.
  const byPhone = await sql
    .selectFrom('customers')
    .crossJoin('customerShelves')
    .select('phoneKey')
    .whereRef('customerId', '=', 'id')
    .where('phoneKey', 'in', phones)
    .where('holder', 'in', holders)
    .where('scope', '=', scope)
    .execute();
  byName.forEach(row => customers.add(identityOf(row), true));
  return {customers, phoneKeys: new Set(byPhone.map(row => row.phoneKey))};
}
