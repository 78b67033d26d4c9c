import type {Page} from '@workplace/core';
import {
  reportDueWords,
  reminderRange,
  reportsApi,
  reportsDue,
  type ReportBox,
} from '@workplace/core/reports';
import {HOUR, toIso} from '@workplace/core/time';
import {isMember, type MemberActor} from '../accounts/actor';
import type {Area} from '../area';
import {judgeDays} from '../attendance/facts';
import {policyOf} from '../attendance/policy';
import type {Reader} from '../db/database';
import {paged} from '../db/paging';
import {found} from '../db/records';
import {exportReports} from './export';
import {ownReport, reportsIn, sentBy, showReport, showReports, visibleTo} from './queries';
import {saveReport} from './save';
import type {ReportRow} from './tables';

type Lister = (reader: Reader, actor: MemberActor, cursor?: string) => Promise<Page<ReportRow>>;

const LISTS: Record<ReportBox, Lister> = {
  sent: (reader, actor, cursor) =>
    paged(sentBy(reader, actor), cursor, {
      by: ['createdAt', 'id'],
      type: 'number',
      direction: 'desc',
      keyOf: row => [row.createdAt, row.id],
    }),
  received: (reader, {companyId, userId}, cursor) =>
    paged(
      reportsIn(reader, companyId)
        .innerJoin('reportRecipients', 'reportId', 'id')
        .select('receivedAt')
        .where('userId', '=', userId),
      cursor,
      {
        by: ['receivedAt', 'reportId'],
        type: 'number',
        direction: 'desc',
        keyOf: row => [row.receivedAt, row.id],
      },
    ),
};

export const reports: Area = {
  routes(serve, {db}) {
    serve(reportsApi.save, ({actor, body}) => db.write(tx => saveReport(tx, actor, body)));

    serve(reportsApi.list, async ({actor, query}) => {
      const page = await LISTS[query.list](db, actor, query.cursor);
      return {...page, items: await showReports(db, page.items)};
    });

    serve(reportsApi.own, async ({actor, query}) => ({report: await ownReport(db, actor, query)}));

    serve(reportsApi.show, async ({actor, params}) => {
      const row = await visibleTo(db, actor).where('id', '=', params.id).executeTakeFirst();
      return showReport(db, found(row));
    });
  },

  async reminders({db}, actor, until) {
    if (!isMember(actor)) {
      return [];
    }
    const {userId, companyId, language} = actor;
    const now = Date.now();
    const policy = await policyOf(db, companyId);
    const range = reminderRange(policy.rulebook, {assignments: policy.assignmentsOf(userId)}, now);
    const written = await sentBy(db, actor)
      .clearSelect()
      .select('periodStart')
      .where('type', '=', 'daily')
      .where('periodStart', '>=', range.from)
      .execute();
    const due = reportsDue(
      await judgeDays(db, policy, userId, range),
      written.map(row => row.periodStart),
    );
    const coming = due.find(({at}) => at > now);
    return due
      .filter(one => one.at <= now || (one === coming && one.at <= until))
      .map(({date, at, end, link}) => ({
        id: `reportDue:${date}`,
        kind: 'reportDue',
        refId: date,
        fireAt: toIso(at),
        // A date stays open past its end while the person is still clocked in.
        lapsesAt: toIso(end > now ? end : now + HOUR),
        ...reportDueWords(date, language),
        link,
      }));
  },

  exporters: {reports: exportReports},
};
