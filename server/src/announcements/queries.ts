import type {SelectQueryBuilder} from 'kysely';
import type {Announcement, AnnouncementDetail} from '@workplace/core/announcements';
import {toIso} from '@workplace/core/time';
import type {Actor, MemberActor} from '../accounts/actor';
import {peopleNamed} from '../accounts/users';
import {memberIdsOf, membershipsIn} from '../companies/queries';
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

export const unreadBy = (reader: Reader, actor: Actor): From<'announcements'> =>
  announcementsFor(reader, actor)
    .where('authorId', '!=', actor.userId)
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('announcementReads')
            .select('userId')
            .whereRef('announcementId', '=', 'announcements.id')
            .where('userId', '=', actor.userId),
        ),
      ),
    );

/** Someone who has left is no longer of the audience, so their reading stops counting. */
const readsOf = (reader: Reader, companyId: string, ids: string[]): From<'announcementReads'> =>
  reader.sql
    .selectFrom('announcementReads')
    .where('announcementId', 'in', ids)
    .where('userId', 'in', membershipsIn(reader, companyId).select('userId'));

type Tally = Pick<Announcement, 'readCount' | 'unreadCount'>;

async function tallies(
  reader: Reader,
  companyId: string,
  ids: string[],
): Promise<(row: AnnouncementRow) => Tally> {
  const members = new Set(await memberIdsOf(reader, companyId));
  const counts = await readsOf(reader, companyId, ids)
    .select(({fn}) => ['announcementId', fn.countAll<number>().as('count')])
    .groupBy('announcementId')
    .execute();
  return ({id, authorId}) => {
    const readCount = counts.find(one => one.announcementId === id)?.count ?? 0;
    return {readCount, unreadCount: members.size - Number(members.has(authorId)) - readCount};
  };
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
  const personOf = await peopleNamed(
    reader,
    rows.map(row => row.authorId),
  );
  const unread = await unreadBy(reader, actor).select('id').where('id', 'in', ids).execute();
  const tallyOf = actor.role === 'admin' ? await tallies(reader, actor.companyId, ids) : undefined;
  return rows.map(row => ({
    ...row,
    ...tallyOf?.(row),
    author: personOf(row.authorId),
    postedAt: toIso(row.postedAt),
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
  const reads = await readsOf(reader, actor.companyId, [row.id]).selectAll().execute();
  return {
    ...announcement,
    readBy: Object.fromEntries(reads.map(read => [read.userId, toIso(read.readAt)])),
  };
}
