import type {InputOf, ReplyOf} from '@workplace/core';
import {
  approvalsApi,
  ATTENDANCE_TYPES,
  type Approval,
  type ApprovalDetail,
  type ApprovalEnding,
  type ApprovalList,
} from '@workplace/core/approvals';
import {useMe} from 'store';
import {refreshTopics} from './api/cache';
import {orListed, type Shown} from './api/listed';
import {setReply, usePages, useReply, write, type Pages} from './api/queries';

export const useApprovals = (list: ApprovalList): Pages<Approval> =>
  usePages(
    'approval',
    approvalsApi.list,
    {query: {list}},
    {stored: list !== 'company', enabled: useMe().company !== null},
  );

/** Keeps the requests that Home names, and a person's own, readable offline. */
export function ApprovalKeeper(): null {
  useApprovals('toApprove');
  useApprovals('mine');
  return null;
}

export const useApproval = (id: string): Shown<ApprovalDetail> =>
  orListed(
    'approval',
    id,
    useReply('approval', approvalsApi.read, {params: {id}}),
    (row: Approval, older) => ({...row, working: older?.working ?? null}),
  );

const NONE_WAITING = {toApprove: 0, withoutApprover: 0};

export const useWaitingApprovals = (): ReplyOf<typeof approvalsApi.waiting> =>
  useReply('approval', approvalsApi.waiting, {}, {stored: true}).data ?? NONE_WAITING;

function show(approval: ApprovalDetail): ApprovalDetail {
  setReply('approval', approvalsApi.read, {params: {id: approval.id}}, approval);
  if (ATTENDANCE_TYPES.includes(approval.type)) {
    refreshTopics(['attendance']);
  }
  return approval;
}

export const requestApproval = (
  body: InputOf<typeof approvalsApi.create>['body'],
): Promise<ApprovalDetail> => write('approval', approvalsApi.create, {body}).then(show);

export const endApproval = (
  id: string,
  ending: ApprovalEnding,
  comment?: string | null,
): Promise<ApprovalDetail> =>
  write('approval', approvalsApi[ending], {params: {id}, body: {comment}}).then(show);

export const redirectApproval = (id: string, approverId: string): Promise<ApprovalDetail> =>
  write('approval', approvalsApi.redirect, {params: {id}, body: {approverId}}).then(show);
