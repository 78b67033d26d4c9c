import {
  fromMinorUnits,
  workingTimeIn,
  type Approval,
  type ApprovalDetail,
  type ApprovalFields,
} from '@workplace/core/approvals';
import type {Span} from '@workplace/core/attendance';
import {toIso, toIsoOrNull} from '@workplace/core/time';
import {peopleNamed} from '../accounts/users';
import {policyOf} from '../attendance/policy';
import {membershipsIn} from '../companies/queries';
import type {Reader} from '../db/database';
import type {ApprovalRow} from './tables';

export const fieldsOf = (row: ApprovalRow): ApprovalFields =>
  JSON.parse(row.fields) as ApprovalFields;

/** The time that leave or a trip asks for. */
export const absenceOf = ({type, start, end}: ApprovalRow): Span | null =>
  type === 'correction' || start === null || end === null ? null : {start, end};

/** Looks up the people of these requests once, and returns the function that shows each. */
export async function presenterFor(
  reader: Reader,
  companyId: string,
  rows: readonly ApprovalRow[],
): Promise<(row: ApprovalRow) => Approval> {
  const ids = [...new Set(rows.flatMap(row => [row.applicantId, row.approverId]))];
  const personOf = await peopleNamed(reader, ids);
  const members = ids.length
    ? await membershipsIn(reader, companyId).select('userId').where('userId', 'in', ids).execute()
    : [];
  const staying = new Set(members.map(member => member.userId));
  const party = (id: string): Approval['applicant'] => ({
    ...personOf(id),
    hasLeft: !staying.has(id),
  });
  return row => ({
    ...row,
    applicant: party(row.applicantId),
    approver: party(row.approverId),
    fields: fieldsOf(row),
    amount: row.amountMinor === null ? null : fromMinorUnits(row.amountMinor),
    startAt: toIsoOrNull(absenceOf(row)?.start ?? null),
    endAt: toIsoOrNull(absenceOf(row)?.end ?? null),
    createdAt: toIso(row.createdAt),
    decidedAt: toIsoOrNull(row.decidedAt),
  });
}

export async function showApproval(reader: Reader, row: ApprovalRow): Promise<ApprovalDetail> {
  const show = await presenterFor(reader, row.companyId, [row]);
  const {rulebook, assignmentsOf} = await policyOf(reader, row.companyId);
  const span = absenceOf(row);
  return {
    ...show(row),
    working: span && workingTimeIn(rulebook.timetable(assignmentsOf(row.applicantId)), span),
  };
}
