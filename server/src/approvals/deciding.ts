import {approvalRefusals, type ApprovalEnding} from '@workplace/core/approvals';
import type {MemberActor} from '../accounts/actor';
import type {Departure} from '../area';
import {grantAbsence} from '../attendance/absences';
import {enterPunch} from '../attendance/enteredPunches';
import {holdMembers} from '../companies/membership';
import {membersAmong, requireMembers} from '../companies/queries';
import type {Transaction} from '../db/database';
import {publish} from '../events/publish';
import {announce} from './announce';
import {checkApprover, hasFitApprover} from './filing';
import {pendingIn, toApprove, visibleApproval} from './queries';
import {absenceOf, fieldsOf} from './show';
import type {ApprovalRow} from './tables';

const ENDINGS = {
  approve: {by: 'approverId', state: 'approved'},
  reject: {by: 'approverId', state: 'rejected'},
  withdraw: {by: 'applicantId', state: 'withdrawn'},
} as const;

/** A pending request in which the actor has this part. Nobody else changes it before `tx` ends. */
async function lockPending(
  tx: Transaction,
  actor: MemberActor,
  id: string,
  part: 'applicantId' | 'approverId',
): Promise<ApprovalRow> {
  await holdMembers(tx, actor.companyId);
  await tx.lock(id);
  const row = await visibleApproval(tx, actor, id);
  if (row[part] !== actor.userId) {
    throw part === 'approverId'
      ? approvalRefusals.approverOnly()
      : approvalRefusals.applicantOnly();
  }
  if (row.state !== 'pending') {
    throw approvalRefusals.notPending();
  }
  await requireMembers(tx, actor.companyId, [actor.userId]);
  return row;
}

const save = (tx: Transaction, id: string, change: Partial<ApprovalRow>): Promise<ApprovalRow> =>
  tx.sql
    .updateTable('approvals')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

async function feedAttendance(tx: Transaction, row: ApprovalRow): Promise<void> {
  const {id, companyId, applicantId: userId, approverId, type} = row;
  const {leaveType = null, kind, at, reason} = fieldsOf(row);
  const span = absenceOf(row);
  if (span && (type === 'leave' || type === 'trip')) {
    await grantAbsence(tx, {id, companyId, userId, approverId, type, leaveType, ...span});
  } else if (kind && at && reason) {
    if (!(await hasFitApprover(tx, row))) {
      throw approvalRefusals.noLongerSenior();
    }
    const entry = {id, companyId, userId, kind, at: Date.parse(at), reason};
    await enterPunch(tx, {...entry, flag: 'correction', enteredBy: approverId});
  }
}

export async function endRequest(
  tx: Transaction,
  actor: MemberActor,
  id: string,
  ending: ApprovalEnding,
  comment: string | null,
): Promise<ApprovalRow> {
  const {by, state} = ENDINGS[ending];
  const pending = await lockPending(tx, actor, id, by);
  if (state === 'approved') {
    await feedAttendance(tx, pending);
  }
  const row = await save(tx, id, {state, comment, decidedAt: Date.now()});
  await announce(tx, row, state, actor.userId);
  return row;
}

export async function redirectRequest(
  tx: Transaction,
  actor: MemberActor,
  id: string,
  approverId: string,
): Promise<ApprovalRow> {
  const pending = await lockPending(tx, actor, id, 'applicantId');
  await checkApprover(tx, {...pending, approverId});
  if (approverId === pending.approverId) {
    return pending;
  }
  const row = await save(tx, id, {approverId});
  const relieved = await membersAmong(tx, actor.companyId, [pending.approverId]);
  await publish(tx, relieved, {type: 'approval.changed', id});
  await announce(tx, row, 'pending', actor.userId);
  return row;
}

/** A leaver's own requests are withdrawn. Those sent to them wait for a new approver. */
export async function settleDeparture(tx: Transaction, departure: Departure): Promise<void> {
  const {companyId, userId, at} = departure;
  const own = pendingIn(tx, companyId).selectAll().where('applicantId', '=', userId);
  for (const {id} of await own.execute()) {
    const row = await save(tx, id, {state: 'withdrawn', decidedAt: at});
    await announce(tx, row, 'applicantLeft', userId);
  }
  for (const row of await toApprove(tx, departure).selectAll().execute()) {
    await announce(tx, row, 'approverLeft', userId);
  }
}
