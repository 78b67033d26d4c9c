import {z} from 'zod';
import {byId, date, id, pageOf} from '../api/fields';
import {routes} from '../api/route';
import {calendarEntrySchema, ruleInputSchema, ruleSchema, ruleVersionSchema} from './rule';

/** A rule with the fields of its latest version, its history and its calendar. */
export const ruleDetailSchema = ruleVersionSchema.extend({
  ...ruleSchema.shape,
  /** Who follows it once every scheduled change is in force. Empty for the default rule. */
  memberIds: z.array(id),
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
