import {fill, type ParsedOf, type Text} from '@workplace/core';
import {announcementsApi, UNREAD_SHOWN} from '@workplace/core/announcements';
import type {MemberActor} from '../accounts/actor';
import type {Area} from '../area';
import {adminIdsOf, memberIdsOf} from '../companies/queries';
import type {Transaction} from '../db/database';
import {paged} from '../db/paging';
import {createOnce, found} from '../db/records';
import {publish} from '../events/publish';
import {holdMedia} from '../media/hold';
import {
  announcementsFor,
  findAnnouncement,
  showAnnouncements,
  showDetail,
  unreadBy,
} from './queries';
import type {AnnouncementRow} from './tables';

const POSTED: Text = {en: 'New announcement: {title}', zh: '新公告：{title}'};

async function post(
  tx: Transaction,
  {userId: authorId, companyId}: MemberActor,
  id: string,
  {title, body, imageUrl = null}: ParsedOf<typeof announcementsApi.create>['body'],
): Promise<AnnouncementRow> {
  const row = {id, companyId, authorId, title, body, imageUrl, postedAt: Date.now()};
  await tx.sql.insertInto('announcements').values(row).execute();
  await holdMedia(tx, authorId, {kind: 'announcement', id}, {image: [imageUrl]});
  const audience = (await memberIdsOf(tx, companyId)).filter(userId => userId !== authorId);
  await publish(tx, audience, {
    type: 'announcement.new',
    id,
    notice: {kind: 'announcement', text: fill(POSTED, {title}), link: `announcements/${id}`},
  });
  await publish(tx, [authorId], {type: 'announcement.changed', id});
  return row;
}

async function markRead(tx: Transaction, actor: MemberActor, id: string): Promise<void> {
  const {userId, companyId} = actor;
  if (found(await findAnnouncement(tx, actor, id)).authorId === userId) {
    return;
  }
  const first = await tx.sql
    .insertInto('announcementReads')
    .values({announcementId: id, userId, readAt: Date.now()})
    .onConflict(clash => clash.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (first) {
    const watchers = [userId, ...(await adminIdsOf(tx, companyId))];
    await publish(tx, watchers, {type: 'announcement.changed', id});
  }
}

export const announcements: Area = {
  routes(serve, {db}) {
    serve(announcementsApi.create, async ({actor, body}) => {
      const row = await db.write(tx =>
        createOnce(tx, {
          id: body.id,
          find: id =>
            tx.sql.selectFrom('announcements').selectAll().where('id', '=', id).executeTakeFirst(),
          isOwn: stored => stored.authorId === actor.userId && stored.companyId === actor.companyId,
          create: id => post(tx, actor, id, body),
        }),
      );
      return showDetail(db, actor, row);
    });

    serve(announcementsApi.list, async ({actor, query}) => {
      const page = await paged(announcementsFor(db, actor).selectAll(), query.cursor, {
        by: ['postedAt', 'id'],
        type: 'number',
        direction: 'desc',
        keyOf: row => [row.postedAt, row.id],
      });
      return {...page, items: await showAnnouncements(db, actor, page.items)};
    });

    serve(announcementsApi.unread, async ({actor}) => {
      const unread = unreadBy(db, actor);
      const {count} = await unread
        .select(({fn}) => fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      const newest = unread.selectAll().orderBy('postedAt', 'desc').orderBy('id', 'desc');
      const rows = await newest.limit(UNREAD_SHOWN).execute();
      return {count, items: await showAnnouncements(db, actor, rows)};
    });

    serve(announcementsApi.show, async ({actor, params}) =>
      showDetail(db, actor, found(await findAnnouncement(db, actor, params.id))),
    );

    serve(announcementsApi.markRead, async ({actor, params}) => {
      await db.write(tx => markRead(tx, actor, params.id));
      return {};
    });
  },

  mediaGuards: {
    announcement: async ({db}, actor, id) => Boolean(await findAnnouncement(db, actor, id)),
  },
};
