import type {Text} from '@workplace/core';

/** Why a row is skipped, or what to know about one that is imported. */
export const REASONS = {
  noName: {en: 'It has neither a name nor a company.', zh: '缺少姓名和单位。'},
  extraCells: {
    en: 'It has more cells than there are headings. Put text that holds a separator in quotation marks.',
    zh: '单元格比表头多。含有分隔符的内容请加上双引号。',
  },
  remark: {
    en: 'It looks like a remark or a total, not a customer.',
    zh: '这一行像是备注或合计，而不是客户。',
  },
  brokenCard: {
    en: 'This card is cut short or its letters cannot be read. Export it again.',
    zh: '该名片不完整或编码无法识别，请重新导出。',
  },
  roundedPhone: {
    en: 'A spreadsheet turned the phone number into {value}, and its last digits are lost. Format the column as Text and type it again.',
    zh: '电话号码被表格软件转成了 {value}，末尾数字已丢失。请将该列设为“文本”格式后重新填写。',
  },
  unclearTime: {
    en: 'The next follow-up "{value}" is not a clear date. Write it as 2026-06-30 or 2026-06-30 14:00.',
    zh: '下次跟进时间“{value}”无法确定。请写成 2026-06-30 或 2026-06-30 14:00。',
  },
  invalid: {en: '{field}: {problem}', zh: '{field}：{problem}'},
  repeated: {en: 'It repeats an earlier entry ({place}).', zh: '与前面的记录重复（{place}）。'},
  known: {en: 'This customer is already there.', zh: '该客户已存在。'},
  noDigits: {
    en: 'Imported without a phone: "{value}" is not a number.',
    zh: '“{value}”不是电话号码，导入时已留空。',
  },
  badEmail: {
    en: 'Imported without an email: "{value}" is not an address.',
    zh: '“{value}”不是邮箱地址，导入时已留空。',
  },
  sharedPhone: {
    en: 'Has the same phone as another entry ({place}).',
    zh: '与另一条记录的电话相同（{place}）。',
  },
} satisfies Record<string, Text>;

export const FIELD_NAMES: Record<string, Text> = {
  name: {en: 'Name', zh: '姓名'},
  org: {en: 'Organisation', zh: '单位'},
  title: {en: 'Job title', zh: '职位'},
  phone: {en: 'Phone', zh: '电话'},
  addressText: {en: 'Address', zh: '地址'},
  tags: {en: 'Tags', zh: '标签'},
  nextFollowUpAt: {en: 'Next follow-up', zh: '下次跟进'},
};
