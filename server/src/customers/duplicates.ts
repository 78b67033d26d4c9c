import type {Refusal} from '@workplace/core';
import {possibleDuplicate, type Scope} from '@workplace/core/customers';
import type {Actor} from '../accounts/actor';
import {peopleNamed} from '../accounts/users';
import type {Reader, Transaction} from '../db/database';
import {visibleCustomers} from './access';

/** The warning that this number earns in this scope, if any. It names only what the actor may see. */
export async function duplicateWarning(
  reader: Reader,
  actor: Actor,
  scope: Scope,
  phoneKey: string | null,
): Promise<Refusal | undefined> {
  if (!phoneKey) {
    return undefined;
  }
  const seen = await visibleCustomers(reader, actor)
    .select(['name', 'status'])
    .where('phoneKey', '=', phoneKey)
    .where('scope', '=', scope)
    .limit(1)
    .executeTakeFirst();
  if (seen || scope === 'personal') {
    return seen && possibleDuplicate(seen.status, seen.name);
  }
  const hidden = await reader.sql
    .selectFrom('customers')
    .select('ownerId')
    .where('phoneKey', '=', phoneKey)
    .where('companyId', '=', actor.companyId)
    .limit(1)
    .executeTakeFirst();
  if (!hidden?.ownerId) {
    return hidden && possibleDuplicate('unassigned');
  }
  const person = await peopleNamed(reader, [hidden.ownerId]);
  return possibleDuplicate('held', person(hidden.ownerId).name);
}

export const lockPhones = (tx: Transaction, actor: Actor, scope: Scope): Promise<void> =>
  tx.lock(`phones:${scope === 'company' ? actor.companyId : actor.userId}`);

/** Of two people who claim one number at the same moment, the second is warned. */
export async function refuseDuplicate(
  tx: Transaction,
  actor: Actor,
  scope: Scope,
  phoneKey: string | null,
): Promise<void> {
  await lockPhones(tx, actor, scope);
  const warning = await duplicateWarning(tx, actor, scope, phoneKey);
  if (warning) {
    throw warning;
  }
}
