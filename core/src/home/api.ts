import {z} from 'zod';
import {pageOf, paging} from '../api/fields';
import {routes} from '../api/route';
import {dueFollowUpSchema} from '../customers/reminders';
import {REMINDER_KINDS, reminderSchema} from './reminder';

/** How far ahead To-do looks. A day more than a week, so that a weekly reminder is always in it. */
export const UPCOMING_DAYS = 8;

export const homeApi = routes({
  home: {
    method: 'GET',
    path: '/home',
    access: 'user',
    summary: 'The follow-ups that are due now, longest overdue first',
    reply: z.object({dueFollowUps: z.array(dueFollowUpSchema)}),
  },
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
