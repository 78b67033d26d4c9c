import {Refusal, refuse} from '@workplace/core';
import {
  approvalRefusals,
  leaveClashes,
  mayApprove,
  toMinorUnits,
  type ApprovalInput,
  type ApprovalType,
} from '@workplace/core/approvals';
import type {Span, Timetable} from '@workplace/core/attendance';
import {monthOf, toIso} from '@workplace/core/time';
import type {MemberActor} from '../accounts/actor';
import {checkAbsence} from '../attendance/absences';
import {checkEntry} from '../attendance/enteredPunches';
import {holdPolicy} from '../attendance/policy';
import {findPunch} from '../attendance/punchStore';
import {holdMembers} from '../companies/membership';
import {membershipOf, requireMembers} from '../companies/queries';
import {countOf} from '../db/counting';
import type {Transaction} from '../db/database';
import {groupBy} from '../db/grouping';
import {createOnce} from '../db/records';
import {announce} from './announce';
import {findApproval, standingIn, type Approvals} from './queries';
import type {ApprovalRow} from './tables';
import {momentText} from './words';

type Parties = Pick<ApprovalRow, 'companyId' | 'applicantId' | 'approverId' | 'type'>;
type Placing = Pick<ApprovalRow, 'start' | 'end' | 'month' | 'timeZone'>;

export async function hasFitApprover(tx: Transaction, request: Parties): Promise<boolean> {
  const superiorId = (await membershipOf(tx, request.applicantId))?.superiorId ?? null;
  const approver = await membershipOf(tx, request.approverId);
  return !!approver && mayApprove(request.type, {id: request.applicantId, superiorId}, approver);
}

export async function checkApprover(tx: Transaction, request: Parties): Promise<void> {
  if (request.approverId === request.applicantId) {
    throw approvalRefusals.ownApprover();
  }
  await requireMembers(tx, request.companyId, [request.applicantId, request.approverId]);
  if (!(await hasFitApprover(tx, request))) {
    throw approvalRefusals.approverNotSenior();
  }
}

const ownStanding = (tx: Transaction, actor: MemberActor, type: ApprovalType): Approvals =>
  standingIn(tx, actor.companyId).where('applicantId', '=', actor.userId).where('type', '=', type);

async function refuseClash(
  tx: Transaction,
  actor: MemberActor,
  timetable: Timetable,
  wanted: Span,
): Promise<void> {
  const near = ownStanding(tx, actor, 'leave')
    .where('start', '<', wanted.end)
    .where('end', '>', wanted.start);
  const earlier = await near
    .select(['id', 'start', 'end', 'timeZone'])
    .$narrowType<Span>()
    .orderBy('start')
    .execute();
  const setAside = await tx.sql
    .selectFrom('adjustments')
    .select(['target', 'date'])
    .where('userId', '=', actor.userId)
    .where('target', 'in', near.select('id'))
    .where('kind', '=', 'setAsideLeave')
    .where('undoneAt', 'is', null)
    .execute();
  const setAsideOf = groupBy(setAside, row => row.target);
  for (const {id, timeZone, ...span} of earlier) {
    const freed = setAsideOf(id).map(row => row.date);
    if (leaveClashes(timetable, wanted, span, freed)) {
      throw approvalRefusals.leaveOverlaps({
        from: momentText(span.start, timeZone, actor.language),
        to: momentText(span.end, timeZone, actor.language),
      });
    }
  }
}

async function placeAbsence(
  tx: Transaction,
  actor: MemberActor,
  input: Extract<ApprovalInput, {startAt: string}>,
): Promise<Placing> {
  const span = {start: Date.parse(input.startAt), end: Date.parse(input.endAt)};
  const policy = await holdPolicy(tx, actor.companyId);
  checkAbsence(policy, actor.userId, span);
  const timetable = policy.rulebook.timetable(policy.assignmentsOf(actor.userId));
  if (input.type === 'leave') {
    await refuseClash(tx, actor, timetable, span);
  }
  return {...span, month: null, timeZone: timetable.at(span.start).timeZone};
}

/** Whatever attendance refuses about a correction is about its time. */
function atItsField(error: unknown): never {
  throw error instanceof Refusal
    ? new Refusal(error.status, error.code, error.text, 'fields.at')
    : error;
}

async function placeCorrection(
  tx: Transaction,
  actor: MemberActor,
  {fields}: Extract<ApprovalInput, {type: 'correction'}>,
): Promise<Placing> {
  const at = Date.parse(fields.at);
  const {workDate} = await checkEntry(tx, {...actor, kind: fields.kind, at}).catch(atItsField);
  const month = monthOf(workDate.date);
  const limit = workDate.version?.correctionCap ?? Infinity;
  const filed = ownStanding(tx, actor, 'correction').where('month', '=', month);
  if ((await countOf(filed)) >= limit) {
    throw approvalRefusals.correctionCap({limit, month});
  }
  // An out past the line still belongs to the date before, and so must hold up that date's month.
  const start = Math.min(at, Math.floor(workDate.end) - 1);
  return {start, end: start + 1, month, timeZone: workDate.timeZone};
}

async function place(tx: Transaction, actor: MemberActor, input: ApprovalInput): Promise<Placing> {
  if (input.type === 'correction') {
    return placeCorrection(tx, actor, input);
  }
  return 'startAt' in input
    ? placeAbsence(tx, actor, input)
    : {start: null, end: null, month: null, timeZone: actor.timeZone};
}

export async function fileRequest(
  tx: Transaction,
  actor: MemberActor,
  input: ApprovalInput,
): Promise<ApprovalRow> {
  const {companyId, userId: applicantId} = actor;
  const parties = {companyId, applicantId, approverId: input.approverId, type: input.type};
  await holdMembers(tx, companyId);
  return createOnce(tx, {
    id: input.id,
    find: id => findApproval(tx, id),
    isOwn: row => row.applicantId === applicantId && row.companyId === companyId,
    async create(id) {
      // An approved correction's punch takes the request's id.
      if (await findPunch(tx, id)) {
        throw refuse.idTaken();
      }
      await checkApprover(tx, parties);
      await tx.lock(`approvals:${applicantId}`);
      const fields =
        input.type === 'correction'
          ? {...input.fields, at: toIso(Date.parse(input.fields.at))}
          : input.fields;
      const row: ApprovalRow = {
        id,
        ...parties,
        ...(await place(tx, actor, input)),
        fields: JSON.stringify(fields),
        amountMinor: 'amount' in input && input.amount ? toMinorUnits(input.amount) : null,
        state: 'pending',
        comment: null,
        createdAt: Date.now(),
        decidedAt: null,
      };
      await tx.sql.insertInto('approvals').values(row).execute();
      await announce(tx, row, 'pending', applicantId);
      return row;
    },
  });
}
