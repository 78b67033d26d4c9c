import type {Language} from '@workplace/core';
import {formatAmount, type Approval} from '@workplace/core/approvals';
import type {Reminder} from '@workplace/core/home';
import type {MemberActor} from '../accounts/actor';
import type {Reader} from '../db/database';
import {toApprove, withoutApprover, type Approvals} from './queries';
import {presenterFor} from './show';
import type {ApprovalRow} from './tables';
import {momentText, spanText, wordsFor} from './words';

const MOST_REMINDERS = 500;

function whenOf({startAt, endAt, fields, timeZone}: Approval, language: Language): string {
  if (startAt && endAt) {
    return spanText({start: Date.parse(startAt), end: Date.parse(endAt)}, timeZone, language);
  }
  return fields.at ? momentText(Date.parse(fields.at), timeZone, language) : '';
}

function summaryOf(approval: Approval, language: Language): string {
  const {amount, fields} = approval;
  return [whenOf(approval, language), amount && formatAmount(amount), fields.item || fields.reason]
    .filter(Boolean)
    .join(' · ');
}

/** The requests that wait for the actor's decision, and their own that need a new approver. */
export async function approvalReminders(reader: Reader, actor: MemberActor): Promise<Reminder[]> {
  const oldest = (query: Approvals): Promise<ApprovalRow[]> =>
    query.selectAll().orderBy('createdAt').limit(MOST_REMINDERS).execute();
  const rows = [
    ...(await oldest(toApprove(reader, actor))),
    ...(await oldest(withoutApprover(reader, actor))),
  ];
  return rows.map(await presenterFor(reader, actor.companyId, rows)).map(approval => {
    const {id, type, applicant, approver} = approval;
    const words =
      approver.id === actor.userId
        ? wordsFor('pending', type, applicant.name)
        : wordsFor('approverLeft', type, approver.name);
    return {
      id: `approval:${id}`,
      kind: 'approval',
      refId: id,
      fireAt: approval.createdAt,
      title: words[actor.language],
      detail: summaryOf(approval, actor.language),
      link: `approvals/${id}`,
    };
  });
}
