import {z} from 'zod';
import {instant} from '@workplace/core';
import {
  approvalInputSchema,
  nextShift,
  typedAmount,
  type ApprovalFields,
  type ApprovalInput,
  type ApprovalType,
} from '@workplace/core/approvals';
import type {Timetable} from '@workplace/core/attendance';
import {dateAt, toIso} from '@workplace/core/time';
import type {ScreenParams} from 'lib/navigation';

/** One shape for the forms of all types. The route's schema keeps what the type needs. */
export interface RequestValues {
  type: ApprovalType;
  approverId?: string | null;
  startAt?: string;
  endAt?: string;
  amount?: string;
  fields: ApprovalFields;
}

const withAmountRead: z.ZodType = z.looseObject({amount: typedAmount.optional()});

export const requestFormSchema = withAmountRead.pipe(approvalInputSchema) as z.ZodType<
  ApprovalInput,
  RequestValues
>;

export type Prefill = NonNullable<ScreenParams['NewApproval']>;

/** What the form of a type starts with. */
export function proposedValues(
  type: ApprovalType,
  {kind, at}: Prefill,
  timetable: Timetable,
  now: number,
): RequestValues {
  const {start, end} = nextShift(timetable, now);
  const span = {startAt: toIso(start), endAt: toIso(end)};
  switch (type) {
    case 'leave':
      return {type, ...span, fields: {leaveType: 'annual'}};
    case 'trip':
      return {type, ...span, fields: {}};
    case 'expense':
      return {type, fields: {spentOn: dateAt(now, timetable.at(now).timeZone)}};
    case 'purchase':
    case 'itemRequest':
      return {type, fields: {quantity: 1}};
    case 'correction':
      return {type, fields: {kind, at: instant.safeParse(at).data}};
  }
}
