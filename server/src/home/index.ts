import {refuse, type Page} from '@workplace/core';
import {homeApi, UPCOMING_DAYS, type Reminder} from '@workplace/core/home';
import {DAY} from '@workplace/core/time';
import type {Area} from '../area';
import {dueFollowUps} from '../customers/reminders';

/** Every page gathers all the reminders again, so pages are long. */
const TODO_PAGE_SIZE = 200;

const CURSOR = /^\d{4}-[\d:.T-]+Z~/;

/** Sorts as text: `fireAt` is always in UTC and of one length. */
const keyOf = ({fireAt, kind, id}: Reminder): string => `${fireAt}~${kind}~${id}`;

function pageAfter(reminders: Reminder[], cursor = ''): Page<Reminder> {
  if (cursor && !CURSOR.test(cursor)) {
    throw refuse.badCursor();
  }
  const rest = reminders
    .filter(reminder => keyOf(reminder) > cursor)
    .sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  const last = rest.length > TODO_PAGE_SIZE ? rest[TODO_PAGE_SIZE - 1] : undefined;
  return {items: rest.slice(0, TODO_PAGE_SIZE), nextCursor: last ? keyOf(last) : null};
}

export const home: Area = {
  routes(serve, context) {
    serve(homeApi.home, async ({actor}) => ({
      dueFollowUps: await dueFollowUps(context.db, actor, Date.now()),
    }));
    serve(homeApi.todo, async ({actor, query}) => {
      const until = Date.now() + (query.upcoming === 'true' ? UPCOMING_DAYS * DAY : 0);
      const byArea = await Promise.all(
        context.areas.map(area => area.reminders?.(context, actor, until) ?? []),
      );
      const wanted = byArea.flat().filter(({kind}) => kind !== query.except);
      return pageAfter(wanted, query.cursor);
    });
  },
};
