import {randomUUID} from 'node:crypto';
import {reachOf, statisticsRefusals, type MonthStatus} from '@workplace/core/attendance';
import {addDays, instantAt, monthRange, toIso, type DateRange} from '@workplace/core/time';
import type {MemberActor} from '../../accounts/actor';
import {peopleNamed} from '../../accounts/users';
import {pendingAttendanceRequests, type PendingRequest} from '../../approvals/pending';
import type {Context} from '../../area';
import type {Reader, Transaction} from '../../db/database';
import {tellMembers} from '../announce';
import {loadFacts} from '../facts';
import {policyOf, revisePolicy, type Policy} from '../policy';
import {spanOf, timetablesIn, type Extent} from '../rules/assigned';
import {judgeAll} from './batches';
import {rosterOf, wholeCompany} from './roster';
import {summariesOf} from './summaries';

/** The month's last work date across all timetables. Whoever joins next follows the default one. */
async function lastDateOf(reader: Reader, policy: Policy, {to}: DateRange): Promise<Extent> {
  const range = {from: to, to};
  return spanOf(await timetablesIn(reader, policy, range), range);
}

async function isOver(
  reader: Reader,
  policy: Policy,
  {to}: DateRange,
  last: Extent,
): Promise<boolean> {
  if (Date.now() < last.end) {
    return false;
  }
  if (Date.now() > last.lastOut) {
    return true;
  }
  const range = {from: to, to};
  const people = await rosterOf(reader, wholeCompany(policy.companyId), range);
  for await (const {days} of judgeAll({reader, policy, people, range, load: loadFacts})) {
    if (days.some(day => !day.over)) {
      return false;
    }
  }
  return true;
}

async function undecidedIn(
  reader: Reader,
  {companyId, rulebook, assignmentsOf}: Policy,
  range: DateRange,
): Promise<PendingRequest[]> {
  const nearby = await pendingAttendanceRequests(reader, companyId, reachOf(range));
  return nearby.filter(({type, applicantId, start, end}) => {
    const timetable = rulebook.timetable(assignmentsOf(applicantId));
    const last = timetable.on(range.to);
    // Leave from midnight on the 1st starts before the line, but is none of this month's business.
    const midnight = instantAt(addDays(range.to, 1), '00:00', last.timeZone);
    const until = type === 'correction' ? last.end : Math.max(midnight, last.shift?.end ?? 0);
    return start < until && end > timetable.on(range.from).start;
  });
}

async function blemishesIn(
  context: Context,
  policy: Policy,
  range: DateRange,
): Promise<Pick<MonthStatus, 'missingCount' | 'absentDays' | 'heldPunches'>> {
  const people = await rosterOf(context.db, wholeCompany(policy.companyId), range);
  const found = {missingCount: 0, absentDays: 0, heldPunches: 0};
  for await (const batch of summariesOf(context, policy, people, range)) {
    for (const {summary} of batch) {
      found.missingCount += summary.totals.missingCount;
      found.absentDays += summary.totals.absentDays;
      found.heldPunches += summary.heldPunches;
    }
  }
  return found;
}

export async function readMonth(
  context: Context,
  companyId: string,
  month: string,
): Promise<MonthStatus> {
  const reader = context.db;
  const range = monthRange(month);
  const policy = await policyOf(reader, companyId);
  const closed = policy.rulebook.closureOn(range.from) !== null;
  const last = await lastDateOf(reader, policy, range);
  const pending = closed ? [] : await undecidedIn(reader, policy, range);
  const closings = await reader.sql
    .selectFrom('closures')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('month', '=', month)
    .orderBy('revision', 'desc')
    .execute();
  const named = await peopleNamed(reader, [
    ...pending.flatMap(one => [one.applicantId, one.approverId]),
    ...closings.flatMap(one => [one.closedBy, one.reopenedBy]),
  ]);
  return {
    month,
    closed,
    over: closed || (await isOver(reader, policy, range, last)),
    endsAt: toIso(last.end),
    pending: pending.map(({id, type, applicantId, approverId}) => ({
      id,
      type,
      applicant: named(applicantId),
      approver: named(approverId),
    })),
    ...(await blemishesIn(context, policy, range)),
    history: closings.map(({id, closedBy, closedAt, reopenedBy, reopenedAt, reopenReason}) => ({
      id,
      closed: {by: named(closedBy), at: toIso(closedAt)},
      reopened:
        reopenedBy && reopenedAt
          ? {by: named(reopenedBy), at: toIso(reopenedAt), reason: reopenReason}
          : null,
    })),
  };
}

export function closeMonth(
  tx: Transaction,
  {companyId, userId}: MemberActor,
  month: string,
): Promise<void> {
  const range = monthRange(month);
  return revisePolicy(tx, companyId, async (policy, revision) => {
    if (policy.rulebook.closureOn(range.from)) {
      return;
    }
    if (!(await isOver(tx, policy, range, await lastDateOf(tx, policy, range)))) {
      throw statisticsRefusals.monthNotOver({month});
    }
    const {length: count} = await undecidedIn(tx, policy, range);
    if (count > 0) {
      throw statisticsRefusals.requestsUndecided({month, count});
    }
    await tx.sql
      .insertInto('closures')
      .values({
        id: randomUUID(),
        companyId,
        month,
        revision,
        closedAt: Date.now(),
        closedBy: userId,
      })
      .execute();
    await tellMembers(tx, companyId);
  });
}

export function reopenMonth(
  tx: Transaction,
  {companyId, userId}: MemberActor,
  month: string,
  reason: string | null,
): Promise<void> {
  return revisePolicy(tx, companyId, async ({rulebook}) => {
    const closure = rulebook.closureOn(monthRange(month).from);
    if (!closure) {
      throw statisticsRefusals.monthNotClosed({month});
    }
    await tx.sql
      .updateTable('closures')
      .set({reopenedAt: Date.now(), reopenedBy: userId, reopenReason: reason})
      .where('id', '=', closure.id)
      .execute();
    await tellMembers(tx, companyId);
  });
}
