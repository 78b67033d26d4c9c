import type {SelectQueryBuilder} from 'kysely';
import {periodAround, type Report, type ReportPeriod} from '@workplace/core/reports';
import {toIso} from '@workplace/core/time';
import type {MemberActor} from '../accounts/actor';
import {peopleNamed} from '../accounts/users';
import type {Reader} from '../db/database';
import {groupBy} from '../db/grouping';
import {found} from '../db/records';
import type {Tables} from '../db/schema';
import type {ReportRow} from './tables';

type Reports = SelectQueryBuilder<Tables, 'reports', ReportRow>;

export const reportsIn = ({sql}: Reader, companyId: string): Reports =>
  sql.selectFrom('reports').selectAll('reports').where('companyId', '=', companyId);

export const sentBy = (reader: Reader, actor: MemberActor): Reports =>
  reportsIn(reader, actor.companyId).where('authorId', '=', actor.userId);

/** An admin may see all of the company's; anyone else, those that they sent or received. */
export function visibleTo(reader: Reader, actor: MemberActor): Reports {
  const {companyId, userId, role} = actor;
  if (role === 'admin') {
    return reportsIn(reader, companyId);
  }
  // With the company as a join or an outer condition, SQLite would walk all of its reports.
  const received = reader.sql
    .selectFrom('reportRecipients')
    .select('reportId as id')
    .where('userId', '=', userId)
    .where(
      ({selectFrom}) => selectFrom('reports').select('companyId').whereRef('id', '=', 'reportId'),
      '=',
      companyId,
    );
  const own = sentBy(reader, actor).clearSelect().select('id').unionAll(received);
  return reader.sql.selectFrom('reports').selectAll().where('id', 'in', own);
}

export async function showReports(reader: Reader, rows: ReportRow[]): Promise<Report[]> {
  if (rows.length === 0) {
    return [];
  }
  const recipients = await reader.sql
    .selectFrom('reportRecipients')
    .selectAll()
    .where(
      'reportId',
      'in',
      rows.map(row => row.id),
    )
    .orderBy('userId')
    .execute();
  const recipientsOf = groupBy(recipients, one => one.reportId);
  const personOf = await peopleNamed(reader, [
    ...rows.map(row => row.authorId),
    ...recipients.map(one => one.userId),
  ]);
  return rows.map(row => {
    const recipientIds = recipientsOf(row.id).map(one => one.userId);
    return {
      ...row,
      author: personOf(row.authorId),
      recipientIds,
      recipients: recipientIds.map(personOf),
      createdAt: toIso(row.createdAt),
      updatedAt: toIso(row.updatedAt),
    };
  });
}

export const showReport = async (reader: Reader, row: ReportRow): Promise<Report> =>
  found((await showReports(reader, [row]))[0]);

export async function ownReport(
  reader: Reader,
  actor: MemberActor,
  {type, periodStart}: ReportPeriod,
): Promise<Report | null> {
  const row = await sentBy(reader, actor)
    .where('type', '=', type)
    .where('periodStart', '=', periodAround(type, periodStart).from)
    .executeTakeFirst();
  return row ? showReport(reader, row) : null;
}
