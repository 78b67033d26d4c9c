import {MORNING} from '@workplace/core/customers';
import {
  CUSTOMER_REPORT,
  DEFAULT_REPORT_WEEKDAY,
  latestOn,
  reportsOnLastWeek,
  weekReportedOn,
} from '@workplace/core/customers/tools';
import type {Reminder} from '@workplace/core/home';
import {addDays, dateAt, instantAt, toIso, weekRange} from '@workplace/core/time';
import type {Actor} from '../../accounts/actor';
import type {Reader, Transaction} from '../../db/database';
import {prepared} from '../../db/prepared';
import {publish} from '../../events/publish';
import {shelvesOf} from '../shelves';
import type {ReportScheduleRow} from './tables';

type Schedule = Omit<ReportScheduleRow, 'userId'>;

const UNSET: Schedule = {weekday: DEFAULT_REPORT_WEEKDAY, clearedOn: ''};

const TITLE = {en: 'Weekly customer report', zh: '客户数据周报'};
const THIS_WEEK = {en: 'See how this week went', zh: '查看本周的客户数据'};
const LAST_WEEK = {en: 'See how last week went', zh: '查看上周的客户数据'};

const todayOf = (actor: Actor): string => dateAt(Date.now(), actor.timeZone);

const scheduleOf = prepared((sql, args: {userId: string}) =>
  sql.selectFrom('customerReportSchedules').selectAll().where('userId', '=', args.userId),
);

export const readSchedule = async (reader: Reader, {userId}: Actor): Promise<Schedule> =>
  (await scheduleOf(reader, {userId}))[0] ?? UNSET;

async function changeSchedule(
  tx: Transaction,
  {userId}: Actor,
  change: Partial<Schedule>,
): Promise<void> {
  await tx.sql
    .insertInto('customerReportSchedules')
    .values({userId, ...UNSET, ...change})
    .onConflict(clash => clash.column('userId').doUpdateSet(change))
    .execute();
  await publish(tx, [userId], {type: 'home.changed'});
}

/** A new weekday counts from today: it brings no reminder for a day that has gone. */
export const setWeekday = (tx: Transaction, actor: Actor, weekday: number | null): Promise<void> =>
  changeSchedule(tx, actor, {weekday, clearedOn: addDays(todayOf(actor), -1)});

export const clearReminder = (tx: Transaction, actor: Actor): Promise<void> =>
  changeSchedule(tx, actor, {clearedOn: todayOf(actor)});

const oneOnShelf = prepared((sql, args: {holder: string}) =>
  sql
    .selectFrom('customerShelves')
    .select('holder')
    .where('holder', '=', args.holder)
    .where('status', '=', 'active')
    .limit(1),
);

type Oldest = (reader: Reader, args: {id: string}) => Promise<{createdAt: number}[]>;

const oldestBy = (column: 'ownerId' | 'companyId'): Oldest =>
  prepared((sql, args: {id: string}) =>
    sql
      .selectFrom('customers')
      .select('createdAt')
      .where(column, '=', args.id)
      .orderBy('createdAt')
      .limit(1),
  );
const oldestOwned = oldestBy('ownerId');
const oldestInCompany = oldestBy('companyId');

/** Since when there has been something to report on, or null if there is nothing. */
async function hasCustomersSince(reader: Reader, actor: Actor): Promise<number | null> {
  const shelves = await Promise.all(shelvesOf(actor).map(holder => oneOnShelf(reader, {holder})));
  if (shelves.flat().length === 0) {
    return null;
  }
  const oldest = [
    ...(await oldestOwned(reader, {id: actor.userId})),
    ...(actor.role === 'admin' ? await oldestInCompany(reader, {id: actor.companyId ?? ''}) : []),
  ];
  // Someone who only co-manages owns none.
  return oldest.length > 0 ? Math.min(...oldest.map(row => row.createdAt)) : 0;
}

/** A reminder stays until the report is opened or the next week's takes its place. */
export async function reportReminders(
  reader: Reader,
  actor: Actor,
  until: number,
): Promise<Reminder[]> {
  const since = await hasCustomersSince(reader, actor);
  const {weekday, clearedOn} = await readSchedule(reader, actor);
  if (since === null || weekday === null) {
    return [];
  }
  const latest = latestOn(weekday, todayOf(actor));
  const monday = weekRange(todayOf(actor)).from;
  return [latest, addDays(latest, 7)]
    .map(date => ({date, at: instantAt(date, MORNING, actor.timeZone)}))
    .filter(({date, at}) => date > clearedOn && at > since && at <= until)
    .map(({date, at}) => ({
      id: `${CUSTOMER_REPORT}:${date}`,
      kind: 'reportDue',
      refId: `${CUSTOMER_REPORT}:${date}`,
      fireAt: toIso(at),
      title: TITLE[actor.language],
      detail: (reportsOnLastWeek(weekday) || date < monday ? LAST_WEEK : THIS_WEEK)[actor.language],
      link: `customers/report?week=${weekReportedOn(date)}`,
    }));
}
