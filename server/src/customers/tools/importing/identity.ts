import {fold, sortNameOf} from '@workplace/core/customers';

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
