import {fold, sortNameOf, type Scope} from '@workplace/core/customers';
import type {Actor} from '../../../accounts/actor';
import type {Reader} from '../../../db/database';
import {adminShelves, userShelf} from '../../shelves';

interface Person {
  name: string;
  org: string | null;
  email?: string | null;
  phoneKey: string | null;
}

export interface Identity {
  sortName: string;
  phoneKey: string | null;
  /** Name and phone, and name, organisation and email, as they are compared. */
  byPhone: string;
  byDetails: string;
}

export function identityOf({name, org, email, phoneKey}: Person): Identity {
  const folded = fold(name) || name;
  return {
    sortName: sortNameOf(name),
    phoneKey,
    byPhone: `${phoneKey}|${folded}`,
    byDetails: `${folded}|${fold(org ?? '')}|${email ?? ''}`,
  };
}

/**
 * Finds a customer again. Two are the same if they share a name and a phone or, where either has no
 * phone, a name, an organisation and an email.
 */
export class Register<Value> {
  private readonly values = new Map<string, Value>();

  add(one: Identity, value: Value): void {
    this.values.set(`any|${one.byDetails}`, value);
    this.values.set(one.phoneKey ? one.byPhone : `none|${one.byDetails}`, value);
  }

  find(one: Identity): Value | undefined {
    return one.phoneKey
      ? (this.values.get(one.byPhone) ?? this.values.get(`none|${one.byDetails}`))
      : this.values.get(`any|${one.byDetails}`);
  }
}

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
