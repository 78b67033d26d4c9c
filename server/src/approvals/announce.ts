import {ATTENDANCE_TYPES} from '@workplace/core/approvals';
import {peopleNamed} from '../accounts/users';
import {adminIdsOf, membersAmong} from '../companies/queries';
import type {Transaction} from '../db/database';
import {publish} from '../events/publish';
import type {ApprovalRow} from './tables';
import {wordsFor, type News} from './words';

/** Tells the other party, with a banner, what `byId` did, and refreshes whoever else may see it. */
export async function announce(
  tx: Transaction,
  row: ApprovalRow,
  news: News,
  byId: string,
): Promise<void> {
  const {id, type} = row;
  const toId = byId === row.applicantId ? row.approverId : row.applicantId;
  const {name} = (await peopleNamed(tx, [byId]))(byId);
  const admins = ATTENDANCE_TYPES.includes(type) ? await adminIdsOf(tx, row.companyId) : [];
  await publish(tx, await membersAmong(tx, row.companyId, [toId]), {
    type: 'approval.changed',
    id,
    notice: {kind: 'approval', text: wordsFor(news, type, name), link: `approvals/${id}`},
  });
  const others = [byId, ...admins].filter(other => other !== toId);
  await publish(tx, others, {type: 'approval.changed', id});
  // Pending requests decide whether a month can be closed.
  await publish(tx, admins, {type: 'attendance.changed'});
}
