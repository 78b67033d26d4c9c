import {refusals} from '../api/refusal';

export const attendanceRefusals = refusals({
  inTheFuture: {
    status: 400,
    field: 'at',
    en: 'That time has not come yet.',
    zh: '不能选择未来的时间。',
  },
  defaultHasNoMembers: {
    status: 400,
    field: 'memberIds',
    en: 'The default rule applies to everyone without a rule of their own, so it names no members.',
    zh: '默认规则适用于所有未指定规则的成员，无需选择成员。',
  },
  notMemberThen: {
    status: 403,
    en: 'That time lies outside the membership of the company.',
    zh: '该时间不在公司任职期间内。',
  },
  defaultRuleExists: {
    status: 409,
    en: 'The company already has a default rule. Change it, or name the members for this one.',
    zh: '公司已有默认规则。请修改默认规则，或为此规则指定成员。',
  },
  monthClosed: {
    status: 409,
    en: '{month} is closed for payroll. An admin can reopen it.',
    zh: '{month} 已封账，管理员可以重新打开。',
  },
  nothingToAdjust: {
    status: 409,
    en: 'That day has changed, and this no longer applies to it.',
    zh: '当天记录已变化，此操作不再适用。',
  },
  tooManyPunches: {
    status: 409,
    en: 'One person can have at most {limit} punches within a week.',
    zh: '每人一周内最多打卡 {limit} 次。',
  },
});
