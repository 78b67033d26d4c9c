import {fill, type ParsedOf, type Text} from '@workplace/core';
import type {announcementsApi} from '@workplace/core/announcements';
import type {MemberActor} from '../accounts/actor';
import {memberIdsOf} from '../companies/queries';
import type {Transaction} from '../db/database';
import {createOnce, found} from '../db/records';
import {publish} from '../events/publish';
import {holdMedia} from '../media/hold';
import {findAnnouncement} from './queries';
import {clearMarks, holdMarks} from './reading';
import type {AnnouncementRow} from './tables';

type Body<Name extends 'create' | 'update'> = ParsedOf<(typeof announcementsApi)[Name]>['body'];

const POSTED: Text = {en: 'New announcement: {title}', zh: '新公告：{title}'};
const UPDATED: Text = {en: 'Updated announcement: {title}', zh: '公告已更新：{title}'};

/** What follows any change: it holds exactly its image, and the company hears of it. */
async function settle(
  tx: Transaction,
  actor: MemberActor,
  {id, authorId, title, imageUrl}: AnnouncementRow,
  banner?: Text,
): Promise<void> {
  await holdMedia(tx, actor.userId, {kind: 'announcement', id}, {image: [imageUrl]});
  const members = await memberIdsOf(tx, actor.companyId);
  const knows = (userId: string): boolean => userId === authorId || userId === actor.userId;
  if (banner) {
    await publish(
      tx,
      members.filter(userId => !knows(userId)),
      {
        type: 'announcement.new',
        id,
        notice: {kind: 'announcement', text: fill(banner, {title}), link: `announcements/${id}`},
      },
    );
  }
  await publish(tx, banner ? members.filter(knows) : members, {type: 'announcement.changed', id});
}

export function post(
  tx: Transaction,
  actor: MemberActor,
  {id: clientId, title, body, imageUrl = null}: Body<'create'>,
): Promise<AnnouncementRow> {
  const {userId: authorId, companyId} = actor;
  return createOnce<AnnouncementRow>(tx, {
    id: clientId,
    find: id =>
      tx.sql.selectFrom('announcements').selectAll().where('id', '=', id).executeTakeFirst(),
    isOwn: stored => stored.authorId === authorId && stored.companyId === companyId,
    async create(id) {
      const row = await tx.sql
        .insertInto('announcements')
        .values({
          id,
          companyId,
          authorId,
          title,
          body,
          imageUrl,
          postedAt: Date.now(),
          readCount: 0,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      await settle(tx, actor, row, POSTED);
      return row;
    },
  });
}

async function claim(tx: Transaction, actor: MemberActor, id: string): Promise<AnnouncementRow> {
  await holdMarks(tx, actor.companyId);
  return found(await findAnnouncement(tx, actor, id));
}

export async function edit(
  tx: Transaction,
  actor: MemberActor,
  id: string,
  {title, body, imageUrl = null, markUnread}: Body<'update'>,
): Promise<AnnouncementRow> {
  const stored = await claim(tx, actor, id);
  const isSame = title === stored.title && body === stored.body && imageUrl === stored.imageUrl;
  if (markUnread) {
    await clearMarks(tx, id);
  }
  const row = await tx.sql
    .updateTable('announcements')
    .set({title, body, imageUrl, editedAt: isSame ? stored.editedAt : Date.now()})
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await settle(tx, actor, row, markUnread ? UPDATED : undefined);
  return row;
}

export async function remove(tx: Transaction, actor: MemberActor, id: string): Promise<void> {
  const row = await claim(tx, actor, id);
  await tx.sql.deleteFrom('announcements').where('id', '=', id).execute();
  await settle(tx, actor, {...row, imageUrl: null});
}
