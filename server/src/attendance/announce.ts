import {memberIdsOf} from '../companies/queries';
import type {Transaction} from '../db/database';
import {publish} from '../events/publish';

/** For a change that can move anybody's days. */
export async function tellMembers(tx: Transaction, companyId: string): Promise<void> {
  await publish(tx, await memberIdsOf(tx, companyId), {type: 'attendance.changed'});
}
