import {z} from 'zod';
import {pageOf, paging} from '../api/fields';
import {routes} from '../api/route';
import {REMINDER_KINDS, reminderSchema} from './reminder';

/** How far ahead To-do looks. A day more than a week, so that a weekly reminder is always in it. */
export const UPCOMING_DAYS = 8;

export const homeApi = routes({
  todo: {
    method: 'GET',
    path: '/todo',
    access: 'user',
    summary: `What waits for the caller, longest first; with upcoming, the next ${UPCOMING_DAYS} days too`,
    query: z.object({
      ...paging,
      upcoming: z.enum(['true', 'false']).optional(),
      except: z.enum(REMINDER_KINDS).optional(),
    }),
    reply: pageOf(reminderSchema),
  },
});
