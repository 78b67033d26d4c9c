import {z} from 'zod';
import {byId, date, id, nothing, pageOf} from '../api/fields';
import {routes} from '../api/route';
import {personSchema} from '../companies';
import {
  calendarPreviewSchema,
  MAX_CALENDAR_BYTES,
  MAX_CALENDAR_DATES,
  ruleMoveSchema,
  rulePreviewSchema,
} from './planning';
import {calendarEntrySchema, ruleInputSchema, ruleSchema, ruleVersionSchema} from './rule';

/** A rule with the fields of its latest version, its history and its calendar. */
export const ruleDetailSchema = ruleVersionSchema.extend({
  ...ruleSchema.shape,
  /** Who follows it once every scheduled change is in force. Empty for the default rule. */
  memberIds: z.array(id),
  /** When current members joined or left it, or will. */
  moves: z.array(ruleMoveSchema),
  /** Who saved its versions. */
  authors: z.array(personSchema),
  /** The company's closed months, in which nothing can change. */
  closedMonths: z.array(z.string()),
  /** Put away by an admin, and followed by nobody. Its past days are still judged by it. */
  retired: z.boolean(),
});
export type RuleDetail = z.infer<typeof ruleDetailSchema>;

export const rulesApi = routes({
  list: {
    method: 'GET',
    path: '/attendance/rules',
    access: 'admin',
    summary: "The company's rules, the default first",
    reply: pageOf(ruleDetailSchema),
  },
  create: {
    method: 'POST',
    path: '/attendance/rules',
    access: 'admin',
    summary: 'Create the default rule, or a rule for named members',
    body: ruleInputSchema,
    reply: ruleDetailSchema,
  },
  addVersion: {
    method: 'POST',
    path: '/attendance/rules/:id/versions',
    access: 'admin',
    summary: 'Change a rule, or who follows it, from a date',
    params: byId,
    body: ruleInputSchema,
    reply: ruleDetailSchema,
  },
  withdrawVersion: {
    method: 'DELETE',
    path: '/attendance/rules/:id/versions/:versionId',
    access: 'admin',
    summary: 'Call off a scheduled version, and the moves of members that it makes',
    params: z.object({id, versionId: id}),
    reply: ruleDetailSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/attendance/rules/:id',
    access: 'admin',
    summary: 'Delete a rule that has not started',
    params: byId,
    reply: nothing,
  },
  retire: {
    method: 'POST',
    path: '/attendance/rules/:id/retire',
    access: 'admin',
    summary: 'Put away a rule that nobody follows. No figure changes',
    params: byId,
    reply: ruleDetailSchema,
  },
  restore: {
    method: 'POST',
    path: '/attendance/rules/:id/restore',
    access: 'admin',
    summary: 'Bring a retired rule back',
    params: byId,
    reply: ruleDetailSchema,
  },
  preview: {
    method: 'POST',
    path: '/attendance/rules/preview',
    access: 'admin',
    summary: 'What a new rule, or a version of `ruleId`, would have done to the last 30 days',
    query: z.object({ruleId: id.optional()}),
    body: ruleInputSchema,
    reply: rulePreviewSchema,
  },
  readCalendar: {
    method: 'POST',
    path: '/attendance/rules/:id/calendar/preview',
    access: 'admin',
    summary: 'The holidays and working dates in an .ics file. Nothing is saved',
    params: byId,
    uploadBytes: MAX_CALENDAR_BYTES,
    reply: calendarPreviewSchema,
  },
  setDates: {
    method: 'POST',
    path: '/attendance/rules/:id/calendar',
    access: 'admin',
    summary: 'Set many dates at once, all or none',
    params: byId,
    body: z.object({dates: z.array(calendarEntrySchema).min(1).max(MAX_CALENDAR_DATES)}),
    reply: ruleDetailSchema,
  },
  setDate: {
    method: 'POST',
    path: '/attendance/rules/:id/dates',
    access: 'admin',
    summary: 'Make a date a holiday or an extra working date',
    params: byId,
    body: calendarEntrySchema,
    reply: ruleDetailSchema,
  },
  clearDate: {
    method: 'DELETE',
    path: '/attendance/rules/:id/dates/:date',
    access: 'admin',
    summary: "Take a date off a rule's calendar",
    params: z.object({id, date}),
    reply: ruleDetailSchema,
  },
});
