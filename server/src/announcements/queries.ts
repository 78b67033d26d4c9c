import type {Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool} from 'kysely';
import type {Announcement, AnnouncementDetail} from '@workplace/core/announcements';
import {toIso, toIsoOrNull} from '@workplace/core/time';
import type {Actor, MemberActor} from '../accounts/actor';
import {peopleNamed} from '../accounts/users';
import {membersAmong, membershipsIn} from '../companies/queries';
import {countOf} from '../db/counting';
import type {Reader} from '../db/database';
import {found} from '../db/records';
import type {Tables} from '../db/schema';
import type {AnnouncementRow} from './tables';

type From<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, object>;

export const announcementsFor = ({sql}: Reader, actor: Actor): From<'announcements'> =>
  sql.selectFrom('announcements').where('companyId', '=', actor.companyId);

export const findAnnouncement = (
  reader: Reader,
  actor: Actor,
  id: string,
): Promise<AnnouncementRow | undefined> =>
  announcementsFor(reader, actor).selectAll().where('id', '=', id).executeTakeFirst();

/** The condition that this person has read an announcement. */
export const readBy =
  (userId: string) =>
  ({exists, selectFrom}: ExpressionBuilder<Tables, 'announcements'>): Expression<SqlBool> =>
    exists(
      selectFrom('announcementReads')
        .select('userId')
        .whereRef('announcementId', '=', 'announcements.id')
        .where('userId', '=', userId),
    );

export const unreadBy = (reader: Reader, actor: Actor): From<'announcements'> =>
  announcementsFor(reader, actor)
    .where('authorId', '!=', actor.userId)
    .where(row => row.not(readBy(actor.userId)(row)));

type Tally = Pick<Announcement, 'readCount' | 'unreadCount'>;

async function tallies(
  reader: Reader,
  companyId: string,
  authorIds: string[],
): Promise<(row: AnnouncementRow) => Tally> {
  const members = await countOf(membershipsIn(reader, companyId));
  const staying = await membersAmong(reader, companyId, authorIds);
  return ({authorId, readCount}) => ({
    readCount,
    unreadCount: members - Number(staying.includes(authorId)) - readCount,
  });
}

export async function showAnnouncements(
  reader: Reader,
  actor: MemberActor,
  rows: AnnouncementRow[],
): Promise<Announcement[]> {
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map(row => row.id);
  const authorIds = [...new Set(rows.map(row => row.authorId))];
  const personOf = await peopleNamed(reader, authorIds);
  const unread = await unreadBy(reader, actor).select('id').where('id', 'in', ids).execute();
  const tallyOf = actor.role === 'admin' ? await tallies(reader, actor.companyId, authorIds) : null;
  return rows.map(row => ({
    ...row,
    ...(tallyOf ? tallyOf(row) : {readCount: undefined}),
    author: personOf(row.authorId),
    postedAt: toIso(row.postedAt),
    editedAt: toIsoOrNull(row.editedAt),
    unread: unread.some(({id}) => id === row.id),
  }));
}

export async function showDetail(
  reader: Reader,
  actor: MemberActor,
  row: AnnouncementRow,
): Promise<AnnouncementDetail> {
  const announcement = found((await showAnnouncements(reader, actor, [row]))[0]);
  if (actor.role !== 'admin') {
    return announcement;
  }
  const reads = await reader.sql
    .selectFrom('announcementReads')
    .select(['userId', 'readAt'])
    .where('announcementId', '=', row.id)
    .where('userId', 'in', membershipsIn(reader, actor.companyId).select('userId'))
    .execute();
  return {
    ...announcement,
    readBy: Object.fromEntries(reads.map(read => [read.userId, toIso(read.readAt)])),
  };
}
