import {z} from 'zod';
import {byId, date, id, pageOf, paging, requiredText, text} from '../api/fields';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';
import {personSchema} from '../companies';
import {REPORT_TYPES} from './period';

export const REPORT_BOXES = ['sent', 'received'] as const;
export type ReportBox = (typeof REPORT_BOXES)[number];

export const REPORT_SECTIONS = ['done', 'plan', 'issues'] as const;

const MAX_SECTION_LENGTH = 5000;
const MAX_RECIPIENTS = 50;

export const reportSchema = z.object({
  id,
  companyId: id,
  authorId: id,
  author: personSchema,
  type: z.enum(REPORT_TYPES),
  periodStart: z.string(),
  done: z.string(),
  plan: z.string(),
  issues: z.string(),
  recipientIds: z.array(id),
  recipients: z.array(personSchema),
  /** 1 at first, and one more with each edit. */
  revision: z.int(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

/** Any date of the period serves as `periodStart`. */
const period = z.object({type: z.enum(REPORT_TYPES), periodStart: date});
export type ReportPeriod = z.infer<typeof period>;

const reportInput = period.extend({
  id: id.optional(),
  done: requiredText(MAX_SECTION_LENGTH),
  plan: text(MAX_SECTION_LENGTH).optional(),
  issues: text(MAX_SECTION_LENGTH).optional(),
  recipientIds: z.array(id).max(MAX_RECIPIENTS).optional(),
  /** The revision that the writer started from, 0 for none. If given, a newer one is not replaced. */
  revision: z.int().min(0).optional(),
});
export type ReportInput = z.infer<typeof reportInput>;

export const reportsApi = routes({
  save: {
    method: 'POST',
    path: '/reports',
    access: 'member',
    summary: "Send a report, or edit the caller's report for that period; fields left out are kept",
    body: reportInput,
    reply: reportSchema,
  },
  list: {
    method: 'GET',
    path: '/reports',
    access: 'member',
    summary: 'The reports that the caller has sent or received, newest first',
    query: z.object({list: z.enum(REPORT_BOXES).default('sent'), ...paging}),
    reply: pageOf(reportSchema),
  },
  own: {
    method: 'GET',
    path: '/reports/own',
    access: 'member',
    summary: "The caller's report for a period, if there is one",
    query: period,
    reply: z.object({report: reportSchema.nullable()}),
  },
  show: {
    method: 'GET',
    path: '/reports/:id',
    access: 'member',
    summary: 'One report, for its author, its recipients and admins',
    params: byId,
    reply: reportSchema,
  },
});

export const reportRefusals = refusals({
  reportChanged: {
    status: 409,
    en: 'Another version of this report was sent meanwhile. Nothing was replaced.',
    zh: '该汇报已有另一个版本，本次未覆盖任何内容。',
  },
});
