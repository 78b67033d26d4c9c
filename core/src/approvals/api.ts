import {z} from 'zod';
import {byId, id, pageOf, paging, text} from '../api/fields';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';
import {personSchema} from '../companies';
import {APPROVAL_TYPES, approvalFieldsSchema, approvalInputSchema} from './request';

export const APPROVAL_STATES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
export type ApprovalState = (typeof APPROVAL_STATES)[number];

/** `company` is for admins: everyone's approved and pending leave, trips and corrections. */
export const APPROVAL_LISTS = ['mine', 'toApprove', 'done', 'company'] as const;
export type ApprovalList = (typeof APPROVAL_LISTS)[number];

/** What can end a pending request. */
export const APPROVAL_ENDINGS = ['approve', 'reject', 'withdraw'] as const;
export type ApprovalEnding = (typeof APPROVAL_ENDINGS)[number];

const partySchema = personSchema.extend({hasLeft: z.boolean()});

export const approvalSchema = z.object({
  id,
  companyId: id,
  applicantId: id,
  approverId: id,
  applicant: partySchema,
  approver: partySchema,
  type: z.enum(APPROVAL_TYPES),
  fields: approvalFieldsSchema,
  amount: z.number().nullable(),
  startAt: z.string().nullable(),
  endAt: z.string().nullable(),
  /** The zone of the applicant's rule, in which the request's own times are shown. */
  timeZone: z.string(),
  state: z.enum(APPROVAL_STATES),
  comment: z.string().nullable(),
  createdAt: z.string(),
  decidedAt: z.string().nullable(),
});
export type Approval = z.infer<typeof approvalSchema>;

export const approvalDetailSchema = approvalSchema.extend({
  /** What leave or a trip covers under a fixed rule. */
  working: z.object({minutes: z.int(), days: z.int()}).nullable(),
});
export type ApprovalDetail = z.infer<typeof approvalDetailSchema>;

const change = {
  method: 'POST',
  access: 'member',
  params: byId,
  body: z.object({comment: text(1000).nullish()}),
  reply: approvalDetailSchema,
} as const;

export const approvalsApi = routes({
  create: {
    method: 'POST',
    path: '/approvals',
    access: 'member',
    summary: 'Request leave, an expense, a trip, a purchase, an item or a correction',
    body: approvalInputSchema,
    reply: approvalDetailSchema,
  },
  list: {
    method: 'GET',
    path: '/approvals',
    access: 'member',
    summary: 'Requests, newest first; those to approve, oldest first',
    query: z.object({list: z.enum(APPROVAL_LISTS).default('mine'), ...paging}),
    reply: pageOf(approvalSchema),
  },
  waiting: {
    method: 'GET',
    path: '/approvals/waiting',
    access: 'member',
    summary: 'How many requests wait for a decision, or for a new approver, from the caller',
    reply: z.object({toApprove: z.int(), withoutApprover: z.int()}),
  },
  read: {
    method: 'GET',
    path: '/approvals/:id',
    access: 'member',
    summary: 'One request',
    params: byId,
    reply: approvalDetailSchema,
  },
  approve: {...change, path: '/approvals/:id/approve', summary: 'Approve a pending request'},
  reject: {...change, path: '/approvals/:id/reject', summary: 'Reject a pending request'},
  withdraw: {...change, path: '/approvals/:id/withdraw', summary: 'Withdraw a pending request'},
  redirect: {
    ...change,
    path: '/approvals/:id/approver',
    summary: 'Send a pending request to another approver',
    body: z.object({approverId: id}),
  },
});

export const approvalRefusals = refusals({
  ownApprover: {
    status: 400,
    field: 'approverId',
    en: 'You cannot approve your own request. Choose someone else.',
    zh: '不能审批自己的申请，请选择其他人。',
  },
  approverNotSenior: {
    status: 400,
    field: 'approverId',
    en: 'A correction goes to your direct superior or an admin.',
    zh: '补卡申请须由直属上级或管理员审批。',
  },
  approverOnly: {
    status: 403,
    en: 'Only the chosen approver can decide this request.',
    zh: '只有指定的审批人可以处理此申请。',
  },
  applicantOnly: {
    status: 403,
    en: 'Only the applicant can do that.',
    zh: '只有申请人可以执行此操作。',
  },
  noLongerSenior: {
    status: 403,
    en: 'You are no longer this person’s superior or an admin. They can choose another approver.',
    zh: '你已不是申请人的直属上级或管理员，申请人可以更换审批人。',
  },
  notPending: {
    status: 409,
    en: 'This request has already been decided or withdrawn.',
    zh: '该申请已处理或已撤回。',
  },
  leaveOverlaps: {
    status: 409,
    field: 'startAt',
    en: 'This overlaps your leave request from {from} to {to}.',
    zh: '与你 {from} 至 {to} 的请假申请重叠。',
  },
  correctionCap: {
    status: 409,
    field: 'fields.at',
    en: 'You have reached the limit of {limit} for corrections in {month}. An admin can add the punch.',
    zh: '{month} 的补卡次数已达上限（{limit} 次），可请管理员添加打卡。',
  },
});
