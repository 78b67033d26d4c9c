import {setImmediate} from 'node:timers/promises';
import type {Page, Text} from '@workplace/core';
import type {Method} from '@workplace/core/customers';
import {wallClock, type DateRange} from '@workplace/core/time';
import type {Actor} from '../../accounts/actor';
import {peopleNamed} from '../../accounts/users';
import type {Database, Reader} from '../../db/database';
import {paged} from '../../db/paging';
import type {Cell, Sheet} from '../../exports/sheet';
import {adminShelves, userShelf} from '../shelves';
import type {CustomerRow} from '../tables';
import {instantsOf} from './span';

const BATCH = 250;

// The importer knows the first eight headings, and none of the log's, so the file imports back.
const CUSTOMERS = {
  en: [
    'Customers',
    'Name',
    'Organisation',
    'Job title',
    'Phone',
    'Email',
    'Address',
    'Tags',
    'Next follow-up',
    'List',
    'Held by',
    'Last contact',
    'Added',
    'Time zone',
  ],
  zh: [
    '客户',
    '姓名',
    '单位',
    '职位',
    '电话',
    '邮箱',
    '地址',
    '标签',
    '下次跟进',
    '所在列表',
    '负责人',
    '最近联系',
    '添加时间',
    '时区',
  ],
} as const;
const LOG = {
  en: ['Follow-ups', 'When', 'With', 'Of', 'Method', 'Note', 'Written by', 'Time zone'],
  zh: ['跟进记录', '时间', '跟进对象', '对象单位', '方式', '内容', '记录人', '时区'],
} as const;

const WORDS: Record<Method | CustomerRow['scope'] | 'reserve', Text> = {
  call: {en: 'Call', zh: '电话'},
  visit: {en: 'Visit', zh: '拜访'},
  message: {en: 'Message', zh: '消息'},
  other: {en: 'Other', zh: '其他'},
  personal: {en: 'Personal', zh: '个人'},
  company: {en: 'Company', zh: '公司'},
  reserve: {en: 'Reserve', zh: '储备'},
};

const COLUMNS = [
  'id',
  'scope',
  'ownerId',
  'name',
  'org',
  'title',
  'phone',
  'email',
  'addressText',
  'tags',
  'lastContactAt',
  'createdAt',
] as const;
type Exported = Pick<CustomerRow, (typeof COLUMNS)[number] | 'nextFollowUpAt' | 'status'>;

/** A person's own customers and, for an admin alone, the company's: a batch at a time, by name. */
async function* exportable(reader: Reader, actor: Actor): AsyncGenerator<Exported[]> {
  const shelves = [
    {holder: userShelf(actor.userId), scope: 'personal' as const},
    ...adminShelves(actor).map(holder => ({holder, scope: 'company' as const})),
  ];
  for (const {holder, scope} of shelves) {
    for (const status of ['active', 'reserve'] as const) {
      const rows = reader.sql
        .selectFrom('customerShelves as shelf')
        .innerJoin('customers', 'id', 'customerId')
        .select([...COLUMNS, 'customers.nextFollowUpAt', 'shelf.status', 'sortName'])
        .where('holder', '=', holder)
        .where('shelf.status', '=', status)
        .where('scope', '=', scope);
      const read = (cursor?: string): Promise<Page<Exported>> => {
        const page = paged(rows, cursor, {
          by: ['shelf.sortName', 'shelf.customerId'],
          type: 'text',
          direction: 'asc',
          keyOf: row => [row.sortName, row.id],
          size: BATCH,
        });
        // Nobody waits for it if the export is given up meanwhile.
        page.catch(() => {});
        return page;
      };
      // The next batch is read while this one is written.
      let coming: Promise<Page<Exported>> | undefined = read();
      while (coming) {
        const {items, nextCursor}: Page<Exported> = await coming;
        coming = nextCursor ? read(nextCursor) : undefined;
        if (items.length > 0) {
          yield items;
        }
        await setImmediate();
      }
    }
  }
}

const sheet = ([name, ...headers]: readonly [string, ...string[]], rows: Cell[][]): Sheet => ({
  name,
  headers,
  rows,
});

/** Every customer, whatever the range; the range chooses the follow-ups on the second sheet. */
export async function* exportCustomers(
  db: Database,
  actor: Actor,
  range: DateRange,
): AsyncGenerator<Sheet> {
  const {language, timeZone: zone} = actor;
  const [start, end] = instantsOf(range, zone);
  const moment = (at: number | null): Cell =>
    at === null ? null : {dateTime: wallClock(at, zone)};
  const log: {at: number; cells: Cell[]}[] = [];

  yield sheet(CUSTOMERS[language], []);
  for await (const batch of exportable(db.aside, actor)) {
    const byId = new Map(batch.map(row => [row.id, row]));
    const entries = await db.sql
      .selectFrom('followUps')
      .selectAll()
      .where('customerId', 'in', [...byId.keys()])
      .where('at', '>=', start)
      .where('at', '<', end)
      .execute();
    const person = await peopleNamed(db, [
      ...batch.map(row => row.ownerId),
      ...entries.map(entry => entry.authorId),
    ]);
    const customers: Cell[][] = [];
    for (const row of batch) {
      const list = [row.scope, ...(row.status === 'reserve' ? [row.status] : [])];
      customers.push([
        ...[row.name, row.org, row.title, row.phone, row.email, row.addressText],
        (JSON.parse(row.tags) as string[]).join('; '),
        moment(row.nextFollowUpAt),
        list.map(word => WORDS[word][language]).join(', '),
        row.ownerId && person(row.ownerId).name,
        ...[moment(row.lastContactAt), moment(row.createdAt), zone],
      ]);
    }
    yield sheet(CUSTOMERS[language], customers);
    for (const {customerId, authorId, at, method, text} of entries) {
      const {name = null, org = null} = byId.get(customerId) ?? {};
      const cells = [
        moment(at),
        name,
        org,
        WORDS[method][language],
        text,
        person(authorId).name,
        zone,
      ];
      log.push({at, cells});
    }
  }

  const logRows = log.sort((a, b) => a.at - b.at).map(entry => entry.cells);
  yield sheet(LOG[language], logRows);
}
