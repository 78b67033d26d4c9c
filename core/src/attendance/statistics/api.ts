import {z} from 'zod';
import {date, id, month, nothing, pageOf, paging, text} from '../../api/fields';
import {dateRange} from '../../api/range';
import {refusals} from '../../api/refusal';
import {routes} from '../../api/route';
import {personSchema} from '../../companies';
import {monthRange} from '../../time/dates';
import {punchSchema, type PunchFlag} from '../punch';
import {totalsSchema} from '../totals';
import {TODAY_GROUPS} from './today';
import {trendPointSchema} from './trend';

/** The flags that a phone's punch can earn. Corrections and added punches were already signed for. */
export const REVIEW_FLAGS = [
  'afterClose',
  'mocked',
  'clock',
  'accuracy',
  'offline',
] as const satisfies readonly PunchFlag[];
export type ReviewFlag = (typeof REVIEW_FLAGS)[number];

/** `open` punches are yet to be marked as reviewed. */
export const REVIEW_STATES = ['open', 'done'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

export const MAX_REVIEWED_AT_ONCE = 1000;

/** `month`, or `from` and `to`. */
const teamQuery = z
  .object({month: month.optional(), from: date.optional(), to: date.optional(), ...paging})
  .transform(query => (query.month ? {...query, ...monthRange(query.month)} : query))
  .pipe(dateRange.safeExtend(paging));

const member = {userId: id, name: z.string(), avatarUrl: z.string().nullable()};

export const teamRowSchema = z.object({
  ...member,
  email: z.string(),
  /** No longer a member. */
  left: z.boolean(),
  /** The rules that the person followed in the range. */
  rules: z.array(z.object({id, name: z.string()})),
  totals: totalsSchema,
});
export type TeamRow = z.infer<typeof teamRowSchema>;

export const todayRowSchema = z.object({
  ...member,
  /** The person's current work date. */
  date: z.string(),
  timeZone: z.string(),
  groups: z.array(z.enum(TODAY_GROUPS)),
  expectedAt: z.string().nullable(),
  firstAt: z.string().nullable(),
  /** Set while the day's last punch is a clock-out. */
  outAt: z.string().nullable(),
  lateMin: z.int(),
});
export type TodayRow = z.infer<typeof todayRowSchema>;

const signed = z.object({by: personSchema, at: z.string()});

export const flaggedPunchSchema = punchSchema.extend({
  person: personSchema,
  timeZone: z.string(),
  reviewed: signed.nullable(),
});
export type FlaggedPunch = z.infer<typeof flaggedPunchSchema>;

export const monthStatusSchema = z.object({
  month: z.string(),
  closed: z.boolean(),
  /** Whether everyone's last work date is over. Closing waits for it. */
  over: z.boolean(),
  /** When that date ends for the last of them. A clock-in left open keeps it going some hours more. */
  endsAt: z.string(),
  /** Undecided leave, trip and correction requests. Closing waits for them. */
  pending: z.array(
    z.object({
      id,
      type: z.enum(['leave', 'trip', 'correction']),
      applicant: personSchema,
      approver: personSchema,
    }),
  ),
  missingCount: z.int(),
  absentDays: z.int(),
  /** Punches that arrived after the closing, and count once the month is reopened. */
  heldPunches: z.int(),
  /** The latest first. */
  history: z.array(
    z.object({
      id,
      closed: signed,
      reopened: signed.extend({reason: z.string().nullable()}).nullable(),
    }),
  ),
});
export type MonthStatus = z.infer<typeof monthStatusSchema>;

const byMonth = z.object({month});

/** An admin's team is the company, and a superior's is their direct reports. */
export const statisticsApi = routes({
  team: {
    method: 'GET',
    path: '/attendance/team',
    access: 'member',
    summary: "The team's totals by name, for `month` or from `from` to `to`",
    query: teamQuery,
    reply: pageOf(teamRowSchema),
  },
  today: {
    method: 'GET',
    path: '/attendance/today',
    access: 'member',
    summary: 'How many of the team are in, late, not in yet, in the field, on leave or outside',
    reply: z.object({people: z.int(), counts: z.record(z.enum(TODAY_GROUPS), z.int())}),
  },
  todayPeople: {
    method: 'GET',
    path: '/attendance/today/:group',
    access: 'member',
    summary: "The people behind one of today's counts, by name",
    params: z.object({group: z.enum(TODAY_GROUPS)}),
    query: z.object(paging),
    reply: pageOf(todayRowSchema),
  },
  trend: {
    method: 'GET',
    path: '/attendance/trend',
    access: 'member',
    summary: "The team's arrivals, lateness and hours on each date",
    query: dateRange,
    reply: z.object({points: z.array(trendPointSchema)}),
  },
  flagged: {
    method: 'GET',
    path: '/attendance/flagged',
    access: 'member',
    summary: "The team's flagged punches, the latest first",
    query: dateRange.safeExtend({
      flag: z.enum(REVIEW_FLAGS).optional(),
      review: z.enum(REVIEW_STATES).optional(),
      ...paging,
    }),
    reply: pageOf(flaggedPunchSchema),
  },
  review: {
    method: 'POST',
    path: '/attendance/flagged/reviews',
    access: 'admin',
    summary: 'Mark flagged punches as reviewed, or take the mark off. No figure changes',
    body: z.object({punchIds: z.array(id).min(1).max(MAX_REVIEWED_AT_ONCE), reviewed: z.boolean()}),
    reply: nothing,
  },
  month: {
    method: 'GET',
    path: '/attendance/months/:month',
    access: 'admin',
    summary: 'Whether a month is closed, what is unresolved in it, and its closings so far',
    params: byMonth,
    reply: monthStatusSchema,
  },
  close: {
    method: 'POST',
    path: '/attendance/months/:month/close',
    access: 'admin',
    summary: 'Close a month for payroll; closing a closed month changes nothing',
    params: byMonth,
    reply: nothing,
  },
  reopen: {
    method: 'POST',
    path: '/attendance/months/:month/reopen',
    access: 'admin',
    summary: 'Reopen a closed month; who did, when and why stay on record',
    params: byMonth,
    body: z.object({reason: text(500).optional()}),
    reply: nothing,
  },
});

export const statisticsRefusals = refusals({
  noTeam: {
    status: 403,
    en: 'Only admins and those whom someone reports to can see a team.',
    zh: '只有管理员和有下属的成员可以查看团队考勤。',
  },
  monthNotOver: {
    status: 409,
    en: '{month} can be closed once its last work date is over for everyone.',
    zh: '所有人的最后一个工作日结束后，才能对 {month} 封账。',
  },
  requestsUndecided: {
    status: 409,
    en: 'Leave, trip and correction requests for {month} must be decided first. Still waiting: {count}.',
    zh: '{month} 还有 {count} 个请假、出差或补卡申请未处理，请先处理。',
  },
  monthNotClosed: {status: 409, en: '{month} is not closed.', zh: '{month} 尚未封账。'},
});
