// Read marks, and the stored count of those that belong to current members.
import type {MemberActor} from '../accounts/actor';
import type {Arrival} from '../area';
import {adminIdsOf, requireMembers} from '../companies/queries';
import type {Transaction} from '../db/database';
import {found} from '../db/records';
import {publish} from '../events/publish';
import {findAnnouncement, readBy} from './queries';

/** Nobody else adds, clears or recounts the company's marks before `tx` ends. */
export const holdMarks = (tx: Transaction, companyId: string, mode?: 'shared'): Promise<void> =>
  tx.lock(`announcements:${companyId}`, mode);

export async function markRead(tx: Transaction, actor: MemberActor, id: string): Promise<void> {
  const {userId, companyId} = actor;
  await holdMarks(tx, companyId, 'shared');
  if (found(await findAnnouncement(tx, actor, id)).authorId === userId) {
    return;
  }
  // They may have been removed while this waited.
  await requireMembers(tx, companyId, [userId]);
  const first = await tx.sql
    .insertInto('announcementReads')
    .values({announcementId: id, userId, readAt: Date.now()})
    .onConflict(clash => clash.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (first) {
    await tx.sql
      .updateTable('announcements')
      .set(row => ({readCount: row('readCount', '+', 1)}))
      .where('id', '=', id)
      .execute();
    const watchers = [userId, ...(await adminIdsOf(tx, companyId))];
    await publish(tx, watchers, {type: 'announcement.changed', id});
  }
}

export async function clearMarks({sql}: Transaction, id: string): Promise<void> {
  await sql.deleteFrom('announcementReads').where('announcementId', '=', id).execute();
  await sql.updateTable('announcements').set({readCount: 0}).where('id', '=', id).execute();
}

/** A person's marks stop counting when they leave, and count again if they return. */
export async function recount(
  tx: Transaction,
  {companyId, userId}: Arrival,
  by: 1 | -1,
): Promise<void> {
  await holdMarks(tx, companyId);
  await tx.sql
    .updateTable('announcements')
    .set(row => ({readCount: row('readCount', '+', by)}))
    .where('companyId', '=', companyId)
    .where(readBy(userId))
    .execute();
}
