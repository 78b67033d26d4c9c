import moment from 'moment';
import type {Language, Text} from '@workplace/core';
import {formatAmount, type Approval} from '@workplace/core/approvals';
import type {Reminder} from '@workplace/core/home';
import {wallClock} from '@workplace/core/time';
import type {MemberActor} from '../accounts/actor';
import type {Reader} from '../db/database';
import {toApprove, withoutApprover, type Approvals} from './queries';
import {presenterFor} from './show';
import type {ApprovalRow} from './tables';
import {wordsFor} from './words';

const MOST_REMINDERS = 500;
const MOMENT_FORMAT: Text = {en: 'D MMM HH:mm', zh: 'M月D日 HH:mm'};

function summaryOf(
  {startAt, endAt, amount, fields, timeZone}: Approval,
  language: Language,
): string {
  const times = [startAt, endAt, fields.at].flatMap(at =>
    at ? [moment.utc(wallClock(Date.parse(at), timeZone)).format(MOMENT_FORMAT[language])] : [],
  );
  return [times.join(' – '), amount && formatAmount(amount), fields.item || fields.reason]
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
