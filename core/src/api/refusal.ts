import {z} from 'zod';
import {fill, type Text, type TextValues} from './text';

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The message for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** A request that the product declines on purpose. Thrown inside a write, it changes nothing. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Text,
    readonly field?: string,
  ) {
    super(text.en);
  }
}

interface RefusalKind extends Text {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 429;
  /** The form field beside which the app shows the message. */
  field?: string;
}

/** Turns a table of refusals into makers: `throw refuse.lastAdmin()`. Each key is the error's `code`. */
export function refusals<Code extends string>(
  kinds: Record<Code, RefusalKind>,
): Record<Code, (values?: TextValues) => Refusal> {
  const makers = Object.entries<RefusalKind>(kinds).map(([code, kind]) => [
    code,
    (values: TextValues = {}) => new Refusal(kind.status, code, fill(kind, values), kind.field),
  ]);
  return Object.fromEntries(makers) as Record<Code, (values?: TextValues) => Refusal>;
}

export const refuse = refusals({
  unreadable: {status: 400, en: 'The request could not be read.', zh: '无法读取该请求。'},
  badCursor: {status: 400, en: 'That page cursor is not valid.', zh: '分页游标无效。'},
  signedOut: {status: 401, en: 'Please sign in again.', zh: '请重新登录。'},
  forbidden: {status: 403, en: 'You are not allowed to do that.', zh: '你没有权限执行此操作。'},
  noCompany: {status: 403, en: 'Create or join a company first.', zh: '请先创建或加入公司。'},
  adminOnly: {status: 403, en: 'Only an admin can do that.', zh: '只有管理员可以执行此操作。'},
  notFound: {
    status: 404,
    en: 'That does not exist, or you may not see it.',
    zh: '内容不存在，或你无权查看。',
  },
  idTaken: {status: 409, en: 'That id is already in use.', zh: '该编号已被使用。'},
  tooLarge: {status: 413, en: 'That is too large to send.', zh: '内容过大，无法发送。'},
  tooOften: {
    status: 429,
    en: 'Too many tries. Wait a little and try again.',
    zh: '操作过于频繁，请稍后再试。',
  },
});
