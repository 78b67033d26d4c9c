import {setImmediate} from 'node:timers/promises';
import {refuse, type Page, type Text} from '@workplace/core';
import {periodAround, REPORT_TYPES, type Report, type ReportType} from '@workplace/core/reports';
import {wallClock, type DateRange} from '@workplace/core/time';
import {isMember, type Actor} from '../accounts/actor';
import type {Context} from '../area';
import {paged} from '../db/paging';
import type {Cell, Sheet} from '../exports/sheet';
import {showReports, visibleTo} from './queries';
import type {ReportRow} from './tables';

const BATCH = 200;

const SHEET: Text = {en: 'Reports', zh: '工作汇报'};
const TYPES: Record<ReportType, Text> = {
  daily: {en: 'Daily', zh: '日报'},
  weekly: {en: 'Weekly', zh: '周报'},
  monthly: {en: 'Monthly', zh: '月报'},
};

const moment = (at: string, {timeZone}: Actor): Cell => ({
  dateTime: wallClock(Date.parse(at), timeZone),
});

const COLUMNS: [Text, (report: Report, actor: Actor) => Cell][] = [
  [{en: 'Author', zh: '汇报人'}, ({author}) => author.name],
  [{en: 'Type', zh: '类型'}, ({type}, {language}) => TYPES[type][language]],
  [{en: 'From', zh: '开始日期'}, ({periodStart}) => ({date: periodStart})],
  [
    {en: 'To', zh: '结束日期'},
    ({type, periodStart}) => ({date: periodAround(type, periodStart).to}),
  ],
  [{en: 'Done', zh: '已完成'}, ({done}) => done],
  [{en: 'Plan', zh: '计划'}, ({plan}) => plan],
  [{en: 'Issues', zh: '问题'}, ({issues}) => issues],
  [{en: 'Recipients', zh: '接收人'}, ({recipients}) => recipients.map(one => one.name).join(', ')],
  [{en: 'Sent', zh: '提交时间'}, ({createdAt}, actor) => moment(createdAt, actor)],
  [
    {en: 'Edited', zh: '修改时间'},
    ({revision, updatedAt}, actor) => (revision > 1 ? moment(updatedAt, actor) : null),
  ],
  [{en: 'Time zone', zh: '时区'}, (_, {timeZone}) => timeZone],
];

/** The reports that the actor may see and whose period has a day in the range. */
export async function* exportReports(
  {db}: Context,
  actor: Actor,
  {from, to}: DateRange,
): AsyncGenerator<Sheet> {
  if (!isMember(actor)) {
    throw refuse.noCompany();
  }
  const starts = REPORT_TYPES.map(type => ({type, start: periodAround(type, from).from}));
  const inRange = visibleTo(db, actor)
    .where('periodStart', '<=', to)
    // Implied by the next condition, but this one bounds the search of the index.
    .where('periodStart', '>=', starts.map(({start}) => start).sort()[0] ?? from)
    .where(({eb, or}) =>
      or(starts.map(({type, start}) => eb('type', '=', type).and('periodStart', '>=', start))),
    );
  const {language} = actor;
  const headers = COLUMNS.map(([header]) => header[language]);
  let cursor: string | undefined;
  do {
    const page: Page<ReportRow> = await paged(inRange, cursor, {
      by: ['periodStart', 'id'],
      type: 'text',
      direction: 'asc',
      keyOf: row => [row.periodStart, row.id],
      size: BATCH,
    });
    const reports = await showReports(db, page.items);
    const rows = reports.map(report => COLUMNS.map(([, cellOf]) => cellOf(report, actor)));
    yield {name: SHEET[language], headers, rows};
    cursor = page.nextCursor ?? undefined;
    await setImmediate();
  } while (cursor);
}
