import {refuse} from '@workplace/core';
import type {Transaction} from './database';

export interface Allowance {
  limit: number;
  perMs: number;
}

/**
 * Takes `amount` from a limit that holds across restarts and server processes, or refuses with 429.
 * It is spent only if the transaction commits, so count guesses in a write of their own.
 * Returns how much is used.
 */
export async function spend(
  tx: Transaction,
  name: string,
  {limit, perMs}: Allowance,
  amount = 1,
): Promise<number> {
  const now = Date.now();
  await tx.sql
    .deleteFrom('allowances')
    .where('name', '=', name)
    .where('resetsAt', '<=', now)
    .execute();
  const {used} = await tx.sql
    .insertInto('allowances')
    .values({name, used: amount, resetsAt: now + perMs})
    .onConflict(clash =>
      clash.column('name').doUpdateSet(row => ({used: row('allowances.used', '+', amount)})),
    )
    .returning('used')
    .executeTakeFirstOrThrow();
  if (used > limit) {
    throw refuse.tooOften();
  }
  return used;
}
