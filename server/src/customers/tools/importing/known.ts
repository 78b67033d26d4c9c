import {fold, sortNameOf, type Scope} from '@workplace/core/customers';
import type {Actor} from '../../../accounts/actor';
import type {Reader} from '../../../db/database';
import {adminShelves, userShelf} from '../../shelves';
import type {Candidate} from './check';

interface Identity {
  name: string;
  org?: string | null;
  email?: string | null;
  phoneKey: string | null;
}

export const identityOf = ({fields, phoneKey}: Candidate): Identity => ({...fields, phoneKey});

const nameOf = ({name}: Identity): string => fold(name) || name;
const detailsOf = (one: Identity): string =>
  `${nameOf(one)}|${fold(one.org ?? '')}|${one.email ?? ''}`;

/**
 * Finds a customer again. Two are the same if they share a name and a phone or, where either has no
 * phone, a name, an organisation and an email.
 */
export class Register<Value> {
  private readonly values = new Map<string, Value>();

  add(one: Identity, value: Value): void {
    this.values.set(`any|${detailsOf(one)}`, value);
    this.values.set(
      one.phoneKey ? `${one.phoneKey}|${nameOf(one)}` : `none|${detailsOf(one)}`,
      value,
    );
  }

  find(one: Identity): Value | undefined {
    return one.phoneKey
      ? (this.values.get(`${one.phoneKey}|${nameOf(one)}`) ??
          this.values.get(`none|${detailsOf(one)}`))
      : this.values.get(`any|${detailsOf(one)}`);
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
  candidates: readonly Candidate[],
): Promise<Stored> {
  const customers = new Register<true>();
  if (candidates.length === 0) {
    return {customers, phoneKeys: new Set()};
  }
  // The whole company is compared, also what a member may not see, as for any new customer.
  const holders =
    scope === 'company' ? adminShelves({...actor, role: 'admin'}) : [userShelf(actor.userId)];
  const names = candidates.map(({fields}) => sortNameOf(fields.name));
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
  byName.forEach(row => customers.add(row, true));
  return {customers, phoneKeys: new Set(byPhone.map(row => row.phoneKey))};
}
