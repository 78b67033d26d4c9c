import {z} from 'zod';
import {byId, date, id, instant, month, nothing, pageOf, paging, requiredText} from '../api/fields';
import {dateRange} from '../api/range';
import {routes} from '../api/route';
import {daySchema} from './day';
import {ADJUSTMENT_KINDS} from './facts';
import {ledgerSchema} from './ledger';
import {punchInputSchema, punchSchema} from './punch';
import {totalsSchema} from './totals';

/** Whose records: one's own by default, else a member's, for an admin or their direct superior. */
const whose = {userId: id.optional()};

export const reasonSchema = z.object({reason: requiredText(500)});

export const attendanceApi = routes({
  punch: {
    method: 'POST',
    path: '/punches',
    access: 'user',
    summary: 'Clock in, clock out or check in from the field',
    body: punchInputSchema,
    reply: punchSchema,
  },
  trail: {
    method: 'GET',
    path: '/punches',
    access: 'member',
    summary: "One person's punches of one work date, in order of time",
    query: z.object({date, ...whose, ...paging}),
    reply: pageOf(punchSchema),
  },
  days: {
    method: 'GET',
    path: '/attendance/days',
    access: 'member',
    summary: "One person's month, judged",
    query: z.object({month, ...whose}),
    reply: z.object({days: z.array(daySchema), totals: totalsSchema}),
  },
  ledger: {
    method: 'GET',
    path: '/attendance/ledger',
    access: 'member',
    summary: "Everything needed to judge one person's days in a range",
    query: dateRange.safeExtend(whose),
    reply: ledgerSchema,
  },
  addPunch: {
    method: 'POST',
    path: '/attendance/added-punches',
    access: 'admin',
    summary: 'Add a punch for a member',
    body: reasonSchema.extend({
      id: id.optional(),
      userId: id,
      kind: z.enum(['in', 'out']),
      at: instant,
    }),
    reply: punchSchema,
  },
  adjust: {
    method: 'POST',
    path: '/attendance/adjustments',
    access: 'admin',
    summary: "Set aside a punch or one day's leave or trip, or excuse an exception",
    body: reasonSchema.extend({
      id: id.optional(),
      userId: id,
      date,
      kind: z.enum(ADJUSTMENT_KINDS),
      /** The id of the punch or of the approval, or the name of the exception. */
      target: requiredText(36),
    }),
    reply: byId,
  },
  undoAdjustment: {
    method: 'POST',
    path: '/attendance/adjustments/:id/undo',
    access: 'admin',
    summary: 'Undo an adjustment; it stays on record',
    params: byId,
    body: reasonSchema,
    reply: nothing,
  },
});
