import {announcementsApi, UNREAD_SHOWN} from '@workplace/core/announcements';
import type {Area} from '../area';
import {countOf} from '../db/counting';
import {paged} from '../db/paging';
import {found} from '../db/records';
import {edit, post, remove} from './changes';
import {
  announcementsFor,
  findAnnouncement,
  showAnnouncements,
  showDetail,
  unreadBy,
} from './queries';
import {markRead, recount} from './reading';

export const announcements: Area = {
  routes(serve, {db}) {
    serve(announcementsApi.create, async ({actor, body}) =>
      showDetail(db, actor, await db.write(tx => post(tx, actor, body))),
    );

    serve(announcementsApi.update, async ({actor, params, body}) =>
      showDetail(db, actor, await db.write(tx => edit(tx, actor, params.id, body))),
    );

    serve(announcementsApi.remove, async ({actor, params}) => {
      await db.write(tx => remove(tx, actor, params.id));
      return {};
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
      const newest = unread.selectAll().orderBy('postedAt', 'desc').orderBy('id', 'desc');
      const rows = await newest.limit(UNREAD_SHOWN).execute();
      return {count: await countOf(unread), items: await showAnnouncements(db, actor, rows)};
    });

    serve(announcementsApi.show, async ({actor, params}) =>
      showDetail(db, actor, found(await findAnnouncement(db, actor, params.id))),
    );

    serve(announcementsApi.markRead, async ({actor, params}) => {
      await db.write(tx => markRead(tx, actor, params.id));
      return {};
    });
  },

  onArrival: (tx, arrival) => recount(tx, arrival, 1),
  onDeparture: (tx, departure) => recount(tx, departure, -1),

  mediaGuards: {
    announcement: async ({db}, actor, id) => Boolean(await findAnnouncement(db, actor, id)),
  },
};
