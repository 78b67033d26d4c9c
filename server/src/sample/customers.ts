import {customersApi, METHODS, type Method} from '@workplace/core/customers';
import {addDays, HOUR, MINUTE, toIso, toIsoOrNull, weekdayOf} from '@workplace/core/time';
import type {Who} from './cast';
import type {Story} from './story';

type Words = readonly [en: string, zh: string];

/** Whose, name, organisation, days since the last contact, and the next follow-up in days from today. */
type Account = readonly [
  owner: Who,
  name: Words,
  org: Words,
  quietDays: number,
  next: number | null,
];

const ACCOUNTS: readonly Account[] = [
  ['ann', ['Grace Holloway', '许文慧'], ['Riverside Hotels', '滨江酒店集团'], 7, -1],
  ['ann', ['Marcus Reid', '邓凯'], ['Greenleaf Cafés', '绿叶咖啡'], 11, -3],
  ['ann', ['Sofia Romano', '苏菲'], ['Northgate School', '北门学校'], 4, 0],
  ['ann', ['Henry Walsh', '冯海'], ['Walsh & Daughters Bakery', '冯记烘焙'], 6, 0],
  ['ann', ['Amara Obi', '曹敏'], ['City Hospital Catering', '市立医院膳食部'], 1, 1],
  ['ann', ['Leo Tanaka', '唐磊'], ['Blue Door Bistro', '蓝门小馆'], 1, 4],
  ['ann', ['Ingrid Solberg', '宋颖'], ['Fjord Ferries', '远帆轮渡'], 2, 9],
  ['ann', ['Peter Novak', '彭涛'], ['Oldtown Brewery', '老城酿造'], 38, null],
  ['ann', ['Nadia Karim', '梁娜'], ['Summit Conference Centre', '云峰会议中心'], 52, null],
  ['ann', ['Owen Price', '潘伟'], ['Price Farm Shop', '潘家农场'], 12, null],
  ['maya', ['Helen Ashworth', '谢海伦'], ['Crown Restaurants', '皇冠餐饮'], 9, -2],
  ['maya', ['Rafael Costa', '任飞'], ['Airport Lounges', '空港贵宾服务'], 6, 0],
  ['maya', ['Judith Stern', '石静'], ['Lakeside Care Homes', '湖畔养老院'], 1, 5],
  ['maya', ['Colin Baird', '白科'], ['University Dining', '大学城餐饮中心'], 44, null],
  ['ben', ['Tessa Lind', '田甜'], ['Corner Deli', '街角熟食'], 8, -1],
  ['ben', ['Arjun Mehta', '孟军'], ['Spice Route', '香料之路'], 2, 3],
  ['chloe', ['Bruno Keller', '柯斌'], ['Alpine Lodges', '高山民宿'], 2, 2],
  ['chloe', ['Yara Saleh', '叶兰'], ['Garden Weddings', '花园婚礼'], 35, null],
];

const TITLES: readonly Words[] = [
  ['Head of purchasing', '采购总监'],
  ['Owner', '负责人'],
  ['Operations manager', '运营经理'],
];
const TAGS: readonly Words[] = [
  ['Key account', '重点客户'],
  ['Referral', '转介绍'],
  ['Trade fair', '展会'],
];

/** For each step of a sale, oldest first: days before the last contact, how, and what may have been said. */
const STEPS: readonly (readonly [number, Method, readonly Words[]])[] = [
  [
    21,
    'call',
    [
      [
        'First call. Their supplier’s contract ends this quarter.',
        '首次通话，对方与现供应商的合同本季度到期。',
      ],
      ['Asked for our catalogue and delivery days.', '索要产品目录，询问送货时间。'],
    ],
  ],
  [
    9,
    'visit',
    [
      ['Showed the new range and left samples with the chef.', '上门介绍新品，给主厨留了样品。'],
      [
        'Walked through the kitchen. Storage is tight, so they want small deliveries.',
        '看了厨房，仓储紧张，希望少量多次送货。',
      ],
    ],
  ],
  [
    0,
    'message',
    [
      ['Has our quote. Wants volume prices.', '已收到报价，对方想再谈批量价格。'],
      ['Liked the samples. Waiting for their budget.', '对样品满意，等待预算批复。'],
      ['Ready for a trial order.', '确认配送安排后即可下试订单。'],
      ['Comparing us with one other supplier.', '正在与另一家供应商比价。'],
      ['Asked for a reference from a similar kitchen.', '希望提供同类客户案例。'],
    ],
  ],
];

/** The date so many days from today, moved further off if that is a weekend. */
function weekdayIn({today}: Story, days: number): string {
  const date = addDays(today, days);
  const weekday = weekdayOf(date);
  return weekday <= 5 ? date : addDays(date, days > 0 ? 8 - weekday : 5 - weekday);
}

/** Today's follow-ups lie a little ahead, on the half hour, however late the visit is. */
function nextTime(story: Story, days: number, index: number): number {
  const {now, at} = story;
  const halfHour = 30 * MINUTE;
  const soon = Math.ceil(now / halfHour) * halfHour + (1 + (index % 2)) * HOUR;
  return days === 0
    ? Math.min(Math.max(soon, at(0, '10:00')), at(0, '23:59'))
    : at(weekdayIn(story, days), index % 2 ? '14:30' : '10:00');
}

export async function addCustomers(story: Story): Promise<void> {
  const {as, at, say} = story;
  for (const [index, [owner, name, org, quietDays, next]] of ACCOUNTS.entries()) {
    const oneOf = (all: readonly Words[]): string => say(...(all[index % all.length] as Words));
    const {id: customerId} = await as(owner, customersApi.create, {
      body: {
        scope: index % 5 === 4 ? 'personal' : 'company',
        name: say(...name),
        org: say(...org),
        title: oneOf(TITLES),
        tags: [oneOf(TAGS)],
        // A range of numbers that is reserved for fiction.
        phone: `+44 20 7946 0${100 + index * 7}`,
        email: `${name[0].replace(' ', '.')}@example.com`,
        cadence: next !== null && index % 3 === 0 ? {every: 2, unit: 'week'} : null,
      },
    });
    await story.db.sql
      .updateTable('customers')
      .set({createdAt: at(-quietDays - 24, '10:00')})
      .where('id', '=', customerId)
      .execute();
    const contactAt = (before: number): number =>
      at(weekdayIn(story, -quietDays - before), '10:05') + index * 19 * MINUTE;
    for (const [step, [before, method, texts]] of STEPS.entries()) {
      const following = STEPS[step + 1];
      const due = following
        ? contactAt(following[0])
        : next === null
          ? null
          : nextTime(story, next, index);
      await as(owner, customersApi.log, {
        body: {
          customerId,
          method: following ? method : (METHODS[index % 3] ?? method),
          text: oneOf(texts),
          at: toIso(contactAt(before)),
          nextFollowUpAt: toIsoOrNull(due),
        },
      });
    }
  }
}
