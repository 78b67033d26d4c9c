import {z} from 'zod';
import {date, id, instant, requiredText, text} from '../api/fields';
import {problem} from '../api/validation';
import {LEAVE_TYPES} from '../attendance/facts';
import type {Role} from '../companies';
import {DAY} from '../time/dates';
import {amountSchema} from './money';

export const APPROVAL_TYPES = [
  'leave',
  'expense',
  'trip',
  'purchase',
  'itemRequest',
  'correction',
] as const;
export type ApprovalType = (typeof APPROVAL_TYPES)[number];

/** The types that bear on attendance. Admins see them, and a month waits for them to close. */
export const ATTENDANCE_TYPES: readonly ApprovalType[] = ['leave', 'trip', 'correction'];

export const EXPENSE_CATEGORIES = ['travel', 'meals', 'lodging', 'supplies', 'other'] as const;
export const CORRECTION_KINDS = ['in', 'out'] as const;

export const MAX_ABSENCE_DAYS = 366;
const MAX_REASON = 1000;

const reason = requiredText(MAX_REASON);
const optionalReason = text(MAX_REASON).nullish();
const addressed = z.object({id: id.optional(), approverId: id});

const elapsed = ({startAt, endAt}: {startAt: string; endAt: string}): number =>
  Date.parse(endAt) - Date.parse(startAt);

const timed = addressed
  .extend({startAt: instant, endAt: instant})
  .refine(
    request => !(elapsed(request) <= 0),
    problem({en: 'The end must be after the start.', zh: '结束时间必须晚于开始时间。'}, 'endAt'),
  )
  .refine(
    request => !(elapsed(request) > MAX_ABSENCE_DAYS * DAY),
    problem(
      {
        en: `One request covers at most ${MAX_ABSENCE_DAYS} days.`,
        zh: `一次申请最多 ${MAX_ABSENCE_DAYS} 天。`,
      },
      'endAt',
    ),
  );

const goods = z
  .object({
    item: text(200).nullish(),
    quantity: z.int().min(1).max(1_000_000).nullish(),
    neededBy: date.nullish(),
    reason: optionalReason,
  })
  .refine(
    fields => Boolean(fields.item || fields.reason),
    problem({en: 'Say what you need.', zh: '请填写所需物品。'}, 'item'),
  );

/** Each type keeps its own fields and drops the others'. */
export const approvalInputSchema = z.discriminatedUnion('type', [
  timed.safeExtend({
    type: z.literal('leave'),
    fields: z.object({leaveType: z.enum(LEAVE_TYPES).nullish(), reason}),
  }),
  addressed.extend({
    type: z.literal('expense'),
    amount: amountSchema,
    fields: z
      .object({
        category: z.enum(EXPENSE_CATEGORIES).nullish(),
        spentOn: date.nullish(),
        reason: optionalReason,
      })
      .default({}),
  }),
  timed.safeExtend({
    type: z.literal('trip'),
    amount: amountSchema.nullish(),
    fields: z.object({destination: text(200).nullish(), reason}),
  }),
  addressed.extend({type: z.literal('purchase'), amount: amountSchema.nullish(), fields: goods}),
  addressed.extend({type: z.literal('itemRequest'), fields: goods}),
  addressed.extend({
    type: z.literal('correction'),
    fields: z.object({kind: z.enum(CORRECTION_KINDS), at: instant, reason}),
  }),
]);
export type ApprovalInput = z.infer<typeof approvalInputSchema>;

/** The fields of any type, as a stored request has them. */
export const approvalFieldsSchema = z.object({
  reason: z.string().nullish(),
  leaveType: z.enum(LEAVE_TYPES).nullish(),
  destination: z.string().nullish(),
  category: z.enum(EXPENSE_CATEGORIES).nullish(),
  spentOn: z.string().nullish(),
  item: z.string().nullish(),
  quantity: z.int().nullish(),
  neededBy: z.string().nullish(),
  kind: z.enum(CORRECTION_KINDS).nullish(),
  at: z.string().nullish(),
});
export type ApprovalFields = z.infer<typeof approvalFieldsSchema>;

/** Any other member may decide a request; a correction needs the direct superior or an admin. */
export function mayApprove(
  type: ApprovalType,
  applicant: {id: string; superiorId: string | null},
  member: {userId: string; role: Role},
): boolean {
  const senior = member.role === 'admin' || member.userId === applicant.superiorId;
  return member.userId !== applicant.id && (senior || type !== 'correction');
}
