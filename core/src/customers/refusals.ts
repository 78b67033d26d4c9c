import {Refusal, refusals} from '../api/refusal';
import {fill, type Text} from '../api/text';

export const customerRefusals = refusals({
  ownerOnly: {
    status: 403,
    en: "Only the customer's owner can do that.",
    zh: '只有客户的负责人可以执行此操作。',
  },
  noCoManagers: {
    status: 400,
    field: 'managerIds',
    en: 'Only personal customers have co-managers.',
    zh: '只有个人客户可以添加协管人。',
  },
  notCompanyCustomer: {
    status: 409,
    en: 'Only company customers can be assigned.',
    zh: '只有公司客户可以分配。',
  },
  notReserved: {
    status: 409,
    en: 'Move the customer to reserve before deleting it.',
    zh: '请先将客户移入储备，再永久删除。',
  },
  nothingToSnooze: {
    status: 409,
    en: 'This customer has no follow-up time to snooze.',
    zh: '该客户没有可推迟的跟进时间。',
  },
});

export const POSSIBLE_DUPLICATE = 'possibleDuplicate';

const DUPLICATES = {
  active: {en: '{name} already has this phone number.', zh: '客户“{name}”已使用此电话号码。'},
  reserve: {
    en: '{name}, in Reserve, already has this phone number.',
    zh: '储备中的客户“{name}”已使用此电话号码。',
  },
  held: {
    en: '{name} already holds a customer with this phone number.',
    zh: '{name} 名下已有使用此电话号码的客户。',
  },
  unassigned: {
    en: 'Your company already has a customer with this phone number. Ask an admin.',
    zh: '公司已有使用此电话号码的客户，请咨询管理员。',
  },
} satisfies Record<string, Text>;

/** `name` is the other customer's where the user may see it, and else that of the colleague who holds it. */
export const possibleDuplicate = (kind: keyof typeof DUPLICATES, name = ''): Refusal =>
  new Refusal(409, POSSIBLE_DUPLICATE, fill(DUPLICATES[kind], {name}));
