import {isSampleEmail, sampleRefusals} from '@workplace/core/sample';
import type {Reader} from '../db/database';

/** Sample people come in only by `sampleApi.enter`, never by a code. */
export function refuseSampleEmail(email: string): void {
  if (isSampleEmail(email)) {
    throw sampleRefusals.sampleEmail();
  }
}

/** A company is a sample if a sample person made it. It takes only people of its own kind. */
export async function keepApart({sql}: Reader, email: string, founderId: string): Promise<void> {
  const founder = await sql
    .selectFrom('users')
    .select('email')
    .where('id', '=', founderId)
    .executeTakeFirstOrThrow();
  if (isSampleEmail(founder.email) !== isSampleEmail(email)) {
    throw sampleRefusals.sampleApart();
  }
}
