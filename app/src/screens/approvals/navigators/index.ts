import type {ApprovalType} from '@workplace/core/approvals';
import type {AppArea} from 'layouts/area';
import {ApprovalKeeper, useWaitingApprovals} from 'services/approvals';
import {ApprovalDetail} from '../ApprovalDetail';
import {ApprovalList} from '../ApprovalList';
import {NewApproval} from '../NewApproval';

declare module 'lib/navigation' {
  interface ScreenParams {
    Approvals: undefined;
    Approval: {id: string};
    /** `kind` and `at`, an ISO instant, fill in a correction. */
    NewApproval: {type?: ApprovalType; kind?: 'in' | 'out'; at?: string} | undefined;
  }
}

function useCount(): number {
  const {toApprove, withoutApprover} = useWaitingApprovals();
  return toApprove + withoutApprover;
}

export const approvals: AppArea = {
  stacks: [
    {
      root: 'Approvals',
      label: 'approvals.title',
      icon: 'check-decagram-outline',
      group: 'work',
      audience: 'members',
      useCount,
      screens: {
        Approvals: {component: ApprovalList, path: 'approvals'},
        NewApproval: {component: NewApproval, path: 'approvals/new'},
        Approval: {component: ApprovalDetail, path: 'approvals/:id'},
      },
    },
  ],
  Background: ApprovalKeeper,
};
