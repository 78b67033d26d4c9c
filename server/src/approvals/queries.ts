import {sql, type SelectQueryBuilder} from 'kysely';
import {refuse} from '@workplace/core';
import {ATTENDANCE_TYPES, type ApprovalList, type ApprovalState} from '@workplace/core/approvals';
import type {MemberActor} from '../accounts/actor';
import {membershipsIn} from '../companies/queries';
import type {Reader} from '../db/database';
import {found} from '../db/records';
import type {Tables} from '../db/schema';
import type {ApprovalRow} from './tables';

export type Approvals = SelectQueryBuilder<Tables, 'approvals', object>;
type Viewer = Pick<MemberActor, 'companyId' | 'userId'>;

const STANDING: readonly ApprovalState[] = ['pending', 'approved'];

const approvalsIn = (reader: Reader, companyId: string): Approvals =>
  reader.sql.selectFrom('approvals').where('companyId', '=', companyId);

/** The state is written out, so that the index of pending requests can serve a prepared query. */
export const pendingIn = (reader: Reader, companyId: string): Approvals =>
  approvalsIn(reader, companyId).where('state', '=', sql.lit('pending'));

/** Those that count, or may come to count. */
export const standingIn = (reader: Reader, companyId: string): Approvals =>
  approvalsIn(reader, companyId).where('state', 'in', STANDING);

export const toApprove = (reader: Reader, {companyId, userId}: Viewer): Approvals =>
  pendingIn(reader, companyId).where('approverId', '=', userId);

/** The person's own pending requests whose approver has left. */
export const withoutApprover = (reader: Reader, {companyId, userId}: Viewer): Approvals =>
  pendingIn(reader, companyId)
    .where('applicantId', '=', userId)
    .where(({not, exists, ref}) =>
      not(
        exists(
          membershipsIn(reader, companyId).select('userId').where('userId', '=', ref('approverId')),
        ),
      ),
    );

export function listed(reader: Reader, actor: MemberActor, list: ApprovalList): Approvals {
  const {companyId, userId} = actor;
  switch (list) {
    case 'mine':
      return approvalsIn(reader, companyId).where('applicantId', '=', userId);
    case 'toApprove':
      return toApprove(reader, actor);
    case 'done':
      // With the company named outside the branches, SQLite would walk all of its requests.
      return reader.sql
        .selectFrom('approvals')
        .where('state', '!=', 'pending')
        .where(({or, and}) =>
          or([and({applicantId: userId, companyId}), and({approverId: userId, companyId})]),
        );
    case 'company':
      if (actor.role !== 'admin') {
        throw refuse.adminOnly();
      }
      return standingIn(reader, companyId).where('type', 'in', ATTENDANCE_TYPES);
  }
}

export const findApproval = (reader: Reader, id: string): Promise<ApprovalRow | undefined> =>
  reader.sql.selectFrom('approvals').selectAll().where('id', '=', id).executeTakeFirst();

/** A request is seen by its two parties and, while it bears on attendance, by admins. */
export async function visibleApproval(
  reader: Reader,
  actor: MemberActor,
  id: string,
): Promise<ApprovalRow> {
  const row = found(await findApproval(reader, id));
  const isParty = [row.applicantId, row.approverId].includes(actor.userId);
  const isOverseen =
    actor.role === 'admin' && ATTENDANCE_TYPES.includes(row.type) && STANDING.includes(row.state);
  return found(row.companyId === actor.companyId && (isParty || isOverseen) ? row : undefined);
}
