import moment from 'moment';
import {say, type Language, type Text} from '@workplace/core';
import type {ApprovalType} from '@workplace/core/approvals';
import type {Span} from '@workplace/core/attendance';
import {dateAt, timeAt, wallClock} from '@workplace/core/time';

const TYPES: Record<ApprovalType, Text> = {
  leave: {en: 'leave request', zh: '请假申请'},
  expense: {en: 'expense claim', zh: '报销申请'},
  trip: {en: 'trip request', zh: '出差申请'},
  purchase: {en: 'purchase request', zh: '采购申请'},
  itemRequest: {en: 'item request', zh: '物品领用申请'},
  correction: {en: 'correction', zh: '补卡申请'},
};

const NEWS = {
  pending: {en: '{name}’s {type} needs your decision', zh: '{name}的{type}待你审批'},
  approved: {en: '{name} approved your {type}', zh: '{name}已同意你的{type}'},
  rejected: {en: '{name} rejected your {type}', zh: '{name}已驳回你的{type}'},
  withdrawn: {en: '{name} withdrew their {type}', zh: '{name}已撤回{type}'},
  approverLeft: {
    en: '{name} has left. Choose another approver for your {type}',
    zh: '{name}已离开公司，请为你的{type}更换审批人',
  },
  applicantLeft: {
    en: '{name} has left, so their {type} is withdrawn',
    zh: '{name}已离开公司，其{type}已撤回',
  },
} satisfies Record<string, Text>;

export type News = keyof typeof NEWS;

/** What one party is told about the other, who is called `name`. */
export function wordsFor(news: News, type: ApprovalType, name: string): Text {
  const inLanguage = (language: Language): string =>
    say(NEWS[news], language, {name, type: TYPES[type][language]});
  return {en: inLanguage('en'), zh: inLanguage('zh')};
}

const MOMENT_FORMAT: Text = {en: 'ddd D MMM HH:mm', zh: 'M月D日 HH:mm'};

/** `Mon 1 Jun 09:00` */
export const momentText = (at: number, zone: string, language: Language): string =>
  moment.utc(wallClock(at, zone)).format(MOMENT_FORMAT[language]);

/** `Mon 1 Jun 09:00–18:00`, with a second date only where it differs. */
export function spanText({start, end}: Span, zone: string, language: Language): string {
  const from = momentText(start, zone, language);
  return dateAt(start, zone) === dateAt(end, zone)
    ? `${from}–${timeAt(end, zone)}`
    : `${from} – ${momentText(end, zone, language)}`;
}
