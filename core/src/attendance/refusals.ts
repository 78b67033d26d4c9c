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
  defaultStays: {
    status: 409,
    en: 'The default rule covers everyone without a rule of their own, so it can only be changed.',
    zh: '默认规则适用于所有未指定规则的成员，只能修改，不能删除或停用。',
  },
  stillFollowed: {
    status: 409,
    en: 'Someone still follows this rule, or is to join it. Take everyone off it first.',
    zh: '仍有成员适用或即将加入此规则，请先移出所有成员。',
  },
  alreadyBegun: {
    status: 409,
    en: 'Its first work date has already begun, so it has to stay. Change the rule instead.',
    zh: '其首个工作日已经开始，无法撤回或删除，请改为修改规则。',
  },
  firstVersion: {
    status: 409,
    en: "A rule's first version cannot be withdrawn. Change it, or delete the rule.",
    zh: '规则的第一个版本不能撤回，请修改该版本或删除规则。',
  },
  versionReplaced: {
    status: 409,
    en: 'That version has been replaced by another with the same date.',
    zh: '该版本已被同一日期的另一个版本替换。',
  },
  movedAgain: {
    status: 409,
    en: 'Someone whom this moves is moved again by a later change. Withdraw that one first.',
    zh: '其中有成员在之后的变更中再次被调整，请先撤回那项变更。',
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
